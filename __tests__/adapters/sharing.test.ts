import Share from 'react-native-share';
import { sharing } from '../../adapters/sharing';
import { files } from './fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const STATEMENT = {
  fileName: '账单 2025-03.csv',
  mimeType: 'text/csv',
  text: '日期,金额',
};

beforeEach(() => {
  files.clear();
  jest.resetAllMocks();
});

test('the shared URL resolves to the written file', async () => {
  await sharing.shareFile(STATEMENT);

  const { url } = jest.mocked(Share.open).mock.calls[0][0];
  expect(files.get(decodeURIComponent(url.replace('file://', '')))).toBe(
    STATEMENT.text,
  );
});

test('cancelling the sheet is not a failure', async () => {
  jest
    .mocked(Share.open)
    .mockImplementation(async ({ failOnCancel = true }) => {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
    });

  await expect(sharing.shareFile(STATEMENT)).resolves.toBeUndefined();
});

test('a failure of the sheet rejects', async () => {
  jest.mocked(Share.open).mockRejectedValue(new Error('no activity'));

  await expect(sharing.shareFile(STATEMENT)).rejects.toThrow('no activity');
});

test('sharing deletes the file of the previous share', async () => {
  await sharing.shareFile(STATEMENT);
  await sharing.shareFile({ ...STATEMENT, fileName: 'next.csv' });

  expect([...files.keys()]).toEqual(['/caches/shared/next.csv']);
});
