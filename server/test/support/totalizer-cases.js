const MONTH_S = 30 * 24 * 3600;

/** Readings 10 s apart, unless `atS` gives their times, on a belt of 1,000 t/h. */
export const TOTALIZER_CASES = [
  { name: 'a reset', readings: [100, 105, 2, 4], tonnes: '7.00', resets: 1, leaps: 0 },
  { name: 'a reboot', readings: [812.4, 0, 0, 813.9, 815], tonnes: '2.60', resets: 1, leaps: 0 },
  {
    name: 'one low reading',
    readings: [73000, 61000, 73002.5],
    tonnes: '2.50',
    resets: 1,
    leaps: 0,
  },
  { name: 'garbage', readings: [20, 3100000, 21.5, 22], tonnes: '2.00', resets: 0, leaps: 1 },
  {
    name: 'a new scale',
    readings: [100, 101, 750000, 750002],
    tonnes: '3.00',
    resets: 0,
    leaps: 1,
  },
  {
    name: 'garbage a month after a reset',
    readings: [105, 0, 1, 2, 3, 300000, 4],
    atS: [0, 10, 20, 30, MONTH_S, MONTH_S + 10, MONTH_S + 20],
    tonnes: '4.00',
    resets: 1,
    leaps: 1,
  },
  {
    name: 'large honest steps',
    readings: [0, 100, 250, 900],
    tonnes: '900.00',
    resets: 0,
    leaps: 0,
  },
  { name: 'decimals', readings: [0.1, 0.2, 0.3, 0.305], tonnes: '0.21', resets: 0, leaps: 0 },
];
