import { createRequire } from 'node:module';
import { setImmediate } from 'node:timers/promises';
import { wallClock } from '@conveyor-monitoring/rules/zones';
import { basisOf, titleOf } from '../wording.js';
import { drawPart, INK, MUTED, paginate } from './table.js';
import { tablesOf } from './tables.js';
import { typeface } from './typeface.js';

const MARGIN = 36;
const FACT_INDENT = 64;
const UNITS = { metric: 'Metric tonnes (t)', imperial: 'Short tons (st)' };

const require = createRequire(import.meta.url);
const PLAIN = require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
const BOLD = require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');

function factsOf(report) {
  const { from, to, plant, units, nowMs, periods, devices } = report;
  const { date, time } = wallClock(plant.timeZone, nowMs);
  const unfinished = to >= date || periods.some(({ spans }) => spans.at(-1)[1] > nowMs);
  return [
    ['Period', `${from} to ${to}`],
    ['Time zone', plant.timeZone],
    ['Basis', basisOf(report)],
    ['Units', `${UNITS[units]}. Times are hours:minutes. Totals are summed before rounding.`],
    ['Made', `${date} ${time}${unfinished ? ', before the period had ended' : ''}`],
    devices.length > 1 && [
      'Note',
      'Belts in series carry the same material, which “All devices” counts once for each belt.',
    ],
  ].filter(Boolean);
}

function drawHeading(doc, report) {
  doc.font('bold').fontSize(18).fillColor(INK).text(titleOf(report));
  doc.font('plain').fontSize(13).text(report.plant.name).moveDown(0.6).fontSize(9);
  for (const [label, fact] of factsOf(report)) {
    const { y } = doc;
    doc.fillColor(MUTED).text(label, MARGIN, y);
    doc
      .fillColor(INK)
      .text(fact, MARGIN + FACT_INDENT, y)
      .moveDown(0.2);
  }
}

function drawFooter(doc, face, report, pageNumber) {
  const { plant, from, to } = report;
  const [right, baseline] = [doc.page.width - MARGIN, doc.page.height - MARGIN + 12];
  const numberLeft = right - face.widthOf(pageNumber);
  const about = `${titleOf(report)} · ${from} to ${to} · ${plant.timeZone} · ${plant.name}`;
  const [fits] = face.wrap(about, numberLeft - 2 * MARGIN);
  doc.fillColor(MUTED).addContent(face.operators(fits, MARGIN, baseline));
  doc.addContent(face.operators(pageNumber, numberLeft, baseline));
}

/** The PDF, yielded a page at a time. Its totals and page count come first, so all is read first. */
export async function* pdfOf(report, sections) {
  // Loaded on first use: it costs a server that never makes a PDF time and memory.
  const { default: PDFDocument } = await import('pdfkit');
  const doc = new PDFDocument({
    size: 'A4',
    layout: 'landscape',
    margin: MARGIN,
    lang: 'en',
    font: null,
    info: {
      Title: titleOf(report),
      Creator: 'Conveyor Monitoring',
      CreationDate: new Date(report.nowMs),
    },
  });
  doc.registerFont('plain', PLAIN).registerFont('bold', BOLD);
  const faces = {
    plain: typeface(doc, 'plain', 8),
    bold: typeface(doc, 'bold', 8),
    title: typeface(doc, 'bold', 11),
  };

  const tables = await tablesOf(report, sections, faces, doc.page.width - 2 * MARGIN);
  drawHeading(doc, report);
  const room = { firstTop: Math.ceil(doc.y), top: MARGIN - 12, bottom: doc.page.height - MARGIN };
  const pages = paginate(tables, room);
  for (const [index, parts] of pages.entries()) {
    if (index > 0) doc.addPage();
    for (const part of parts) drawPart(doc, faces, part, MARGIN);
    drawFooter(doc, faces.plain, report, `Page ${index + 1} of ${pages.length}`);
    if (doc.readableLength > 0) yield doc.read();
    await setImmediate();
  }
  doc.end();
  yield* doc;
}
