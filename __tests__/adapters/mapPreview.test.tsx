import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { act, render, screen } from '@testing-library/react-native';
import { createMapPreview } from '../../adapters/mapPreview';

jest.mock('@rnmapbox/maps', () => ({
  Camera: 'Camera',
  CircleLayer: 'CircleLayer',
  MapView: 'MapView',
  ShapeSource: 'ShapeSource',
  StyleURL: {},
  setAccessToken: jest.fn(),
  setTelemetryEnabled: jest.fn(),
}));

async function renderMap(onError = jest.fn()) {
  const MapPreview = createMapPreview('pk.token');
  render(
    <MapPreview
      latitude={23.1}
      longitude={113.3}
      isDark={false}
      onError={onError}
    />,
  );
  await act(async () => {});
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(setAccessToken).mockResolvedValue('pk.token');
});

test.each(['', '  '])('token %j gives no map', token => {
  expect(createMapPreview(token)).toBeNull();
});

test('Mapbox is not called before the map mounts', () => {
  createMapPreview('pk.token');

  expect(setAccessToken).not.toHaveBeenCalled();
});

test('the map waits for the token to be set', async () => {
  jest.mocked(setAccessToken).mockReturnValue(new Promise(() => {}));

  await renderMap();

  expect(screen.toJSON()).toBeNull();
});

test('telemetry is off', async () => {
  await renderMap();

  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('the marker has longitude first', async () => {
  await renderMap();

  expect(
    screen.UNSAFE_getByType('ShapeSource').props.shape.coordinates,
  ).toEqual([113.3, 23.1]);
});

test('a failure to set the token is reported', async () => {
  jest.mocked(setAccessToken).mockRejectedValue(new Error('failed'));
  const onError = jest.fn();

  await renderMap(onError);

  expect(onError).toHaveBeenCalledTimes(1);
});
