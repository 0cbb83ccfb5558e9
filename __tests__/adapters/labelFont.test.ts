import { readFileSync } from 'node:fs';
import { readFile, readFileAssets } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { loadLabelFont } from '../../adapters/labelFont';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  MainBundlePath: '/bundle',
  readFile: jest.fn(),
  readFileAssets: jest.fn(),
}));

const expectedBytes = readFileSync('assets/labels/NotoSansSC-Medium.ttf');

// Gradle packs assets/ with its directories, and Xcode copies each file to the bundle's root.
beforeEach(() => {
  readFileAssets.mockImplementation(async (path, encoding) =>
    readFileSync(`assets/${path}`, encoding),
  );
  readFile.mockImplementation(async (path, encoding) =>
    readFileSync(path.replace('/bundle', 'assets/labels'), encoding),
  );
});

afterEach(() => {
  jest.restoreAllMocks();
});

test.each(['android', 'ios'])('%s reads every byte of the font', async os => {
  jest.replaceProperty(Platform, 'OS', os);

  const bytes = Buffer.from(await loadLabelFont());

  expect(bytes.equals(expectedBytes)).toBe(true);
});

test('other tasks run while the font is decoded', async () => {
  const task = jest.fn();
  setTimeout(task, 0);

  await loadLabelFont();

  expect(task).toHaveBeenCalled();
});

test('a failed read rejects', async () => {
  readFile.mockRejectedValue(new Error('ENOENT'));

  await expect(loadLabelFont()).rejects.toThrow('ENOENT');
});
