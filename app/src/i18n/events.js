export const events = {
  title: 'Events',
  filter: 'Kind of event',
  kinds: {
    all: 'All',
    status_change: 'Status',
    alarm: 'Alarms',
    command: 'Commands',
    totalizer_reset: 'Resets',
  },
  none: {
    all: 'No events yet',
    status_change: 'No status changes',
    alarm: 'No alarms',
    command: 'No commands',
    totalizer_reset: 'No totalizer resets',
  },
  noneHint: 'Status changes, alarms, commands and totalizer resets appear here as they happen.',
  showAll: 'Show all events',

  became: { online: 'Came online', disconnected: 'Disconnected', offline: 'Went offline' },
  speedAlarm: 'Speed alarm',
  overLimit: (speed, limit) => `The belt ran at ${speed}, over its limit of ${limit}.`,
  leap: 'Totalizer jumped',
  leapOf: (jump) => `It rose by ${jump}, more than the belt can carry, so that was not counted.`,
  reset: 'Totalizer reset',
  resetOf: (from, to) => `It fell from ${from} to ${to}.`,
  recovered: (when) => `The reading recovered at ${when}.`,

  // `by` is a name, or null where the server or the device acted.
  command: {
    pending_approval: (by) => `Requested by ${by}.`,
    approved: (by) => `Approved by ${by}.`,
    rejected: (by) => `Rejected by ${by}.`,
    sent: () => 'Sent to the device.',
    acknowledged: () => 'The device carried it out.',
    failed: () => 'The device could not carry it out.',
    expired: () => 'It expired.',
    late_result: () => 'An answer came after it had expired.',
  },
};
