// Belt scales played by jsmodbus, which shares no code with the gateway's Modbus library.
import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:net';
import { setImmediate } from 'node:timers/promises';
import pty from '@lydell/node-pty';
import jsmodbus from 'jsmodbus';

const REGISTER_COUNT = 2000;

export const REGISTERS = {
  flowTph: { address: 1009, type: 'uint32', scale: 0.001 },
  loadKgPerM: { address: 1011, type: 'uint32', scale: 0.001 },
  speedMps: { address: 1013, type: 'float32', wordOrder: 'low-first' },
  totalizerT: { address: 1015, type: 'uint32', scale: 0.001 },
};
export const COMMANDS = {
  reset_totalizer: { address: 1021, write: [0, 256] },
  zero_calibration: { address: 1023, write: 1 },
};
export const LOADED = { flowTph: 540, loadKgPerM: 60, speedMps: 2.5, totalizerT: 1234.567 };

function createMemory() {
  const holding = Buffer.alloc(REGISTER_COUNT * 2);
  const input = Buffer.alloc(REGISTER_COUNT * 2);
  const writes = [];

  /** Shows values in the layout of REGISTERS. */
  function show(values) {
    for (const [measure, value] of Object.entries(values)) {
      const offset = REGISTERS[measure].address * 2;
      if (measure !== 'speedMps') holding.writeUInt32BE(Math.round(value * 1000), offset);
      else holding.subarray(offset, holding.writeFloatLE(value, offset)).swap16();
    }
  }

  function serve(Server, transport) {
    const server = new Server(transport, { holding, input });
    server.on('preWriteSingleRegister', ({ body }) =>
      writes.push({ address: body.address, write: body.value }),
    );
    server.on('preWriteMultipleRegisters', ({ body }) =>
      writes.push({ address: body.address, write: body.valuesAsArray }),
    );
    return server;
  }

  show(LOADED);
  return { holding, input, writes, show, serve };
}

/** A scale on a free loopback port, until the test `t` ends. */
export async function tcpScale(t) {
  const memory = createMemory();
  const sockets = new Set();
  const listener = createServer((socket) => sockets.add(socket.on('error', () => {})));
  const server = memory.serve(jsmodbus.server.TCP, listener);
  const listen = (port) => once(listener.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  const { port } = listener.address();
  const dropConnections = () => sockets.forEach((socket) => socket.destroy());
  function unplug() {
    listener.close();
    dropConnections();
  }
  t.after(unplug);
  return {
    ...memory,
    server,
    sockets,
    modbus: { host: '127.0.0.1', port },
    dropConnections,
    unplug,
    plugIn: () => listen(port),
  };
}

/** A serial line on a pseudo-terminal, until the test `t` ends. */
export async function serialLine(t) {
  const terminal = pty.open({ encoding: null });
  // Held open so that the line survives reconnections, but never read, or it would steal replies.
  await setImmediate();
  terminal.slave._handle.readStop();
  const taps = new Map();
  // jsmodbus answers to any unit, so each scale is given only the frames that start with its own.
  terminal.master.on('data', (frame) => taps.get(frame[0])?.emit('data', frame));
  t.after(() => [terminal.master, terminal.slave].forEach((end) => end.destroy()));

  const modbusOf = (unit) => ({ serial: terminal.ptsName, baud: 19200, unit });
  function addScale(unit) {
    const memory = createMemory();
    const tap = Object.assign(new EventEmitter(), {
      write: (frame) => terminal.master.write(frame),
    });
    memory.serve(jsmodbus.server.RTU, tap);
    taps.set(unit, tap);
    return { ...memory, tap, modbus: modbusOf(unit) };
  }
  return { addScale, modbusOf };
}
