import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { photoLibrary } from '../../adapters/photoLibrary';
import { downloadFile, files } from './fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));

const IMAGE_URL = 'https://api.example.com/media/12.webp';

function respondWithStatus(statusCode) {
  downloadFile.mockImplementation(({ toFile }) => {
    files.set(toFile, 'body');
    return { promise: Promise.resolve({ statusCode }) };
  });
}

beforeEach(() => {
  files.clear();
  jest.resetAllMocks();
});

test('the saved file has the extension of the image', async () => {
  respondWithStatus(200);

  await photoLibrary.saveImage(IMAGE_URL);

  expect(CameraRoll.saveAsset).toHaveBeenCalledWith(
    expect.stringMatching(/^file:\/\/\/caches\/.+\.webp$/),
    { type: 'photo' },
  );
});

test('the temporary file is deleted after saving', async () => {
  respondWithStatus(200);

  await photoLibrary.saveImage(IMAGE_URL);

  expect(files.size).toBe(0);
});

test('an error page is not saved as an image', async () => {
  respondWithStatus(404);

  await expect(photoLibrary.saveImage(IMAGE_URL)).rejects.toThrow('status 404');
  expect(CameraRoll.saveAsset).not.toHaveBeenCalled();
});

test('a download that wrote no file rejects with its own error', async () => {
  downloadFile.mockImplementation(() => ({
    promise: Promise.reject(new Error('timeout')),
  }));

  await expect(photoLibrary.saveImage(IMAGE_URL)).rejects.toThrow('timeout');
});

test('the temporary file is deleted when access is denied', async () => {
  respondWithStatus(200);
  jest.mocked(CameraRoll.saveAsset).mockRejectedValue(new Error('denied'));

  await expect(photoLibrary.saveImage(IMAGE_URL)).rejects.toThrow('denied');
  expect(files.size).toBe(0);
});
