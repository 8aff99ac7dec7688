import { encodeName, latLng } from './encoding.js';

export const TRAVEL_MODES = ['car', 'transit', 'walk', 'bike'];

/**
 * The one table behind the chooser, the URLs and the native declarations, in the order offered.
 *
 * - `modes`: the travel modes that the app can route in Korea, with its own word for each.
 * - `scheme`: its private URL scheme. An app without one takes https links, which always open.
 * - `store`: its id in each platform's store.
 * - `route`: its URL, given `{mode (the app's word), destination, origin, appId}`.
 */
export const MAP_APPS = {
  kakao: {
    platforms: ['ios', 'android', 'web'],
    modes: { car: 'car', transit: 'publictransit', walk: 'foot', bike: 'bicycle' },
    scheme: 'kakaomap',
    store: { android: 'net.daum.android.map', ios: '304608425' },
    route: ({ mode, destination, origin }) =>
      `kakaomap://route?${origin ? `sp=${latLng(origin)}&` : ''}ep=${latLng(destination)}&by=${mode}`,
  },
  naver: {
    platforms: ['ios', 'android'],
    modes: { car: 'car', transit: 'public', walk: 'walk', bike: 'bicycle' },
    scheme: 'nmap',
    store: { android: 'com.nhn.android.nmap', ios: '311867728' },
    route: ({ mode, destination: { name, lat, lng }, appId }) =>
      `nmap://route/${mode}?dlat=${lat}&dlng=${lng}&dname=${encodeName(name)}` +
      `&appname=${encodeURIComponent(appId)}`,
  },
  tmap: {
    platforms: ['ios', 'android'],
    modes: { car: 'car' },
    scheme: 'tmap',
    store: { android: 'com.skt.tmap.ku', ios: '431589174' },
    // Android reads the goal… keys and iOS the rGo… keys. X is longitude.
    route: ({ destination: { name, lat, lng } }) =>
      `tmap://route?goalname=${encodeName(name)}&goalx=${lng}&goaly=${lat}` +
      `&rGoName=${encodeName(name)}&rGoX=${lng}&rGoY=${lat}`,
  },
  apple: {
    platforms: ['ios'],
    modes: { car: 'd', transit: 'r', walk: 'w' },
    route: ({ mode, destination }) =>
      `https://maps.apple.com/?daddr=${latLng(destination)}&dirflg=${mode}`,
  },
  google: {
    platforms: ['ios', 'android', 'web'],
    modes: { transit: 'transit' },
    route: ({ mode, destination: { lat, lng } }) =>
      `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}&travelmode=${mode}`,
  },
  other: {
    platforms: ['android'],
    modes: { car: 'car', transit: 'transit', walk: 'walk', bike: 'bike' },
    scheme: 'geo',
    // A geo: link has no mode. It has no label either: some apps would search for the label.
    route: ({ destination }) => `geo:${latLng(destination)}?q=${latLng(destination)}`,
  },
};

/** The ids of the apps that can route a travel mode on a platform. */
export const appsFor = ({ mode, platform }) =>
  Object.keys(MAP_APPS).filter(
    (app) => MAP_APPS[app].platforms.includes(platform) && mode in MAP_APPS[app].modes,
  );

/** The URL schemes that a native build must declare to see which apps are installed. */
export const schemesToDeclare = (platform) =>
  Object.values(MAP_APPS)
    .filter(({ scheme, platforms }) => scheme && platforms.includes(platform))
    .map(({ scheme }) => scheme);

const STORE_PAGES = {
  android: 'https://play.google.com/store/apps/details?id=',
  ios: 'https://apps.apple.com/kr/app/id',
};

/** The app's store page, or null where there is nothing to install. */
export function installUrl({ app, platform }) {
  const id = MAP_APPS[app].store?.[platform];
  return id ? STORE_PAGES[platform] + id : null;
}
