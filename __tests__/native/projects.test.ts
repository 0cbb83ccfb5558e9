import { readdirSync, readFileSync } from 'node:fs';
import { version } from '../../package.json';
import { buildMapLinks } from '../../domain/mapLinks';
import { darkPalette, fonts, lightPalette } from '../../theme';

function readText(path) {
  return readFileSync(path, 'utf8');
}

const manifest = readText('android/app/src/main/AndroidManifest.xml');
const infoPlist = readText('ios/Lanyuan/Info.plist');
const xcodeProject = readText('ios/Lanyuan.xcodeproj/project.pbxproj');

function getMapSchemes(platform) {
  const links = buildMapLinks(
    { name: 'Lanyuan', lat: 23.1, lng: 113.3 },
    platform,
  );
  return links.map(link => link.url.split(':')[0]);
}

test('the bundled fonts are exactly those of the theme', () => {
  const expectedFiles = Object.values(fonts).map(font => `${font}.ttf`);

  expect(readdirSync('assets/fonts').sort()).toEqual(expectedFiles.sort());
});

test.each(readdirSync('assets/fonts'))('iOS copies and registers %s', file => {
  expect(xcodeProject).toContain(`${file} in Resources`);
  expect(infoPlist).toContain(`<string>${file}</string>`);
});

test.each(readdirSync('assets/labels'))(
  'iOS copies the label font %s',
  file => {
    expect(xcodeProject).toContain(`${file} in Resources`);
  },
);

test.each(['en', 'zh-Hans'])(
  'each iOS purpose string exists in %s',
  language => {
    const purposeKey = /NS\w+UsageDescription/g;
    const strings = readText(`ios/Lanyuan/${language}.lproj/InfoPlist.strings`);

    expect(strings.match(purposeKey)).toEqual(infoPlist.match(purposeKey));
  },
);

test.each(getMapSchemes('android'))(
  'Android can query the %s scheme',
  scheme => {
    expect(manifest.match(/<queries>.*<\/queries>/s)[0]).toContain(
      `android:scheme="${scheme}"`,
    );
  },
);

test.each(getMapSchemes('ios').filter(scheme => scheme !== 'https'))(
  'iOS can query the %s scheme',
  scheme => {
    expect(infoPlist).toContain(`<string>${scheme}</string>`);
  },
);

test.each([
  ['values', lightPalette],
  ['values-night', darkPalette],
])(
  'the Android launch colour in %s is the theme background',
  (directory, palette) => {
    expect(
      readText(`android/app/src/main/res/${directory}/colors.xml`),
    ).toContain(`"background">${palette.background}<`);
  },
);

test('both projects have the version of package.json', () => {
  expect(readText('android/app/build.gradle')).toContain(
    `versionName "${version}"`,
  );
  expect(xcodeProject).toContain(`MARKETING_VERSION = ${version};`);
});
