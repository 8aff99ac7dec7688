// A flat map of Korea: east and south from its north-west corner, in units of about 110 m.
const CORNER = { lat: 39, lng: 124 };
const UNITS_PER_LAT = 1000;
const UNITS_PER_LNG = UNITS_PER_LAT * Math.cos((36 * Math.PI) / 180);

/** @param {{lat: number, lng: number}} point */
export const toPlane = ({ lat, lng }) => ({
  x: (lng - CORNER.lng) * UNITS_PER_LNG,
  y: (CORNER.lat - lat) * UNITS_PER_LAT,
});

/** The inverse of `toPlane`. */
export const fromPlane = ({ x, y }) => ({
  lat: CORNER.lat - y / UNITS_PER_LAT,
  lng: CORNER.lng + x / UNITS_PER_LNG,
});
