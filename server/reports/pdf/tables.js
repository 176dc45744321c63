import { hoursAndMinutes } from '@conveyor-monitoring/rules/reports';
import { groupedNumber } from '@conveyor-monitoring/rules/units';
import { sumOf } from '../figures.js';
import { massHeading, MINUTE_COLUMNS, periodCells, periodHeadings } from '../wording.js';
import { PADDING } from './table.js';

const WIDTHS = { mass: 96, mostText: 110 };

/**
 * The report as two tables for a page `width` wide: totals, then every period. Long names wrap.
 * Each name is wrapped once, and its lines are shared by all of its rows.
 */
export async function tablesOf(report, sections, { bold: face }, width) {
  const fitting = (heading, texts, most = Infinity) => ({
    heading,
    width: Math.min(most, Math.max(...[heading, ...texts].map(face.widthOf)) + 4 * PADDING),
  });
  const wrapped = (text, column) => face.wrap(text, column.width - 2 * PADDING);

  const figureColumns = [
    { heading: massHeading(report), width: WIDTHS.mass, numeric: true },
    ...MINUTE_COLUMNS.map(([, heading]) => ({
      ...fitting(heading, ['000000:00']),
      numeric: true,
    })),
  ];
  const figureCells = (figures) => [
    groupedNumber(figures.tonnes, 'mass', report.units),
    ...MINUTE_COLUMNS.map(([name]) => hoursAndMinutes(figures[name])),
  ];

  const labels = report.periods.map(periodCells);
  const periodColumns = periodHeadings(report).map((heading, place) =>
    fitting(heading, new Set(labels.map((cells) => cells[place])), WIDTHS.mostText),
  );
  const periods = labels.map((cells) =>
    cells.map((cell, place) => wrapped(cell, periodColumns[place])),
  );
  const serial = fitting(
    'Serial',
    report.devices.map((device) => device.serial),
    WIDTHS.mostText,
  );

  function table(title, middle) {
    const rest = [serial, ...middle, ...figureColumns];
    const name = {
      heading: 'Device',
      width: rest.reduce((left, each) => left - each.width, width),
    };
    return { title, columns: [name, ...rest], rows: [] };
  }
  const summary = table('Totals', []);
  const detail = table(`By ${report.grouping}`, periodColumns);
  const namesIn = ({ columns }, device) => [
    wrapped(device.retired ? `${device.name} (retired)` : device.name, columns[0]),
    wrapped(device.serial, serial),
  ];
  const totalLabel = periodColumns.map((_, place) => (place === 0 ? 'Total' : ''));

  const totals = [];
  for await (const { device, rows, total } of sections) {
    totals.push(total);
    summary.rows.push({ cells: namesIn(summary, device).concat(figureCells(total)) });
    const names = namesIn(detail, device);
    rows.forEach((figures, index) => {
      detail.rows.push({ cells: names.concat(periods[index], figureCells(figures)) });
    });
    if (rows.length > 1) {
      detail.rows.push({ cells: names.concat(totalLabel, figureCells(total)), bold: true });
    }
  }
  summary.rows.push({ cells: ['All devices', '', ...figureCells(sumOf(totals))], bold: true });
  return [summary, detail];
}
