import Supercluster from 'supercluster';
import { closeUpOf, projection } from './viewport.js';

const WORLD_POINTS_AT_ZOOM_0 = 256;
const CLUSTER_RADIUS_POINTS = 48;
const LAST_CLUSTERED_ZOOM = 16;

/**
 * @typedef {object} Pin One venue, or a cluster of `count` venues
 * @property {string} id
 * @property {number} lat
 * @property {number} lng
 * @property {number} count
 * @property {object} [venue] When `count` is 1
 */

/**
 * Prepares a venue list for a map on which no two pins crowd each other.
 * @param {{id: string, lat: number, lng: number}[]} venues
 */
export function clusterVenues(venues) {
  const index = new Supercluster({
    extent: WORLD_POINTS_AT_ZOOM_0,
    radius: CLUSTER_RADIUS_POINTS,
    maxZoom: LAST_CLUSTERED_ZOOM,
  }).load(
    venues.map((venue) => ({
      geometry: { type: 'Point', coordinates: [venue.lng, venue.lat] },
      properties: { venue },
    })),
  );

  function toPin({ geometry, properties: { venue, cluster_id: clusterId, point_count: count } }) {
    if (venue) return { id: venue.id, lat: venue.lat, lng: venue.lng, count: 1, venue };
    const [lng, lat] = geometry.coordinates;
    return { id: `cluster-${clusterId}`, lat, lng, count, clusterId };
  }

  return {
    /** @returns {Pin[]} The pins in view on a map of that size. */
    pinsIn(viewport, size) {
      const { fromScreen } = projection(viewport, size);
      const northWest = fromScreen({ x: 0, y: 0 });
      const southEast = fromScreen({ x: size.width, y: size.height });
      const worldPoints = (size.width * 360) / (southEast.lng - northWest.lng);
      const zoom = Math.round(Math.log2(worldPoints / WORLD_POINTS_AT_ZOOM_0));
      const box = [northWest.lng, southEast.lat, southEast.lng, northWest.lat];
      return index.getClusters(box, zoom).map(toPin);
    },

    /** The viewport in which a cluster comes apart. */
    viewportOf: ({ clusterId }) =>
      closeUpOf(index.getLeaves(clusterId, Infinity).map(({ properties }) => properties.venue)),
  };
}
