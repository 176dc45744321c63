import { DAY_MS, SECOND_MS } from './durations.js';
import { can } from './permissions.js';
import { toDisplay, unitLabel } from './units.js';

export const COMMAND_TYPES = [
  'zero_calibration',
  'reset_totalizer',
  'restart_gateway',
  'set_speed_alarm',
];
export const UNFINISHED_STATES = ['pending_approval', 'approved', 'sent'];
export const COMMAND_STATES = [
  ...UNFINISHED_STATES,
  'acknowledged',
  'failed',
  'rejected',
  'expired',
];
export const SPEED_LIMIT_MPS = { min: 0.1, max: 10 };

/** `0.1 to 10 m/s`. Feet per minute are rounded inwards, so that both ends can be typed. */
export function speedLimitRange(system) {
  const [min, max] = Object.values(SPEED_LIMIT_MPS).map((mps) => toDisplay(mps, 'speed', system));
  const ends = system === 'metric' ? [min, max] : [Math.ceil(min), Math.floor(max)];
  return `${ends.join(' to ')} ${unitLabel('speed', system)}`;
}

const LASTS_MS = { approved: DAY_MS, sent: 120 * SECOND_MS };

export const isUnfinished = (state) => UNFINISHED_STATES.includes(state);

/** The first instant at which a command that entered `state` is expired, or null if there is none. */
export const deadlineOf = (state, enteredMs) =>
  state in LASTS_MS ? enteredMs + LASTS_MS[state] : null;

/** Where a new command goes: to the approvers, to wait for its device, or straight out. */
export function firstState(role, deviceStatus) {
  if (!can(role, 'commands.skipApproval')) return 'pending_approval';
  return deviceStatus === 'offline' ? 'approved' : 'sent';
}

export const canDecide = (user, { state, requestedBy }) =>
  state === 'pending_approval' && can(user.role, 'commands.decide') && requestedBy !== user.id;

/** These two change what the scale measures, and cannot be taken back. */
export const needsConfirmation = (type) =>
  type === 'zero_calibration' || type === 'reset_totalizer';

/** A scale finds its zero only on a belt that runs empty, and an old reading cannot vouch for that. */
export const spoilsCalibration = (type, { status, beltState }) =>
  type === 'zero_calibration' && !(status === 'online' && beltState === 'empty');
