import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from 'kysely';
import { simulate } from '../../simulation/run.js';

test('a short simulation keeps every invariant, and meets the hard cases', async () => {
  const counts = await simulate({ seed: 1, steps: 1000 });
  for (const event of [
    'crashes',
    'replays',
    'dearer changes',
    'half refunds',
    'entry fees refunded',
    'money returned: duplicate',
    'money returned: hold_expired',
    'refused: slot_taken',
  ]) {
    assert.ok(counts[event] > 0, `never happened: ${event}`);
  }
});

// Each removes one guard. A simulation that stayed green would prove nothing.
const SABOTAGE = {
  'a gateway that pays a retried refund twice': {
    breaks: /refunded more than was ordered|ledger differs/,
    sabotage({ gateway }) {
      const { refund } = gateway;
      gateway.refund = (order) => refund({ ...order, refundKey: randomUUID() });
    },
  },
  'no overlap constraint': {
    breaks: /a block has two owners/,
    sabotage: ({ db }) =>
      sql`alter table occupancy drop constraint one_owner_per_block`.execute(db),
  },
  'request keys that are not kept': {
    breaks: /replay/,
    sabotage: ({ db }) =>
      sql`
        create function forget() returns trigger language plpgsql
          as 'begin new.key := gen_random_uuid(); return new; end';
        create trigger forget before insert on idempotency_keys for each row execute function forget()
      `.execute(db),
  },
  'a gateway that hides a charge when asked to void': {
    breaks: /ledger differs/,
    sabotage({ gateway }) {
      gateway.void = gateway.lookUp = async () => ({ state: 'failed', reason: 'voided' });
    },
  },
};

for (const [name, { sabotage, breaks }] of Object.entries(SABOTAGE)) {
  test(`the simulation goes red with ${name}`, () =>
    assert.rejects(simulate({ seed: 1, steps: 3000, sabotage }), breaks));
}
