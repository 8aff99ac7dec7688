/** @typedef {{lat: number, lng: number}} Point Degrees, WGS 84 */

const EARTH_RADIUS_KM = 6371;

// The area in which the Korean map apps accept a route's ends.
const KOREA = { south: 31.43, north: 44.35, west: 122.37, east: 132 };

const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** @param {Point} point */
export const isInKorea = ({ lat, lng }) =>
  lat >= KOREA.south && lat <= KOREA.north && lng >= KOREA.west && lng <= KOREA.east;

/**
 * The straight-line (great-circle) distance.
 * @param {Point} a
 * @param {Point} b
 */
export function distanceKm(a, b) {
  const haversine =
    Math.sin(toRadians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(toRadians(a.lat)) *
      Math.cos(toRadians(b.lat)) *
      Math.sin(toRadians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/**
 * Each place with its distance from the origin, nearest first.
 * @template {Point} Place
 * @param {Place[]} places
 * @param {Point} origin
 * @returns {{place: Place, km: number}[]}
 */
export const nearestFirst = (places, origin) =>
  places.map((place) => ({ place, km: distanceKm(origin, place) })).sort((a, b) => a.km - b.km);
