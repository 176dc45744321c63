import { plainNumber } from '@conveyor-monitoring/rules/units';
import { stringify } from 'csv-stringify/sync';
import {
  massHeading,
  MINUTE_COLUMNS,
  periodCells,
  periodHeadings,
  shortBasisOf,
} from './wording.js';

const FOR_EXCEL = { record_delimiter: 'windows', escape_formulas: true, quoted_match: /;/ };
const WHOLE_NUMBER = /^[1-9]\d{0,10}$/;
const NUMBER_OR_DATE = /^\d[\d.,:/-]*(e\d+|%)?$/i;

// Quotes do not keep a cell text; only an apostrophe does. The library puts one before a formula.
// These are for 007 or 3-1, which would become 7 or a date, and for a formula after a semicolon,
// where Excel starts a new cell in countries that write a decimal comma.
function asText(name) {
  if (NUMBER_OR_DATE.test(name) && !WHOLE_NUMBER.test(name)) return `'${name}`;
  return name.replace(/;(?="*[=+\-@])/g, ";'");
}

/** One header row and then data alone: a row of totals would be summed and sorted with the rest. */
export async function* csvOf(report, sections) {
  const headings = [
    ...['Device', 'Serial', ...periodHeadings(report), massHeading(report)],
    ...MINUTE_COLUMNS.map(([, heading]) => `${heading} (min)`),
    ...['Time zone', 'Basis'],
  ];
  yield stringify([headings], { ...FOR_EXCEL, bom: true });

  const periods = report.periods
    .map(periodCells)
    .map(([date, ...name]) => [date, ...name.map(asText)]);
  for await (const { device, rows } of sections) {
    const names = [device.name, device.serial].map(asText);
    const records = rows.map((figures, index) => [
      ...names,
      ...periods[index],
      plainNumber(figures.tonnes, 'mass', report.units),
      ...MINUTE_COLUMNS.map(([name]) => figures[name]),
      report.plant.timeZone,
      shortBasisOf(report),
    ]);
    yield stringify(records, FOR_EXCEL);
  }
}
