import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isOutage } from '../../src/db/outage.js';

const coded = (code) => Object.assign(new Error('failed'), { code });

test("a restarting database is an outage, and a query's own fault is not", () => {
  const restarting = [
    coded('ECONNREFUSED'),
    coded('57P03'),
    new Error('Connection terminated unexpectedly'),
  ];
  assert.deepEqual(restarting.map(isOutage), [true, true, true]);
  assert.deepEqual([coded('23505'), coded('08P01'), new TypeError('bug')].map(isOutage), [
    false,
    false,
    false,
  ]);
});

test('work that failed in several places is an outage only if each failure is', () => {
  assert.ok(isOutage(new AggregateError([coded('57P01'), coded('ECONNRESET')])));
  assert.ok(!isOutage(new AggregateError([coded('57P01'), coded('23505')])));
});
