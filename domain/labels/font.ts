import { parse, type PathCommand } from 'opentype.js';
import type { Point } from './draft';

/** A closed polygon, filled by the non-zero winding rule. */
export type Contour = Point[];

/** Measured in em, with the origin on the baseline and y pointing down. */
export interface Glyph {
  advance: number;
  contours: Contour[];
}

export interface LabelFont {
  /** Returns null when the font lacks `character`. */
  getGlyph(character: string): Glyph | null;
}

const SEGMENTS_PER_CURVE = 4;

/** TrueType outlines consist of lines and quadratic curves only. */
function flattenPath(commands: PathCommand[]): Contour[] {
  const contours: Contour[] = [];
  let contour: Contour = [];
  let start: Point = { x: 0, y: 0 };
  for (const command of commands) {
    // opentype.js repeats the end of each curve as a line of no length.
    const isRepeat =
      command.type === 'L' && command.x === start.x && command.y === start.y;
    if (command.type === 'Z' || isRepeat) {
      continue;
    }
    if (command.type === 'M') {
      contour = [];
      contours.push(contour);
    }
    if (command.type === 'Q') {
      for (let step = 1; step < SEGMENTS_PER_CURVE; step += 1) {
        const t = step / SEGMENTS_PER_CURVE;
        const u = 1 - t;
        contour.push({
          x: u * u * start.x + 2 * u * t * command.x1 + t * t * command.x,
          y: u * u * start.y + 2 * u * t * command.y1 + t * t * command.y,
        });
      }
    }
    start = { x: command.x, y: command.y };
    contour.push(start);
  }
  return contours;
}

/** Parses a TrueType file. Glyphs are read on first use and cached. */
export function parseLabelFont(file: ArrayBuffer): LabelFont {
  const font = parse(file, { lowMemory: true });
  const glyphs = new Map<string, Glyph>();
  return {
    getGlyph(character) {
      const cachedGlyph = glyphs.get(character);
      if (cachedGlyph) {
        return cachedGlyph;
      }
      const index = font.charToGlyphIndex(character);
      if (!index) {
        return null;
      }
      const source = font.glyphs.get(index);
      const glyph = {
        advance: (source.advanceWidth ?? 0) / font.unitsPerEm,
        contours: flattenPath(source.getPath(0, 0, 1).commands),
      };
      glyphs.set(character, glyph);
      return glyph;
    },
  };
}
