import assert from 'node:assert/strict';
import { test } from 'node:test';
import { instant } from '../src/schemas/fields.js';

test('an instant may leave out its seconds, or have lost its plus sign in a query string', () => {
  for (const written of [
    '2027-01-08T14:00:00+09:00',
    '2027-01-08T14:00+09:00',
    '2027-01-08T05:00Z',
    '2027-01-07T21:00-08:00',
    '2027-01-08T14:00:00 09:00',
  ]) {
    assert.equal(instant.parse(written).toISOString(), '2027-01-08T05:00:00.000Z', written);
  }
});

test('an instant needs its offset, and a day that exists', () => {
  for (const written of ['2027-01-08T14:00:00', '2027-01-08 14:00', '2027-02-30T14:00+09:00']) {
    assert.equal(instant.safeParse(written).success, false, written);
  }
});
