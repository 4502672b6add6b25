import { buffer } from 'node:stream/consumers';

import {
  breakPageFor,
  contentWidth,
  drawRule,
  INK,
  MARGIN,
  openPdf,
  type Pdf,
} from './pdfPage';
import { drawTable } from './pdfTable';
import type { Report } from './report';

const LABEL_WIDTH = 100;
const SIGNATURE_GAP = 24;

function drawFacts(pdf: Pdf, facts: Report['facts']) {
  pdf.font('regular', 9);
  for (const [label, value] of facts) {
    const top = pdf.y + 3;
    pdf.fillColor(INK.quiet).text(label, MARGIN, top);
    pdf.fillColor(INK.text).text(value || '–', MARGIN + LABEL_WIDTH, top);
  }
}

function drawSignatures(pdf: Pdf, signers: string[]) {
  breakPageFor(pdf, 70);
  const y = pdf.y + 50;
  const step = (contentWidth(pdf) + SIGNATURE_GAP) / signers.length;
  signers.forEach((signer, index) => {
    const x = MARGIN + index * step;
    drawRule(pdf, y, x, step - SIGNATURE_GAP, INK.text);
    pdf
      .font('regular', 8)
      .fillColor(INK.quiet)
      .text(`${signer}: name, signature and date`, x, y + 4);
  });
}

function drawFooters(pdf: Pdf, title: string) {
  const { count } = pdf.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    const y = pdf.page.height - MARGIN + 12;
    const width = contentWidth(pdf);
    pdf
      .font('regular', 8)
      .fillColor(INK.quiet)
      .text(title, MARGIN, y, {
        width: width - 100,
        height: 10,
        ellipsis: true,
      })
      .text(`Page ${page + 1} of ${count}`, MARGIN, y, {
        width,
        height: 10,
        align: 'right',
      });
  }
}

export async function write({ title, facts, tables, signatures }: Report) {
  const pdf = openPdf(title);
  pdf.font('bold', 16).text(title).moveDown(0.3);
  drawFacts(pdf, facts);
  for (const table of tables) await drawTable(pdf, table);
  if (signatures) drawSignatures(pdf, signatures);
  drawFooters(pdf, title);
  pdf.end();
  return buffer(pdf);
}
