import QRCode from 'qrcode';
import type {CustodyNode} from '../../parcels/custody.ts';
import {COLORS, type Canvas} from './canvas.ts';

interface Square {
  x: number;
  y: number;
  size: number;
}

// Both paths are drawn in a 40 by 40 box.
const TICK_PATH = 'M12 20.5 17.5 26 28 14.5';
const CROSS_PATH = 'M13 13 27 27M27 13 13 27';

function drawInBox({document}: Canvas, {x, y, size}: Square, draw: () => void): void {
  document
    .save()
    .translate(x, y)
    .scale(size / 40)
    .lineCap('round')
    .lineJoin('round');
  draw();
  document.restore();
}

export function drawLogo(canvas: Canvas, square: Square): void {
  const {document} = canvas;
  drawInBox(canvas, square, () => {
    document.roundedRect(0, 0, 40, 40, 11).fill(COLORS.brand);
    document.path('M20 7 31.5 13.5v13L20 33 8.5 26.5v-13z').fill(COLORS.paper);
    document.path('m15 20.3 3.5 3.5 6.7-7.3').lineWidth(2.6).stroke(COLORS.brand);
  });
}

/** A filled disc with a tick, an empty ring, or a ring with a cross. */
export function drawStateMark(canvas: Canvas, state: CustodyNode['state'], square: Square): void {
  const {document} = canvas;
  drawInBox(canvas, square, () => {
    document.circle(20, 20, 19).lineWidth(2);
    if (state === 'confirmed') {
      document.fillAndStroke(COLORS.ink, COLORS.ink);
      document.path(TICK_PATH).lineWidth(3.5).stroke(COLORS.paper);
    } else if (state === 'broken') {
      document.stroke(COLORS.ink);
      document.path(CROSS_PATH).lineWidth(3.5).stroke(COLORS.ink);
    } else {
      document.stroke(COLORS.secondary);
    }
  });
}

/** The caller leaves the quiet zone around `square` blank. */
export function drawQrCode({document}: Canvas, url: string, {x, y, size}: Square): void {
  const {modules} = QRCode.create(url, {errorCorrectionLevel: 'M'});
  const moduleSize = size / modules.size;
  for (let row = 0; row < modules.size; row += 1) {
    for (let column = 0; column < modules.size; column += 1) {
      if (!modules.get(row, column)) continue;
      document.rect(x + column * moduleSize, y + row * moduleSize, moduleSize, moduleSize);
    }
  }
  document.fill('black').link(x, y, size, size, url);
}
