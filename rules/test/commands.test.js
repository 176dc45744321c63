import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  canDecide,
  COMMAND_STATES,
  COMMAND_TYPES,
  deadlineOf,
  firstState,
  needsConfirmation,
  spoilsCalibration,
} from '../src/commands.js';
import { CODE_ALPHABET, passwordResetInput } from '../src/inputs/accounts.js';
import { commandFormInput } from '../src/inputs/commands.js';
import { ROLES } from '../src/permissions.js';

const seeded = { seed: 4 };

test("only an admin's command skips approval, and it waits for an offline device", () => {
  assert.equal(firstState('supervisor', 'online'), 'pending_approval');
  assert.equal(firstState('admin', 'disconnected'), 'sent');
  assert.equal(firstState('admin', 'offline'), 'approved');
});

test('only approved and sent commands have a deadline', () => {
  const timed = COMMAND_STATES.map((state) => [state, deadlineOf(state, 5)]).filter(([, ms]) => ms);
  assert.deepEqual(Object.fromEntries(timed), { approved: 86_400_005, sent: 120_005 });
});

test("supervisors and admins decide on others' pending commands, and on nothing else", () => {
  const deciders = (state, requestedBy) =>
    ROLES.filter((role) => canDecide({ id: 'me', role }, { state, requestedBy }));
  assert.deepEqual(deciders('pending_approval', 'you'), ['supervisor', 'admin']);
  assert.deepEqual(deciders('pending_approval', 'me'), []);
  assert.deepEqual(deciders('approved', 'you'), []);
});

test('a reset and a calibration are confirmed, and a calibration wants a belt seen to run empty', () => {
  assert.deepEqual(COMMAND_TYPES.filter(needsConfirmation), [
    'zero_calibration',
    'reset_totalizer',
  ]);
  const spoils = (status, beltState) =>
    spoilsCalibration('zero_calibration', { status, beltState });
  assert.equal(spoils('online', 'empty'), false);
  assert.ok(
    spoils('online', 'producing') && spoils('online', 'stopped') && spoils('offline', 'empty'),
  );
  assert.equal(spoilsCalibration('restart_gateway', { status: 'offline', beltState: null }), false);
});

test('only a speed alarm takes a value, from 0.1 to 10, with a point or a comma', () => {
  const parse = (type, value) =>
    commandFormInput('metric').safeParse({ type, value, reason: 'New belt' });
  fc.assert(
    fc.property(fc.integer({ min: -50, max: 1100 }), fc.constantFrom('.', ','), (cents, mark) => {
      const { data } = parse('set_speed_alarm', (cents / 100).toFixed(2).replace('.', mark));
      assert.equal(data?.value, cents >= 10 && cents <= 1000 ? cents / 100 : undefined);
    }),
    { ...seeded, examples: [9, 10, 1000, 1001].map((cents) => [cents, '.']) },
  );
  for (const nothing of [undefined, null, '']) {
    assert.deepEqual(parse('set_speed_alarm', nothing).error.issues[0].path, ['value']);
    assert.equal(parse('restart_gateway', nothing).data.value, null);
  }
  assert.equal(parse('restart_gateway', 'left over').data.value, null);
});

test('a code survives small letters, spaces, dashes and look-alikes', () => {
  const character = fc.record({
    plain: fc.constantFrom(...CODE_ALPHABET),
    misread: fc.boolean(),
    gap: fc.constantFrom('', ' ', '-', '–', '\u00a0', '\n'),
  });
  const typed = ({ plain, misread, gap }) =>
    (misread ? ({ 0: 'O', 1: 'l' }[plain] ?? plain.toLowerCase()) : plain) + gap;
  fc.assert(
    fc.property(fc.array(character, { minLength: 12, maxLength: 12 }), (characters) => {
      const given = { code: characters.map(typed).join(''), password: 'long enough' };
      assert.equal(
        passwordResetInput.parse(given).code,
        characters.map(({ plain }) => plain).join(''),
      );
    }),
    seeded,
  );
});

test('an imperial user types the speed limit in ft/min, and is told its ends in ft/min', () => {
  const parse = (value) =>
    commandFormInput('imperial').safeParse({ type: 'set_speed_alarm', value, reason: 'New belt' });
  assert.deepEqual(
    ['20', '500', '1968'].map((typed) => parse(typed).data.value),
    [0.1016, 2.54, 9.99744],
  );
  for (const typed of ['19', '1969']) {
    const [{ message }] = parse(typed).error.issues;
    assert.equal(message, 'The speed limit must be from 20 to 1968 ft/min.');
  }
});
