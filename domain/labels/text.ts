import { clamp } from './draft';
import type { Contour, Glyph, LabelFont } from './font';

/** 2 mm, the smallest size at which Chinese strokes stay separate at 203 dpi. */
export const MIN_TEXT_SIZE_DOTS = 16;
/** The font's outlines reach from 1 em above the baseline to 0.28 em below it. */
const LINE_HEIGHT_EM = 1.28;

/** Measured in dots, with contours relative to the top-left corner. */
export interface TextBlock {
  width: number;
  height: number;
  contours: Contour[];
}

function getGlyphs(text: string, font: LabelFont): Glyph[] {
  return Array.from(text, character => {
    const glyph = font.getGlyph(character);
    if (!glyph) {
      throw new RangeError(`The label font has no glyph for "${character}"`);
    }
    return glyph;
  });
}

/** Shrinks `text` from `preferredSize` until it fits `maxWidth`, and wraps it once it reaches the smallest size. */
export function layoutText(
  text: string,
  font: LabelFont,
  preferredSize: number,
  maxWidth: number,
): TextBlock {
  const glyphs = getGlyphs(text, font);
  const widthEm = glyphs.reduce((sum, glyph) => sum + glyph.advance, 0);
  // Each advance is rounded to a whole dot, which adds at most half a dot per glyph.
  const fittingSize = Math.floor((maxWidth - glyphs.length / 2) / widthEm);
  const size = clamp(fittingSize, {
    min: MIN_TEXT_SIZE_DOTS,
    max: preferredSize,
  });
  const lineHeight = Math.ceil(size * LINE_HEIGHT_EM);

  const contours: Contour[] = [];
  let left = 0;
  let top = 0;
  let width = 0;
  for (const glyph of glyphs) {
    const advance = Math.round(glyph.advance * size);
    if (left + advance > maxWidth) {
      left = 0;
      top += lineHeight;
    }
    for (const contour of glyph.contours) {
      contours.push(
        contour.map(({ x, y }) => ({
          x: left + x * size,
          y: top + (1 + y) * size,
        })),
      );
    }
    left += advance;
    width = Math.max(width, left);
  }
  return { width, height: top + lineHeight, contours };
}
