import { createTheme, type CreateThemeOptions } from '@rneui/themed';
import type { TextStyle } from 'react-native';

export const lightPalette = {
  primary: '#6B2456',
  onPrimary: '#FFFFFF',
  primaryTint: '#F6EAF2',
  background: '#FBF9F7',
  surface: '#FFFFFF',
  fill: '#F2EEEA',
  border: '#E8E2DE',
  text: '#211C20',
  muted: '#6B6269',
  success: '#1F6B4E',
  successTint: '#E4F3EB',
  warning: '#7D5200',
  warningTint: '#FCF1D8',
  error: '#B3261E',
  errorTint: '#FBE9E7',
  inverseSurface: '#211C20',
  onInverseSurface: '#FFFFFF',
  inversePrimary: '#E9B3D6',
  scrim: '#12101399',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  primary: '#E9B3D6',
  onPrimary: '#2B0F23',
  primaryTint: '#35222F',
  background: '#121013',
  surface: '#1D1A1E',
  fill: '#282429',
  border: '#322D33',
  text: '#F3EFF2',
  muted: '#AAA1A8',
  success: '#7BD3AC',
  successTint: '#172E25',
  warning: '#F0C674',
  warningTint: '#33290F',
  error: '#F2A19B',
  errorTint: '#3A1C1A',
  inverseSurface: '#3D373E',
  onInverseSurface: '#F3EFF2',
  inversePrimary: '#E9B3D6',
  scrim: '#000000B3',
};

/** The foreground and background of chips, notices and icon badges. */
export const tones = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  neutral: { foreground: 'muted', background: 'fill' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
} as const satisfies Record<
  string,
  { foreground: ColorName; background: ColorName }
>;

export type Tone = keyof typeof tones;

/** Each weight is its own font file, so no style sets `fontWeight`. */
export const fonts = {
  heading: 'Manrope-Bold',
  body: 'Inter-Regular',
  bodyMedium: 'Inter-Medium',
  bodyStrong: 'Inter-SemiBold',
};

export const textVariants = {
  display: { fontFamily: fonts.heading, fontSize: 30, lineHeight: 40 },
  title: { fontFamily: fonts.heading, fontSize: 22, lineHeight: 30 },
  heading: { fontFamily: fonts.heading, fontSize: 17, lineHeight: 24 },
  subheading: { fontFamily: fonts.heading, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.body, fontSize: 14, lineHeight: 21 },
  label: { fontFamily: fonts.bodyMedium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.body, fontSize: 13, lineHeight: 19 },
  chip: { fontFamily: fonts.bodyStrong, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.bodyStrong, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

/** Pinned text scales less than content, to leave the content room. */
export const PINNED_FONT_SCALE = 1.4;

export type TextVariant = keyof typeof textVariants;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { control: 10, card: 14, sheet: 20, pill: 999 };

export const sizes = { touchTarget: 44, button: 50, contentWidth: 720 };

export function createAppTheme(mode: 'light' | 'dark'): CreateThemeOptions {
  return createTheme({
    mode,
    spacing,
    lightColors: lightPalette,
    darkColors: darkPalette,
  });
}
