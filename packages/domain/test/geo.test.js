import assert from 'node:assert/strict';
import { it } from 'node:test';
import { distanceKm, isInKorea, nearestFirst } from '../src/geo.js';

const SEOUL = { lat: 37.5665, lng: 126.978 };
const BUSAN = { lat: 35.1796, lng: 129.0756 };
const DOKDO = { lat: 37.2417, lng: 131.8667 };

it('measures Seoul to Busan as 325 km', () => {
  assert.equal(Math.round(distanceKm(SEOUL, BUSAN)), 325);
  assert.equal(distanceKm(SEOUL, SEOUL), 0);
});

it('counts the far islands as Korea, and not Tokyo or swapped coordinates', () => {
  assert.ok(isInKorea(DOKDO));
  assert.ok(isInKorea({ lat: 33.11, lng: 126.27 }));
  assert.ok(!isInKorea({ lat: 35.68, lng: 139.69 }));
  assert.ok(!isInKorea({ lat: SEOUL.lng, lng: SEOUL.lat }));
});

it('sorts places by distance from an origin', () => {
  const sorted = nearestFirst([DOKDO, SEOUL, BUSAN], BUSAN).map(({ place }) => place);
  assert.deepEqual(sorted, [BUSAN, SEOUL, DOKDO]);
});
