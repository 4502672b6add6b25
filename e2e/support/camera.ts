import { writeFile } from 'node:fs/promises';

import bwip from 'bwip-js';

export interface Barcode {
  format: 'code128' | 'upca' | 'qrcode';
  text: string;
}

/** What the camera sees for a while: up to three bar codes or six QR codes. */
export interface Scene {
  barcodes: Barcode[];
  seconds: number;
}

const WIDTH = 800;
const HEIGHT = 450;
const FRAMES_A_SECOND = 2;
const INK = 24;
const PAPER = 226;
const NO_COLOUR = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);

export const code128 = (text: string): Barcode => ({ format: 'code128', text });
export const upcA = (text: string): Barcode => ({ format: 'upca', text });
export const qrCode = (text: string): Barcode => ({ format: 'qrcode', text });

/** A barcode as a grid of dark and light cells, with a cell's size in pixels. */
function gridOf({ format, text }: Barcode) {
  const symbol = bwip.raw(format, text, '')[0]!;
  if ('pixs' in symbol) {
    return {
      cells: symbol.pixs,
      columns: symbol.pixx,
      cellWidth: 5,
      cellHeight: 5,
    };
  }
  const cells = symbol.sbs.flatMap((width, i) =>
    Array<number>(width).fill(1 - (i % 2)),
  );
  return { cells, columns: cells.length, cellWidth: 2, cellHeight: 90 };
}

function drawFrame(barcodes: Barcode[]) {
  const luma = Buffer.alloc(WIDTH * HEIGHT, PAPER);
  const across = barcodes.every(({ format }) => format === 'qrcode')
    ? Math.min(3, barcodes.length)
    : 1;
  const down = Math.ceil(barcodes.length / across);
  barcodes
    .map(gridOf)
    .forEach(({ cells, columns, cellWidth, cellHeight }, place) => {
      const width = columns * cellWidth;
      const height = (cells.length / columns) * cellHeight;
      const left = Math.round(
        (((place % across) + 0.5) * WIDTH) / across - width / 2,
      );
      const top = Math.round(
        ((Math.floor(place / across) + 0.5) * HEIGHT) / down - height / 2,
      );
      for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) {
          const cell =
            Math.floor(y / cellHeight) * columns + Math.floor(x / cellWidth);
          if (cells[cell]) luma[(top + y) * WIDTH + left + x] = INK;
        }
      }
    });
  return Buffer.concat([Buffer.from('FRAME\n'), luma, NO_COLOUR]);
}

/** Writes the scenes as a y4m video. Chromium loops it from when the camera opens. */
export async function writeCameraVideo(path: string, scenes: Scene[]) {
  await writeFile(path, [
    Buffer.from(
      `YUV4MPEG2 W${WIDTH} H${HEIGHT} F${FRAMES_A_SECOND}:1 Ip A1:1 C420jpeg\n`,
    ),
    ...scenes.flatMap(({ barcodes, seconds }) =>
      Array<Buffer>(seconds * FRAMES_A_SECOND).fill(drawFrame(barcodes)),
    ),
  ]);
}

/** The Chromium switches that play a video file as the camera. */
export const fakeCameraArgs = (videoPath: string) => [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${videoPath}`,
];
