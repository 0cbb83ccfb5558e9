import gcoord from 'gcoord';

/** A named point with WGS-84 coordinates. */
export interface Destination {
  name: string;
  lat: number;
  lng: number;
}

export type MapApp = 'amap' | 'baidu' | 'apple' | 'system' | 'browser';

export interface MapLink {
  app: MapApp;
  url: string;
}

const SOURCE_APPLICATION = 'com.lanyuan.app';

/**
 * Builds one link per map app of `platform`, in the order to offer them.
 *
 * The Amap and Baidu app links state that their coordinates are WGS-84. The other links are read
 * as GCJ-02 in mainland China, so their coordinates are converted.
 */
export function buildMapLinks(
  destination: Destination,
  platform: 'android' | 'ios',
): MapLink[] {
  const name = encodeName(destination.name);
  const wgs84 = formatCoordinates(destination.lng, destination.lat);
  const [lng, lat] = gcoord.transform(
    [destination.lng, destination.lat],
    gcoord.WGS84,
    gcoord.GCJ02,
  );
  const gcj02 = formatCoordinates(lng, lat);

  const amapRoute =
    platform === 'ios' ? 'iosamap://path' : 'amapuri://route/plan/';
  const platformLink: MapLink =
    platform === 'ios'
      ? {
          app: 'apple',
          url: `https://maps.apple.com/?ll=${gcj02.lat},${gcj02.lng}&q=${name}`,
        }
      : {
          app: 'system',
          url: `geo:${gcj02.lat},${gcj02.lng}?q=${gcj02.lat},${gcj02.lng}(${name})`,
        };

  return [
    {
      app: 'amap',
      url: `${amapRoute}?sourceApplication=${SOURCE_APPLICATION}&dlat=${wgs84.lat}&dlon=${wgs84.lng}&dname=${name}&dev=1&t=0`,
    },
    {
      app: 'baidu',
      url: `baidumap://map/marker?location=${wgs84.lat},${wgs84.lng}&title=${name}&content=${name}&coord_type=wgs84&src=${SOURCE_APPLICATION}`,
    },
    platformLink,
    {
      app: 'browser',
      url: `https://uri.amap.com/marker?position=${gcj02.lng},${gcj02.lat}&name=${name}&coordinate=gaode&src=${SOURCE_APPLICATION}`,
    },
  ];
}

function formatCoordinates(
  lng: number,
  lat: number,
): { lng: string; lat: string } {
  return { lng: lng.toFixed(6), lat: lat.toFixed(6) };
}

/** Also encodes parentheses, which delimit the label of a `geo:` link. */
function encodeName(name: string): string {
  return encodeURIComponent(name).replace(/\(/g, '%28').replace(/\)/g, '%29');
}
