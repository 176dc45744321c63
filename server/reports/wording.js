import { unitLabel } from '@conveyor-monitoring/rules/units';

const TYPES = {
  production: {
    title: 'Production report',
    datedBy: 'Calendar day',
    basis: 'Calendar days, cut at plant midnight.',
  },
  shift: {
    title: 'Shift report',
    datedBy: 'Shift start date',
    basis:
      'Whole shifts, each on the date that it started. Unscheduled time goes by calendar date.',
  },
};

/** The figures that are counted in minutes, in the order of their columns. */
export const MINUTE_COLUMNS = Object.entries({
  runMinutes: 'Run',
  emptyMinutes: 'Of which empty',
  stopMinutes: 'Stop',
  noDataMinutes: 'No data',
});

export const titleOf = ({ type, grouping }) => `${TYPES[type].title} by ${grouping}`;

export const fileNameOf = ({ type, grouping, from, to, format }) =>
  `${type}-report-by-${grouping}-${from}-to-${to}.${format}`;

/** Which time a report counts towards a date. */
export function basisOf({ type, grouping }) {
  const splitsShifts = type === 'production' && grouping === 'shift';
  return TYPES[type].basis + (splitsShifts ? ' A night shift is split between its dates.' : '');
}

export const shortBasisOf = ({ type }) => TYPES[type].datedBy;

export const periodHeadings = ({ grouping }) =>
  ({ day: ['Date'], shift: ['Date', 'Shift'], month: ['Month'] })[grouping];

export const periodCells = ({ label: { period, shiftName } }) =>
  shiftName ? [period, shiftName] : [period];

export const massHeading = ({ units }) => `Production (${unitLabel('mass', units)})`;
