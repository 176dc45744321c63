// The one place where plant wall time and instants are converted. It leans on Intl alone, because
// helpers that build a local Date go wrong inside the daylight-saving gap of the machine's zone.
import { DAY_MS, MINUTE_MS } from './durations.js';

const REMEMBERED_DAYS = 2000;
const zones = new Map();

function zoneNamed(timeZone) {
  if (!zones.has(timeZone)) {
    const format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    zones.set(timeZone, { format, offsetsByDay: new Map() });
  }
  return zones.get(timeZone);
}

export function isTimeZone(name) {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

function askOffsetMs({ format }, instantMs) {
  const parts = format.formatToParts(instantMs);
  const part = (type) => Number(parts.find((each) => each.type === type).value);
  const utc = new Date(instantMs);
  const minutes =
    ((part('hour') % 24) - utc.getUTCHours()) * 60 + part('minute') - utc.getUTCMinutes();
  if (part('day') === utc.getUTCDate()) return minutes * MINUTE_MS;
  return minutes * MINUTE_MS + (minutes < 0 ? DAY_MS : -DAY_MS);
}

function offsetAtDayMs(zone, day) {
  const { offsetsByDay } = zone;
  if (!offsetsByDay.has(day)) {
    if (offsetsByDay.size >= REMEMBERED_DAYS) offsetsByDay.clear();
    offsetsByDay.set(day, askOffsetMs(zone, day * DAY_MS));
  }
  return offsetsByDay.get(day);
}

/** Wall time minus UTC. Intl is slow, so it is asked per instant only on a day with a change. */
export function offsetMs(timeZone, instantMs) {
  const zone = zoneNamed(timeZone);
  const day = Math.floor(instantMs / DAY_MS);
  const offset = offsetAtDayMs(zone, day);
  return offset === offsetAtDayMs(zone, day + 1) ? offset : askOffsetMs(zone, instantMs);
}

/** `{ date: 'YYYY-MM-DD', time: 'HH:mm' }` on the plant's wall at an instant. */
export function wallClock(timeZone, instantMs) {
  const wall = new Date(instantMs + offsetMs(timeZone, instantMs)).toISOString();
  return { date: wall.slice(0, 10), time: wall.slice(11, 16) };
}

/** A repeated wall time means its first instant, and a skipped one the jump itself. */
export function instantOf(timeZone, date, time = '00:00') {
  const wallMs = Date.parse(`${date}T${time}:00Z`);
  const offsets = [wallMs - DAY_MS, wallMs + DAY_MS].map((ms) => offsetMs(timeZone, ms));
  const lastMs = wallMs - Math.min(...offsets);
  let instantMs = wallMs - Math.max(...offsets);
  while (instantMs < lastMs && instantMs + offsetMs(timeZone, instantMs) < wallMs) {
    instantMs += MINUTE_MS;
  }
  return instantMs;
}
