import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { checkScales } from '../gateway/check.js';
import { loadConfig } from '../gateway/config.js';
import { openScales } from '../gateway/scale.js';
import { commandsOf } from '../gateway/scale-commands.js';
import { COMMANDS, LOADED, REGISTERS, serialLine, tcpScale } from './support/scales.js';
import { gatewayFile, startProgram } from './support/setup.js';

const TRANSPORTS = { TCP: tcpScale, RTU: async (t) => (await serialLine(t)).addScale(7) };

// The words as they lie in the registers, written out so that no encoder stands behind them.
const VALUES = [
  ['uint16', 'high-first', 'fffe', 65534],
  ['int16', 'high-first', 'fffe', -2],
  ['int16', 'low-first', '8001', -32767],
  ['uint32', 'high-first', 'fedc ba98', 4275878552],
  ['uint32', 'low-first', 'ba98 fedc', 4275878552],
  ['int32', 'high-first', 'fedc ba98', -19088744],
  ['int32', 'low-first', 'ba98 fedc', -19088744],
  ['float32', 'high-first', '449a 51ec', 1234.56],
  ['float32', 'low-first', '51ec 449a', 1234.56],
  ['float64', 'high-first', '419d 6f34 547e 6b75', 123456789.123457],
  ['float64', 'low-first', '6b75 547e 6f34 419d', 123456789.123457],
];

async function connect(t, ...scales) {
  const opened = openScales((await loadConfig(gatewayFile({ scales }))).scales);
  t.after(() => Promise.all(opened.map((scale) => scale.disconnect())));
  return opened;
}

const read = (scale) => scale.use((session) => session.read());
const order = (scale, type, msLeft = () => 120_000) => commandsOf(scale)({ type, msLeft }, 1000);

async function check(scale) {
  const lines = [];
  const config = await loadConfig(gatewayFile({ scales: [scale] }));
  return { ok: await checkScales(config, (line) => lines.push(line)), text: lines.join('\n') };
}

for (const [transport, startScale] of Object.entries(TRANSPORTS)) {
  describe(`over ${transport}`, () => {
    test('every type reads right in both word orders, from both tables', async (t) => {
      const { modbus, holding, input } = await startScale(t);
      for (const [table, memory] of Object.entries({ holding, input })) {
        for (const [type, wordOrder, words, value] of VALUES) {
          memory.write(words.replaceAll(' ', ''), 20, 'hex');
          const registers = { ...REGISTERS, flowTph: { address: 10, type, wordOrder, table } };
          const [scale] = await connect(t, { modbus, registers });
          const reading = await scale.use((session) => session.readRaw());
          assert.deepEqual(reading, { ...LOADED, flowTph: value }, words);
          await scale.disconnect();
        }
        memory.fill(0, 20, 28);
      }
    });

    test('a list is written as registers, and a lone value as one register', async (t) => {
      const { modbus, writes, show } = await startScale(t);
      const [scale] = await connect(t, { modbus });
      show({ flowTph: 1.8, loadKgPerM: 0.2 });
      await order(scale, 'reset_totalizer');
      assert.match(await order(scale, 'zero_calibration'), /has started/);
      assert.deepEqual(writes, [COMMANDS.reset_totalizer, COMMANDS.zero_calibration]);
    });
  });
}

describe('readings', () => {
  test('scale converts short tons and feet without binary noise', async (t) => {
    const { modbus, holding } = await tcpScale(t);
    holding.writeUInt16BE(1000, 0);
    const registers = {
      ...REGISTERS,
      totalizerT: { address: 0, type: 'uint16', scale: 0.90718474 },
      speedMps: { address: 0, type: 'uint16', scale: 0.00508 },
    };
    const [scale] = await connect(t, { modbus, registers });
    assert.deepEqual(await read(scale), { ...LOADED, totalizerT: 907.18474, speedMps: 5.08 });
  });

  test('NaN is a fault, not a value', async (t) => {
    const { modbus, show } = await tcpScale(t);
    const [scale] = await connect(t, { modbus });
    show({ speedMps: NaN });
    await assert.rejects(read(scale), /gives NaN for speedMps/);
  });

  test('scales on one serial line take turns, and a dead one spoils no other', async (t) => {
    const line = await serialLine(t);
    const [first, second] = [line.addScale(1), line.addScale(2)];
    second.show({ totalizerT: 2 });
    const dead = { ...line.modbusOf(3), timeoutMs: 50 };
    const links = [first.modbus, dead, second.modbus].map((modbus) => ({ modbus }));
    const scales = await connect(t, ...links);
    const results = await Promise.allSettled([...scales, ...scales].map(read));
    const totals = results.map(({ value }) => value?.totalizerT);
    assert.deepEqual(totals, [1234.567, undefined, 2, 1234.567, undefined, 2]);
  });

  test('a reply that missed its timeout is not taken for the next one', async (t) => {
    const line = await serialLine(t);
    const [slow, other] = [line.addScale(1), line.addScale(2)];
    const links = [{ modbus: { ...slow.modbus, timeoutMs: 500 } }, { modbus: other.modbus }];
    const [slowScale, otherScale] = await connect(t, ...links);
    const held = t.mock.method(slow.tap, 'write', () => {});
    await assert.rejects(read(slowScale));
    const [lateReply] = held.mock.calls[0].arguments;
    held.mock.restore();

    const write = other.tap.write;
    let replies = 0;
    other.tap.write = (frame) =>
      write((replies += 1) < 4 ? frame : Buffer.concat([frame, lateReply]));
    await read(otherScale);
    slow.show({ flowTph: 1 });
    assert.deepEqual(await read(slowScale), { ...LOADED, flowTph: 1 });
  });
});

describe('commands', () => {
  test('a zero calibration is refused on a loaded or a standing belt', async (t) => {
    const { modbus, writes, show } = await tcpScale(t);
    const [scale] = await connect(t, { modbus });
    await assert.rejects(order(scale, 'zero_calibration'), /running empty, and it carries 540.0/);
    show({ flowTph: 0, speedMps: 0 });
    await assert.rejects(order(scale, 'zero_calibration'), /running empty, and it is stopped/);
    assert.deepEqual(writes, []);
  });

  test('nothing is written without a mapping, after the deadline or to a dead scale', async (t) => {
    const { modbus, writes, unplug } = await tcpScale(t);
    const [scale, unmapped] = await connect(t, { modbus }, { modbus, commands: null });
    await assert.rejects(order(unmapped, 'reset_totalizer'), /maps no register to reset_totalizer/);
    await assert.rejects(
      order(scale, 'reset_totalizer', () => 0),
      /deadline/,
    );
    unplug();
    await assert.rejects(order(scale, 'reset_totalizer'), /Not carried out. The scale does not/);
    assert.deepEqual(writes, []);
  });

  test('a write that is not confirmed is not repeated, and says so', async (t) => {
    const { modbus, writes, server, dropConnections } = await tcpScale(t);
    const [scale] = await connect(t, { modbus });
    server.on('preWriteMultipleRegisters', dropConnections);
    await assert.rejects(order(scale, 'reset_totalizer'), /may have acted/);
    assert.equal(writes.length, 1);
  });

  test('restart_gateway reconnects, and set_speed_alarm needs no register', async (t) => {
    const { modbus, writes, sockets } = await tcpScale(t);
    const [scale] = await connect(t, { modbus, commands: null });
    await read(scale);
    await order(scale, 'restart_gateway');
    await order(scale, 'set_speed_alarm');
    assert.deepEqual([sockets.size, writes], [2, []]);
  });
});

describe('--check', () => {
  test('prints the values, and exits with 1 if any scale has a problem', async (t) => {
    const [good, dead] = [await tcpScale(t), await tcpScale(t)];
    dead.unplug();
    const run = (...scales) => {
      const file = gatewayFile({ scales: scales.map(({ modbus }) => ({ modbus })) });
      return startProgram(t, 'gateway', file, '--check').ended;
    };
    const [well, mixed] = await Promise.all([run(good), run(good, dead)]);
    assert.deepEqual([well.code, mixed.code], [0, 1]);
    assert.match(well.output, /OK\n {2}flowTph +540 t\/h\n[^]*totalizerT +1234.567 t/);
    assert.match(mixed.output, /Scale 2 .*PROBLEM\n.*does not answer \(ECONNREFUSED\)/);
  });

  test('names a wrong word order', async (t) => {
    const { modbus } = await tcpScale(t);
    const speedMps = { address: 1013, type: 'float32' };
    const { ok, text } = await check({ modbus, registers: { ...REGISTERS, speedMps } });
    assert.equal(ok, false);
    assert.match(text, /agree with wordOrder: low-first for speedMps\./);
  });

  test('names addresses that are all one too high', async (t) => {
    const { modbus } = await tcpScale(t);
    const registers = structuredClone(REGISTERS);
    for (const register of Object.values(registers)) register.address += 1;
    const { text } = await check({ modbus, registers });
    assert.match(text, /address: 1009 for flowTph, address: 1011 for loadKgPerM/);
  });

  test("turns a manual's register number into an address", async (t) => {
    const { modbus, server, sockets } = await tcpScale(t);
    // jsmodbus has no "illegal data address" for reads, so that reply is sent ahead of its own.
    server.on('preReadHoldingRegisters', ({ id }) => {
      for (const socket of sockets) socket.write(Buffer.of(0, id, 0, 0, 0, 3, 1, 0x83, 2));
    });
    const flowTph = { address: 41010, type: 'uint32' };
    const { text } = await check({ modbus, registers: { ...REGISTERS, flowTph } });
    assert.match(text, /refused to read flowTph[^]*give address: 1009, table: holding/);
  });

  test('says that a stopped belt proves little', async (t) => {
    const { modbus, show } = await tcpScale(t);
    show({ flowTph: 0, speedMps: 0 });
    const { ok, text } = await check({ modbus });
    assert.equal(ok, true);
    assert.match(text, /Check again while it is loaded/);
  });
});
