export const dashboard = {
  title: 'Dashboard',
  shiftLeft: (end, span) => `Until ${end} · ${span} left`,
  noShift: 'No shift is running',
  awaitingApproval: (count) =>
    count === 1 ? '1 command awaits your approval' : `${count} commands await your approval`,

  filter: 'Show devices',
  all: 'All',
  search: 'Search name or belt line',
  showAll: 'Show all devices',
  noMatch: 'No device matches',
  noneWithStatus: (status) => `No device is ${status.toLowerCase()}`,

  ofCapacity: (percent, capacity) => `${percent}% of ${capacity}`,
  month: 'Month',
  speedAlarm: 'Speed alarm',
  readingAge: (span) => `Read ${span} ago`,
  noReading: 'No reading yet',

  empty: 'No devices yet',
  emptyForAdmin: 'Add a belt scale to see its flow, speed and tonnes here, live.',
  emptyForCrew: 'Belts appear here once an admin of your plant has added them.',
};
