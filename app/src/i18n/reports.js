import { formatDate } from './time';

const TYPES = { production: 'Production', shift: 'Shift' };
const devices = (count) => (count === 1 ? '1 device' : `${count} devices`);

function range({ from, to }) {
  const last = formatDate(to, 'd MMM yyyy');
  if (from === to) return last;
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDate(from, sameYear ? 'd MMM' : 'd MMM yyyy')} – ${last}`;
}

export const reports = {
  title: 'Reports',
  newReport: 'New report',
  type: 'Type',
  types: TYPES,
  typeHints: {
    production: 'Calendar days, from midnight to midnight.',
    shift: 'Whole shifts, by the date that they started.',
  },
  from: 'From',
  to: 'To',
  devices: 'Devices',
  chosenOf: (count, all) => `${count} of ${devices(all)}`,
  grouping: 'Group by',
  groupings: { day: 'Day', shift: 'Shift', month: 'Month' },
  generate: 'Generate',
  noDevices: 'Nothing to report yet',
  noDevicesHint: 'Reports start once an admin has added a device.',

  chooseDevices: 'Choose devices',
  search: 'Search devices',
  selectAll: 'Select all',
  selectNone: 'Select none',
  retired: 'Retired',
  noMatch: 'No device matches',
  noMatchHint: 'Search by name, serial or belt line.',

  titleOf: ({ type }) => `${TYPES[type]} report`,
  range,
  zoneAndUnits: (timeZone, system) =>
    `${timeZone} time. ${system === 'imperial' ? 'Short tons' : 'Metric tonnes'}, and hours:minutes.`,
  asOf: (when) => `As of ${when}.`,
  total: 'Total',
  totalOf: (count) => (count === 1 ? 'Total' : `Total of ${devices(count)}`),
  inSeries: 'Belts in series carry the same material, which this total counts once for each belt.',
  columns: { day: 'Date', shift: 'Shift', month: 'Month', run: 'Run', stop: 'Stop' },
  noData: (span) => `No\u00a0data:\u00a0${span}`,
  notBegun: 'This period has not begun',
  notBegunHint: 'Go back and choose earlier dates.',

  exportAs: (format) => `Export ${format.toUpperCase()}`,
  notShared: 'The file could not be saved or shared. Check the free space and try again.',
  pastExports: 'Past exports',
  noExports: 'No exports yet',
  noExportsHint: 'Generate a report, then export it as CSV or PDF.',
  exportTitle: ({ type, grouping, format }) =>
    `${TYPES[type]} by ${grouping}, ${format.toUpperCase()}`,
  exportDetail: ({ deviceIds }, when) => `${devices(deviceIds.length)} · exported ${when}`,
  runAgain: (what) => `Run again: ${what}`,
};
