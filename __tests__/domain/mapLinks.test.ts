import fc from 'fast-check';
import { buildMapLinks } from '../../domain/mapLinks';

const GUANGZHOU = { name: '兰源', lat: 23.1291, lng: 113.2644 };

function getUrl(destination, platform, app) {
  return new URL(
    buildMapLinks(destination, platform).find(link => link.app === app).url,
  );
}

function measureOffsetMetres(destination, lat, lng) {
  const eastDegrees =
    (lng - destination.lng) * Math.cos((destination.lat * Math.PI) / 180);
  return Math.hypot(lat - destination.lat, eastDegrees) * 111_320;
}

it('gives Amap WGS-84 coordinates and states their datum', () => {
  const { searchParams } = getUrl(GUANGZHOU, 'android', 'amap');
  expect(Object.fromEntries(searchParams)).toMatchObject({
    dlat: '23.129100',
    dlon: '113.264400',
    dev: '1',
  });
});

it('gives Baidu WGS-84 coordinates and states their datum', () => {
  const { searchParams } = getUrl(GUANGZHOU, 'ios', 'baidu');
  expect(Object.fromEntries(searchParams)).toMatchObject({
    location: '23.129100,113.264400',
    coord_type: 'wgs84',
  });
});

it('gives Apple Maps GCJ-02 coordinates, about 600 m away in Guangzhou', () => {
  const [lat, lng] = getUrl(GUANGZHOU, 'ios', 'apple')
    .searchParams.get('ll')
    .split(',');
  expect(measureOffsetMetres(GUANGZHOU, Number(lat), Number(lng))).toBeCloseTo(
    620,
    -2,
  );
});

it('leaves coordinates outside China unchanged', () => {
  const aalsmeer = { name: 'Aalsmeer', lat: 52.26, lng: 4.78 };
  expect(getUrl(aalsmeer, 'android', 'system').pathname).toBe(
    '52.260000,4.780000',
  );
});

it.each([
  ['android', ['amapuri:', 'baidumap:', 'geo:', 'https:']],
  ['ios', ['iosamap:', 'baidumap:', 'https:', 'https:']],
])('uses the schemes of %s', (platform, schemes) => {
  expect(
    buildMapLinks(GUANGZHOU, platform).map(link => new URL(link.url).protocol),
  ).toEqual(schemes);
});

it('keeps any name inside its parameter', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), name => {
      expect(
        getUrl({ ...GUANGZHOU, name }, 'ios', 'amap').searchParams.get('dname'),
      ).toBe(name);
    }),
  );
});
