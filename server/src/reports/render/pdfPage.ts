import { createRequire } from 'node:module';

import PDFDocument from 'pdfkit';

export type Pdf = PDFKit.PDFDocument;

export const MARGIN = 40;
export const INK = {
  text: '#000000',
  quiet: '#55555A',
  rule: '#C7C7C9',
  band: '#F2F2F6',
};

// PDF's built-in fonts lack most accented letters.
const fontFile = (name: string) =>
  createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);

export function openPdf(title: string): Pdf {
  return new PDFDocument({
    size: 'LETTER',
    layout: 'landscape',
    margin: MARGIN,
    bufferPages: true,
    lang: 'en-US',
    info: { Title: title },
  })
    .registerFont('regular', fontFile('DejaVuSansCondensed'))
    .registerFont('bold', fontFile('DejaVuSansCondensed-Bold'));
}

export const contentWidth = (pdf: Pdf) => pdf.page.width - 2 * MARGIN;

/** Starts a new page unless this much more fits, and says whether it did. */
export function breakPageFor(pdf: Pdf, height: number) {
  if (pdf.y + height <= pdf.page.maxY()) return false;
  pdf.addPage();
  return true;
}

export function drawRule(
  pdf: Pdf,
  y: number,
  x = MARGIN,
  width = contentWidth(pdf),
  color = INK.rule,
) {
  pdf
    .moveTo(x, y)
    .lineTo(x + width, y)
    .lineWidth(0.5)
    .stroke(color);
}
