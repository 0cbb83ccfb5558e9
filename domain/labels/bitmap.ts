/* eslint-disable no-bitwise -- pixels are packed eight to a byte */
import type { Point } from './draft';
import type { Contour } from './font';
import type { Box, LabelLayout, QrSymbol, Size } from './layout';

/** Rows from top to bottom. The high bit of a byte is its leftmost dot, and 1 is black. */
export interface Bitmap extends Size {
  bytesPerRow: number;
  data: Uint8Array;
}

export function createBitmap({ width, height }: Size): Bitmap {
  const bytesPerRow = Math.ceil(width / 8);
  const data = new Uint8Array(bytesPerRow * height);
  return { width, height, bytesPerRow, data };
}

/** Blackens the dots of row `y` from `start` up to but excluding `end`, clipped to the bitmap. */
function fillSpan(bitmap: Bitmap, y: number, start: number, end: number): void {
  if (y < 0 || y >= bitmap.height) {
    return;
  }
  for (let x = Math.max(start, 0); x < Math.min(end, bitmap.width); x += 1) {
    const index = y * bitmap.bytesPerRow + (x >> 3);
    bitmap.data[index] = (bitmap.data[index] ?? 0) | (0x80 >> (x & 7));
  }
}

function fillBox(bitmap: Bitmap, box: Box, origin: Point): void {
  const left = origin.x + box.x;
  for (let row = 0; row < box.height; row += 1) {
    fillSpan(bitmap, origin.y + box.y + row, left, left + box.width);
  }
}

function fillQr(bitmap: Bitmap, qr: QrSymbol, origin: Point): void {
  qr.modules.forEach((isBlack, index) => {
    if (isBlack) {
      const module = {
        x: qr.left + (index % qr.moduleCount) * qr.moduleSize,
        y: Math.floor(index / qr.moduleCount) * qr.moduleSize,
        width: qr.moduleSize,
        height: qr.moduleSize,
      };
      fillBox(bitmap, module, origin);
    }
  });
}

interface Crossing {
  x: number;
  direction: 1 | -1;
}

/** Returns, for each row, where the contours cross the line through the centres of its dots. */
function findCrossings(contours: Contour[]): Map<number, Crossing[]> {
  const crossingsByRow = new Map<number, Crossing[]>();
  for (const contour of contours) {
    contour.forEach((from, index) => {
      const to = contour[(index + 1) % contour.length] ?? from;
      const firstRow = Math.ceil(Math.min(from.y, to.y) - 0.5);
      const endRow = Math.ceil(Math.max(from.y, to.y) - 0.5);
      for (let row = firstRow; row < endRow; row += 1) {
        const fraction = (row + 0.5 - from.y) / (to.y - from.y);
        const crossings = crossingsByRow.get(row) ?? [];
        crossings.push({
          x: from.x + fraction * (to.x - from.x),
          direction: to.y > from.y ? 1 : -1,
        });
        crossingsByRow.set(row, crossings);
      }
    });
  }
  return crossingsByRow;
}

/** Scanline fill by the non-zero winding rule: a dot is black when its centre is inside. */
function fillContours(
  bitmap: Bitmap,
  contours: Contour[],
  origin: Point,
): void {
  findCrossings(contours).forEach((crossings, row) => {
    let winding = 0;
    let start = 0;
    for (const { x, direction } of crossings.sort((a, b) => a.x - b.x)) {
      const column = origin.x + Math.round(x);
      if (winding !== 0) {
        fillSpan(bitmap, origin.y + row, start, column);
      }
      start = column;
      winding += direction;
    }
  });
}

/** `offset` shifts the whole label, in dots. */
export function rasterizeLabel(
  layout: LabelLayout,
  offset: Point = { x: 0, y: 0 },
): Bitmap {
  const bitmap = createBitmap(layout);
  for (const box of layout.borderBoxes) {
    fillBox(bitmap, box, offset);
  }
  for (const element of layout.elements) {
    const origin = { x: offset.x + element.x, y: offset.y + element.y };
    fillContours(bitmap, element.contours, origin);
    if (element.qr) {
      fillQr(bitmap, element.qr, origin);
    }
  }
  return bitmap;
}
