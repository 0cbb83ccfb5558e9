import {
  findAutolinkingProblems,
  findCodegenProblems,
  findSizeProblems,
  findSourceProblems,
  getPackageDirectories,
} from '../../scripts/bundleChecks';

test.each([
  [7_499_999, 0],
  [7_500_000, 1],
])('%d bytes of bytecode give %d problems', (size, expectedCount) => {
  expect(findSizeProblems(size)).toHaveLength(expectedCount);
});

test.each([
  'dev/accounts.json',
  '__tests__/support.ts',
  'node_modules/react-native-web/dist/index.js',
])('%s is refused in a bundle', sourcePath => {
  expect(findSourceProblems([sourcePath])).toEqual([
    expect.stringContaining(sourcePath),
  ]);
});

test('a path that merely contains "dev" is accepted', () => {
  expect(
    findSourceProblems([
      'services/device/index.ts',
      'node_modules/library/dev/index.js',
    ]),
  ).toEqual([]);
});

test('a bundled library that is not linked is named', () => {
  expect(findAutolinkingProblems(['camera', 'scanner'], ['camera'])).toEqual([
    expect.stringContaining('scanner'),
  ]);
});

test('a spec without generated files is named', () => {
  expect(findCodegenProblems(['rnsvg', 'rnscreens'], ['jni/rnsvg.h'])).toEqual([
    expect.stringContaining('rnscreens'),
  ]);
});

test('modules map to their scoped or nested package', () => {
  expect(
    getPackageDirectories([
      'App.tsx',
      'node_modules/@scope/maps/src/a.js',
      'node_modules/@scope/maps/src/b.js',
      'node_modules/outer/node_modules/inner/index.js',
    ]),
  ).toEqual([
    'node_modules/@scope/maps',
    'node_modules/outer/node_modules/inner',
  ]);
});
