// A table is `{ title, columns, rows }`. A column is `{ heading, width, numeric }`, and a row is
// `{ cells, bold }`, where each cell is a line of text or a list of lines.

export const PADDING = 4;
const LINE = 10;
const ROW_SPACE = 3;
const TITLE_HEIGHT = 32;
const HEADER_HEIGHT = 16;

export const INK = '#1A1A1A';
export const MUTED = '#5F6368';
const HEADER_FILL = '#E3F2FD';
const TOTAL_FILL = '#F1F3F4';
const RULE = '#DADCE0';

const heightOf = ({ cells }) =>
  ROW_SPACE +
  LINE * cells.reduce((most, cell) => Math.max(most, Array.isArray(cell) ? cell.length : 1), 1);

/**
 * Cuts tables into pages, each a list of parts `{ table, top, rows }`. The first page's room starts
 * at `firstTop`. A bold row is a total, and takes the row before it along to a new page.
 */
export function paginate(tables, { firstTop, top, bottom }) {
  const pages = [[]];
  let y = firstTop;
  for (const table of tables) {
    let part;
    table.rows.forEach((row, index) => {
      const next = table.rows[index + 1];
      const needed = heightOf(row) + (next?.bold ? heightOf(next) : 0);
      if (y + needed + (part ? 0 : TITLE_HEIGHT + HEADER_HEIGHT) > bottom) {
        pages.push([]);
        [y, part] = [top, null];
      }
      if (!part) {
        part = { table, top: y, rows: [] };
        pages.at(-1).push(part);
        y += TITLE_HEIGHT + HEADER_HEIGHT;
      }
      part.rows.push(row);
      y += heightOf(row);
    });
  }
  return pages;
}

function rowText(face, columns, cells, left, top) {
  let text = '';
  let x = left;
  columns.forEach(({ width, numeric }, index) => {
    const lines = Array.isArray(cells[index]) ? cells[index] : [cells[index]];
    lines.forEach((line, place) => {
      const start = numeric ? x + width - PADDING - face.widthOf(line) : x + PADDING;
      if (line) text += face.operators(line, start, top + LINE * (place + 1) - 1);
    });
    x += width;
  });
  return text;
}

/** Draws one page's part of a table, under the table's title and headings. */
export function drawPart(doc, faces, { table: { title, columns }, top, rows }, left) {
  const width = columns.reduce((sum, column) => sum + column.width, 0);
  const headings = columns.map(({ heading }) => heading);
  let y = top + TITLE_HEIGHT;
  doc.rect(left, y, width, HEADER_HEIGHT).fill(HEADER_FILL);
  let text = faces.title.operators(title, left, y - 7);
  text += rowText(faces.bold, columns, headings, left, y + 2);
  y += HEADER_HEIGHT;

  let rules = '';
  for (const row of rows) {
    const height = heightOf(row);
    if (row.bold) doc.rect(left, y, width, height).fill(TOTAL_FILL);
    text += rowText(row.bold ? faces.bold : faces.plain, columns, row.cells, left, y);
    y += height;
    rules += `${left} ${y} m ${Math.round(left + width)} ${y} l\n`;
  }
  doc.lineWidth(0.5).addContent(rules).stroke(RULE).fillColor(INK).addContent(text);
}
