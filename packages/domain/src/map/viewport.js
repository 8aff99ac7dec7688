import { fromPlane, toPlane } from './plane.js';

/**
 * @typedef {{lat: number, lng: number, latSpan: number, lngSpan: number}} Viewport
 *   A centre, and the degrees that must be in view around it.
 * @typedef {{width: number, height: number}} Size In screen points
 */

// Room for a pin and its name at the edge.
const MARGIN = 1.5;
const NEIGHBOURHOOD_SPAN = 0.08;
const CLOSEST_SPAN = 0.002;
const WIDEST_SPAN = 12;

/** Seoul with Incheon and the cities around them, centred on City Hall. */
export const CAPITAL_REGION = { lat: 37.5665, lng: 126.978, latSpan: 0.7, lngSpan: 0.9 };

/** From 백령도 to 독도, and from the border to 제주. */
export const WHOLE_COUNTRY = { lat: 35.9, lng: 128.25, latSpan: 6, lngSpan: 7.8 };

const clamp = (value, low, high) => Math.min(Math.max(value, low), high);

/**
 * The viewport on a centre that also shows some points.
 * @returns {Viewport}
 */
export function viewportOn({ lat, lng }, points, leastSpan = NEIGHBOURHOOD_SPAN) {
  const span = (reachOf) =>
    points.reduce((widest, point) => Math.max(widest, 2 * MARGIN * reachOf(point)), leastSpan);
  return {
    lat,
    lng,
    latSpan: span((point) => Math.abs(point.lat - lat)),
    lngSpan: span((point) => Math.abs(point.lng - lng)),
  };
}

/**
 * The viewport that fits one or more points.
 * @returns {Viewport}
 */
export function viewportAround(points, leastSpan) {
  const middle = (values) => (Math.min(...values) + Math.max(...values)) / 2;
  const centre = {
    lat: middle(points.map(({ lat }) => lat)),
    lng: middle(points.map(({ lng }) => lng)),
  };
  return viewportOn(centre, points, leastSpan);
}

/** The closest viewport that fits some points, for telling apart pins that have clustered. */
export const closeUpOf = (points) => viewportAround(points, CLOSEST_SPAN);

/** A viewport magnified about its centre, between a street and the whole country. */
export function zoomed(viewport, factor) {
  const { latSpan, lngSpan } = viewport;
  const shrink = clamp(1 / factor, CLOSEST_SPAN / latSpan, WIDEST_SPAN / latSpan);
  return { ...viewport, latSpan: latSpan * shrink, lngSpan: lngSpan * shrink };
}

/**
 * How a viewport lies on a screen: `scale` is screen points to a unit of `toPlane`, and `toScreen`
 * places a point.
 * @param {Viewport} viewport
 * @param {Size} size
 */
export function projection(viewport, { width, height }) {
  const centre = toPlane(viewport);
  const corner = toPlane({
    lat: viewport.lat - viewport.latSpan,
    lng: viewport.lng + viewport.lngSpan,
  });
  const scale = Math.min(width / (corner.x - centre.x), height / (corner.y - centre.y));
  const offset = { x: width / 2 - centre.x * scale, y: height / 2 - centre.y * scale };
  return {
    scale,
    offset,
    toScreen(point) {
      const { x, y } = toPlane(point);
      return { x: x * scale + offset.x, y: y * scale + offset.y };
    },
    fromScreen: ({ x, y }) => fromPlane({ x: (x - offset.x) / scale, y: (y - offset.y) / scale }),
  };
}

/** A viewport dragged by some screen points. Its centre stays over Korea. */
export function dragged(viewport, size, { x, y }) {
  const centre = projection(viewport, size).fromScreen({
    x: size.width / 2 - x,
    y: size.height / 2 - y,
  });
  const within = (value, middle, span) => clamp(value, middle - span / 2, middle + span / 2);
  return {
    ...viewport,
    lat: within(centre.lat, WHOLE_COUNTRY.lat, WHOLE_COUNTRY.latSpan),
    lng: within(centre.lng, WHOLE_COUNTRY.lng, WHOLE_COUNTRY.lngSpan),
  };
}
