import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  CAPITAL_REGION,
  clusterVenues,
  dragged,
  projection,
  PROVINCE_OUTLINES,
  viewportAround,
  viewportOn,
  WHOLE_COUNTRY,
  zoomed,
} from '../src/map/index.js';
import { toPlane } from '../src/map/plane.js';

const PHONE = { width: 390, height: 300 };
const SEOUL = { lat: 37.5665, lng: 126.978 };
const SUWON = { lat: 37.2636, lng: 127.0286 };
const ISLANDS = {
  제주: { lat: 33.25, lng: 126.56 },
  울릉도: { lat: 37.5, lng: 130.86 },
  독도: { lat: 37.24, lng: 131.87 },
};

function isInView(point, viewport) {
  const { x, y } = projection(viewport, PHONE).toScreen(point);
  return x > 0 && x < PHONE.width && y > 0 && y < PHONE.height;
}

describe('viewports', () => {
  it('keep the far islands in a view of the whole country', () => {
    for (const [name, island] of Object.entries(ISLANDS))
      assert.ok(isInView(island, WHOLE_COUNTRY), name);
  });

  it('fit every point given', () => {
    const points = [SEOUL, SUWON, ISLANDS.울릉도];
    assert.ok(points.every((point) => isInView(point, viewportAround(points))));
    assert.ok(!isInView(ISLANDS.제주, viewportAround([SEOUL, SUWON])));
  });

  it('stay centred on the player while reaching a far venue', () => {
    const viewport = viewportOn(SEOUL, [SUWON]);
    assert.deepEqual([viewport.lat, viewport.lng], [SEOUL.lat, SEOUL.lng]);
    assert.ok(isInView(SUWON, viewport));
  });

  it('move with the finger, but not away from Korea', () => {
    const moved = dragged(CAPITAL_REGION, PHONE, { x: 40, y: -25 });
    const { x, y } = projection(moved, PHONE).toScreen(SEOUL);
    assert.deepEqual([Math.round(x), Math.round(y)], [235, 125]);
    assert.equal(dragged(WHOLE_COUNTRY, PHONE, { x: 0, y: 9999 }).lat, 38.9);
  });

  it('zoom between a street and the country', () => {
    assert.equal(zoomed(CAPITAL_REGION, 2).latSpan, 0.35);
    assert.equal(zoomed(CAPITAL_REGION, 1e9).latSpan.toFixed(3), '0.002');
    assert.equal(zoomed(CAPITAL_REGION, 1e-9).latSpan.toFixed(3), '12.000');
  });
});

it('draws every province, and 독도 with 경상북도', () => {
  assert.equal(Object.keys(PROVINCE_OUTLINES).length, 16);
  const starts = [...PROVINCE_OUTLINES.경상북도.matchAll(/M(\d+) (\d+)/g)];
  const dokdo = toPlane(ISLANDS.독도);
  assert.ok(starts.some(([, x, y]) => Math.hypot(x - dokdo.x, y - dokdo.y) < 10));
});

describe('clusterVenues', () => {
  const venues = Array.from({ length: 3000 }, (_, index) => ({
    id: `venue-${index}`,
    lat: 35 + Math.floor(index / 50) * 0.045,
    lng: 126.7 + (index % 50) * 0.05,
  }));
  const clusters = clusterVenues(venues);

  it('shows 3,000 venues as a few pins that count them all', () => {
    const pins = clusters.pinsIn(WHOLE_COUNTRY, PHONE);
    assert.ok(pins.length < 30);
    assert.equal(
      pins.reduce((sum, { count }) => sum + count, 0),
      3000,
    );
  });

  it('comes down to single venues as clusters are opened', () => {
    let [pin] = clusters.pinsIn(WHOLE_COUNTRY, PHONE);
    for (let taps = 0; taps < 6 && pin.count > 1; taps++) {
      [pin] = clusters.pinsIn(clusters.viewportOf(pin), PHONE);
    }
    assert.ok(venues.includes(pin.venue));
  });

  it('separates two venues in one building', () => {
    const neighbours = clusterVenues([
      { id: 'a', ...SEOUL },
      { id: 'b', ...SEOUL },
    ]);
    const [cluster] = neighbours.pinsIn(CAPITAL_REGION, PHONE);
    assert.equal(neighbours.pinsIn(neighbours.viewportOf(cluster), PHONE).length, 2);
  });

  it('has no pins for no venues', () => {
    assert.deepEqual(clusterVenues([]).pinsIn(WHOLE_COUNTRY, PHONE), []);
  });
});
