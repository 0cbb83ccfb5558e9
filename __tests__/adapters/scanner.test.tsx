import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
} from '@testing-library/react-native';
import { Scanner } from '../../adapters/scanner/Scanner';
import { useCodeOutput as useAndroidOutput } from '../../adapters/scanner/useCodeOutput.android';
import { useCodeOutput as useIosOutput } from '../../adapters/scanner/useCodeOutput.ios';

const mockSetTorchMode = jest.fn();

jest.mock('react-native-vision-camera', () => {
  const { createElement, useImperativeHandle } = require('react');
  return {
    Camera: function Camera({ ref, ...props }) {
      useImperativeHandle(ref, () => ({
        controller: { setTorchMode: mockSetTorchMode },
      }));
      return createElement('Camera', props);
    },
    isScannedCode: object => 'value' in object,
    useObjectOutput: options => options,
  };
});
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: options => options,
}));

function renderScanner() {
  const onError = jest.fn();
  render(<Scanner isActive isTorchOn onScan={jest.fn()} onError={onError} />);
  return onError;
}

beforeEach(() => mockSetTorchMode.mockReset().mockResolvedValue(undefined));

afterEach(() => jest.restoreAllMocks());

test('the torch is set only once the camera runs', () => {
  renderScanner();
  expect(mockSetTorchMode).not.toHaveBeenCalled();

  fireEvent(screen.root, 'started');

  expect(mockSetTorchMode.mock.calls).toEqual([['on']]);
});

test('a missing torch is not a camera failure', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  mockSetTorchMode.mockRejectedValue(new Error('No flash unit'));
  const onError = renderScanner();

  await act(async () => fireEvent(screen.root, 'started'));

  expect(warn).toHaveBeenCalled();
  expect(onError).not.toHaveBeenCalled();
});

test('a camera failure is reported', () => {
  const onError = renderScanner();
  const error = new Error('No CameraDevice exists');

  fireEvent(screen.root, 'error', error);

  expect(onError).toHaveBeenCalledWith(error);
});

describe.each([
  ['Android', useAndroidOutput, 'onBarcodeScanned', 'rawValue'],
  ['iOS', useIosOutput, 'onObjectsScanned', 'value'],
])('the %s output', (_platform, useOutput, callbackName, textField) => {
  function scanFrame(texts) {
    const onScan = jest.fn();
    const { result } = renderHook(() =>
      useOutput({ onScan, onError: jest.fn() }),
    );
    result.current[callbackName](texts.map(text => ({ [textField]: text })));
    return onScan.mock.calls;
  }

  test('reports the first readable code of a frame', () => {
    expect(scanFrame([undefined, 'LY27K8M4X2P9', 'OTHER'])).toEqual([
      ['LY27K8M4X2P9'],
    ]);
  });

  test('reports nothing for a frame without a code', () => {
    expect(scanFrame([])).toEqual([]);
  });
});
