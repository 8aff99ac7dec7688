// Plane geometry on rings of [lng, lat], which is exact enough at the size of a district.

/** A closed ring's area, in square degrees, and its centre of mass. */
export function measure(ring) {
  const [x0, y0] = ring[0];
  let [twiceArea, x, y] = [0, 0, 0];
  for (let i = 1; i < ring.length; i++) {
    const [ax, ay] = [ring[i - 1][0] - x0, ring[i - 1][1] - y0];
    const [bx, by] = [ring[i][0] - x0, ring[i][1] - y0];
    const cross = ax * by - bx * ay;
    twiceArea += cross;
    x += (ax + bx) * cross;
    y += (ay + by) * cross;
  }
  return {
    area: Math.abs(twiceArea) / 2,
    lng: x0 + x / (3 * twiceArea),
    lat: y0 + y / (3 * twiceArea),
  };
}

/** The part of a finely drawn ring that lies inside a box. Open sides may be left out. */
export const cropTo = (ring, { west = -180, east = 180, south = -90, north = 90 }) =>
  ring.map(([lng, lat]) => [
    Math.min(Math.max(lng, west), east),
    Math.min(Math.max(lat, south), north),
  ]);

function distanceToLine([x, y], [ax, ay], [bx, by]) {
  const length = Math.hypot(bx - ax, by - ay);
  if (length === 0) return Math.hypot(x - ax, y - ay);
  return Math.abs((bx - ax) * (ay - y) - (ax - x) * (by - ay)) / length;
}

/** Douglas–Peucker. The result leaves out the line's last point, so that results can be joined. */
function simplifyLine(line, tolerance) {
  const offsets = line.map((point) => distanceToLine(point, line[0], line.at(-1)));
  const largest = Math.max(...offsets);
  if (largest <= tolerance) return [line[0]];
  const split = offsets.indexOf(largest);
  return [line.slice(0, split + 1), line.slice(split)].flatMap((half) =>
    simplifyLine(half, tolerance),
  );
}

/**
 * A function that simplifies any of the given rings. It keeps the points where borders meet, so
 * that two neighbours simplify their common border alike and no gap opens between them.
 */
export function borderSimplifier(rings, tolerance) {
  const neighbours = new Map();
  for (const ring of rings) {
    for (let i = 1; i < ring.length; i++) {
      const [a, b] = [String(ring[i - 1]), String(ring[i])];
      neighbours.set(a, (neighbours.get(a) ?? new Set()).add(b));
      neighbours.set(b, (neighbours.get(b) ?? new Set()).add(a));
    }
  }
  const isJunction = (point) => neighbours.get(String(point)).size > 2;

  return (closedRing) => {
    const start = Math.max(0, closedRing.findIndex(isJunction));
    const ring = [...closedRing.slice(start, -1), ...closedRing.slice(0, start + 1)];
    const cuts = [...ring.keys()].filter(
      (i) => i === 0 || i === ring.length - 1 || isJunction(ring[i]),
    );
    return cuts.slice(1).flatMap((end, i) => simplifyLine(ring.slice(cuts[i], end + 1), tolerance));
  };
}
