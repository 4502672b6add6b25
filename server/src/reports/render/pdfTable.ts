import { setImmediate } from 'node:timers/promises';

import { formatCost, formatDelta, formatQuantity } from '@dispensary/domain';

import {
  breakPageFor,
  contentWidth,
  drawRule,
  INK,
  MARGIN,
  type Pdf,
} from './pdfPage';
import { type Cell, type Column, isNumeric, type Table } from './report';

const PADDING = 3;
const TEXT_SIZE = 8;
const CODE_SIZE = 7.5;
const SHORT_WORD = 4;
const LINE_HEIGHT = 9.5;

function textOf(cell: Cell | undefined, { kind }: Column) {
  if (typeof cell !== 'number') return cell?.replace(/\s+/g, ' ') ?? '';
  if (kind === 'cost') return formatCost(cell);
  // The unit has a column of its own.
  return (kind === 'change' ? formatDelta : formatQuantity)(cell, 'each');
}

const setFontOf = (pdf: Pdf, { kind }: Column, isHeader: boolean) =>
  kind === 'code' && !isHeader
    ? pdf.font('Courier', CODE_SIZE)
    : pdf.font(isHeader ? 'bold' : 'regular', TEXT_SIZE);

const longest = (texts: string[]) =>
  texts.reduce((a, b) => (b.length > a.length ? b : a));

/** Figures, tags and short words get just the width they need, and never wrap. Prose has none of its own. */
function ownWidth(pdf: Pdf, column: Column, cells: (Cell | undefined)[]) {
  const text = longest(cells.map(cell => textOf(cell, column)));
  if (!column.kind && text.length > SHORT_WORD) return 0;
  const header = longest(column.header.split(' '));
  return (
    3 * PADDING +
    Math.max(
      setFontOf(pdf, column, true).widthOfString(header),
      setFontOf(pdf, column, false).widthOfString(text),
    )
  );
}

function placeColumns(pdf: Pdf, { columns, rows }: Table) {
  const sized = columns.map((column, index) => ({
    ...column,
    own: ownWidth(
      pdf,
      column,
      rows.map(row => row[index]),
    ),
  }));
  const spare = sized.reduce((rest, { own }) => rest - own, contentWidth(pdf));
  const shares = sized.reduce(
    (sum, { own, width }) => sum + (own ? 0 : width),
    0,
  );
  let left = MARGIN;
  return sized.map(column => {
    const width = column.own || (spare * column.width) / shares;
    left += width;
    return { ...column, x: left - width + PADDING, room: width - 2 * PADDING };
  });
}

type Placed = ReturnType<typeof placeColumns>;

function measureRow(pdf: Pdf, columns: Placed, row: Cell[], isHeader = false) {
  const cells = columns.map((column, index) => {
    const text = textOf(row[index], column);
    const setFont = () => setFontOf(pdf, column, isHeader);
    const textWidth = setFont().widthOfString(text);
    const wraps = (isHeader || !column.own) && textWidth > column.room;
    const height = wraps
      ? pdf.heightOfString(text, { width: column.room })
      : LINE_HEIGHT;
    return { column, text, setFont, textWidth, wraps, height };
  });
  return {
    cells,
    height: Math.max(...cells.map(cell => cell.height)) + 2 * PADDING,
  };
}

function drawRow(pdf: Pdf, { cells, height }: ReturnType<typeof measureRow>) {
  const top = pdf.y;
  for (const { column, text, setFont, textWidth, wraps } of cells) {
    if (!text) continue;
    const { x, room } = column;
    const y =
      top +
      PADDING +
      (column.kind === 'code' && !wraps && text !== column.header ? 2.5 : 0);
    // Line breaking is most of a PDF's cost, so text that fits skips it.
    if (wraps)
      setFont().text(text, x, y, {
        width: room,
        align: isNumeric(column) ? 'right' : 'left',
      });
    else
      setFont().text(text, isNumeric(column) ? x + room - textWidth : x, y, {
        lineBreak: false,
      });
  }
  pdf.y = top + height;
  drawRule(pdf, pdf.y);
}

/** Draws a table that repeats its header on each page and never splits a row. */
export async function drawTable(pdf: Pdf, table: Table) {
  breakPageFor(pdf, 90);
  pdf
    .font('bold', 11)
    .text(
      `${table.title} (${table.rows.length.toLocaleString('en-US')})`,
      MARGIN,
      pdf.y + 16,
    );
  pdf.y += 4;
  if (table.rows.length === 0) return void pdf.font('regular', 9).text('None.');

  const columns = placeColumns(pdf, table);
  const header = measureRow(
    pdf,
    columns,
    columns.map(column => column.header),
    true,
  );
  const drawHeader = () => {
    pdf
      .rect(MARGIN, pdf.y, contentWidth(pdf), header.height)
      .fill(INK.band)
      .fillColor(INK.text);
    drawRow(pdf, header);
  };

  drawHeader();
  for (const cells of table.rows) {
    const row = measureRow(pdf, columns, cells);
    if (breakPageFor(pdf, row.height)) {
      drawHeader();
      // Scans keep flowing while a long report is drawn.
      await setImmediate();
    }
    drawRow(pdf, row);
  }
}
