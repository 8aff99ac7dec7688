import { isInKorea } from '../geo.js';
import { MINUTE_MS } from '../time.js';
import { appsFor, MAP_APPS, TRAVEL_MODES } from './apps.js';
import { latLng, pathSegment } from './encoding.js';

const PLATFORMS = ['ios', 'android', 'web'];
const WEB_MODES = { car: 'car', transit: 'traffic', walk: 'walk', bike: 'bicycle' };
const ORIGIN_NAME = '내 위치';
const MAX_ORIGIN_AGE_MS = 2 * MINUTE_MS;

function requireOneOf(field, value, allowed) {
  if (!allowed.includes(value)) {
    throw new RangeError(`${field} must be one of ${allowed.join(', ')}, not ${value}`);
  }
}

const isPoint = (point) => Number.isFinite(point?.lat) && Number.isFinite(point?.lng);

/** Kakao's pages are the only ones that route in Korea with no key and no app. */
function browserRoute({ mode, destination, origin }) {
  if (origin) {
    const from = pathSegment({ ...origin, name: ORIGIN_NAME });
    return `https://map.kakao.com/link/by/${WEB_MODES[mode]}/${from}/${pathSegment(destination)}`;
  }
  // link/by would read a lone point as the origin, and link/to always drives.
  if (mode === 'car') return `https://map.kakao.com/link/to/${pathSegment(destination)}`;
  const by = MAP_APPS.kakao.modes[mode];
  return `https://m.map.kakao.com/scheme/route?ep=${latLng(destination)}&by=${by}`;
}

/**
 * The URLs to try, in order. The last is always a browser link in the same travel mode, and it
 * is the only one when the app cannot route that mode on that platform.
 * @param {object} request
 * @param {'kakao'|'naver'|'tmap'|'apple'|'google'|'other'} request.app
 * @param {'car'|'transit'|'walk'|'bike'} request.mode
 * @param {'ios'|'android'|'web'} request.platform
 * @param {{name: string, lat: number, lng: number}} request.destination
 * @param {{lat: number, lng: number}} [request.origin] Left out when outside Korea
 * @param {string} request.appId Our bundle id or package, which Naver requires
 * @returns {string[]}
 */
export function directionsUrls({ app, mode, platform, destination, origin, appId }) {
  requireOneOf('app', app, Object.keys(MAP_APPS));
  requireOneOf('mode', mode, TRAVEL_MODES);
  requireOneOf('platform', platform, PLATFORMS);
  if (!isPoint(destination)) throw new RangeError('destination needs a numeric lat and lng');

  const trip = { destination, origin: isPoint(origin) && isInKorea(origin) ? origin : null };
  const inBrowser = browserRoute({ ...trip, mode });
  const { modes, scheme, route } = MAP_APPS[app];
  if (!appsFor({ mode, platform }).includes(app) || (scheme && platform === 'web')) {
    return [inBrowser];
  }
  return [route({ ...trip, mode: modes[mode], appId }), inBrowser];
}

/**
 * A browser link to a place, for someone who has neither our app nor a map app.
 * @param {{name: string, lat: number, lng: number}} place
 */
export const placeUrl = (place) => `https://map.kakao.com/link/map/${pathSegment(place)}`;

/**
 * A position as a route's origin, or undefined when the map app would do better by itself.
 * @param {{lat: number, lng: number, at: number, approximate: boolean}|null} position
 * @param {number} now Epoch milliseconds, on the clock that stamped `at`
 */
export function routeOrigin(position, now) {
  if (!position || position.approximate || now - position.at > MAX_ORIGIN_AGE_MS) return undefined;
  return { lat: position.lat, lng: position.lng };
}
