import { findSupportedLanguage } from '../../i18n';
import { en } from '../../i18n/resources/en';
import { zh } from '../../i18n/resources/zh';
import { darkPalette, lightPalette, tones } from '../../theme';

const TEXT_COLOR_PAIRS = [
  ...['text', 'muted', 'primary', 'success', 'warning', 'error'].flatMap(
    foreground =>
      ['background', 'surface', 'fill'].map(background => [
        foreground,
        background,
      ]),
  ),
  ...Object.values(tones).flatMap(({ foreground, background }) => [
    [foreground, background],
    ['text', background],
  ]),
  ['onPrimary', 'primary'],
  ['onInverseSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

/** WCAG 2 relative luminance. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colors: string[]) {
  const offsetLuminances = colors.map(color => getLuminance(color) + 0.05);
  return Math.max(...offsetLuminances) / Math.min(...offsetLuminances);
}

function flattenResource(resource: object, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenResource(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text: string) {
  return [...new Set(text.match(/{{\w+}}/g))].sort().join();
}

test.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('all text in the %s theme has a contrast of 4.5', (_name, palette) => {
  const failingPairs = TEXT_COLOR_PAIRS.filter(
    pair => getContrast(pair.map(name => palette[name])) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});

test('each Chinese text has the placeholders of its English text', () => {
  const englishTexts = Object.fromEntries(flattenResource(en));
  const mismatches = flattenResource(zh).filter(
    ([key, text]) =>
      listPlaceholders(text) !== listPlaceholders(englishTexts[key] ?? ''),
  );

  expect(mismatches).toEqual([]);
});

test.each([
  [['zh-Hans-CN'], 'zh'],
  [['ja-JP', 'zh-TW', 'en-US'], 'zh'],
  [['en-GB', 'zh-CN'], 'en'],
  [['fr-FR'], 'en'],
])('the phone languages %j select %s', (languageTags, expected) => {
  expect(findSupportedLanguage(languageTags)).toBe(expected);
});
