export const trends = {
  title: 'Trends',
  live: 'Live',
  range: 'Time range',
  ranges: {
    '1h': '1h, the last hour',
    '8h': '8h, the last 8 hours',
    '24h': '24h, the last 24 hours',
    '7d': '7d, the last 7 days',
    '30d': '30d, the last 30 days',
  },
  custom: 'Custom range',
  from: 'From',
  to: 'To',

  averages: (span) => `Averages over ${span}`,
  hint: 'Touch or drag the chart to read values',
  figures: { min: 'min', avg: 'avg', max: 'max' },
  peak: (value) => `peak ${value}`,
  legend: {
    average: 'Average',
    spread: 'Low to peak',
    alarm: 'Alarm',
    flow: (value) => `Capacity ${value}`,
    speed: (value) => `Limit ${value}`,
  },
  alarm: { speed: 'Speed alarm', totalizer_leap: 'Totalizer jump' },

  chart: 'Flow, speed and load over time',
  clear: 'Clears the reading',
  noData: 'No data',
  empty: 'No readings in this range',
  emptyHint: 'Choose a longer or an earlier range.',
};
