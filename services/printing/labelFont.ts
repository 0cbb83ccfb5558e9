import { parseLabelFont, type LabelFont } from '../../domain/labels/font';
import type { Device } from '../device';

type FontSource = Pick<Device, 'loadLabelFont'>;

const fonts = new WeakMap<FontSource, LabelFont>();

export function getLoadedLabelFont(source: FontSource): LabelFont | undefined {
  return fonts.get(source);
}

/** Reads the 2 MB font file on first use and keeps it. */
export async function getLabelFont(source: FontSource): Promise<LabelFont> {
  const font =
    fonts.get(source) ?? parseLabelFont(await source.loadLabelFont());
  fonts.set(source, font);
  return font;
}
