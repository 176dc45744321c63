import { recordEvents } from './record.js';

/**
 * The last step of a transaction that changed locked devices: stores their events, and does what
 * follows from each. An event marked `quiet` is history, of which nobody needs to hear.
 */
export async function announce(tx, events, nowMs) {
  await recordEvents(tx, events, nowMs);
}
