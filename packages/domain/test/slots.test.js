import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import fc from 'fast-check';
import { statusAt } from '../src/booking.js';
import { openingState } from '../src/schedule.js';
import {
  availabilityOf,
  bookableDates,
  planDay,
  quoteBooking,
  startOptions,
  summariseDay,
} from '../src/slots.js';
import { WEEKDAYS, koreanClock, koreanDate } from '../src/time.js';
import { everyDay, kst, rate, venueWith } from './support/venues.js';

const HALF_HOUR = 1_800_000;
const NOW = kst('2027-01-06 09:00');
const BAYS = ['a', 'b', 'c'].map((id) => ({ id, status: 'open' }));

const quote = (venue, start, durationMin, now = NOW) =>
  quoteBooking(venue, { start: kst(start), durationMin }, now);

const taken = (bayId, from, to) => ({
  bayId,
  start: kst(`2027-01-08 ${from}`),
  end: kst(`2027-01-08 ${to}`),
});

const friday = (occupied, bays = BAYS) =>
  availabilityOf(planDay(venueWith(), '2027-01-08'), bays, occupied);

const optionAt = (options, time) =>
  options.find(({ start }) => start === kst(`2027-01-08 ${time}`));

// Venues in whole half-hours, which a model can price by counting.
const clockOf = (halfHour) =>
  `${String(Math.floor((halfHour % 48) / 2)).padStart(2, '0')}:${halfHour % 2 ? '30' : '00'}`;
const anyHours = fc.oneof(
  fc.constant(null),
  fc.constant({ open: 12, length: 48 }),
  fc
    .tuple(fc.integer({ min: 12, max: 40 }), fc.integer({ min: 1, max: 20 }))
    .map(([open, length]) => ({ open, length })),
);
const anyVenue = fc.record({
  week: fc.array(anyHours, { minLength: 7, maxLength: 7 }),
  eveningFrom: fc.integer({ min: 1, max: 47 }),
  closedDay: fc.nat(8),
  holidayDay: fc.nat(8),
  holidayRates: fc.boolean(),
});

// Day 0 is Monday 8 March 2027; Los Angeles changes its clocks on day 6.
const DAY_ZERO = kst('2027-03-08 00:00');
const dateOfDay = (day) => `2027-03-${String(8 + day).padStart(2, '0')}`;

const toVenue = ({ week, eveningFrom, closedDay, holidayDay, holidayRates }) => ({
  hours: Object.fromEntries(
    week.flatMap((day, index) =>
      day ? [[WEEKDAYS[index], [clockOf(day.open), clockOf(day.open + day.length)]]] : [],
    ),
  ),
  closures: [{ date: dateOfDay(closedDay) }],
  holidays: { [dateOfDay(holidayDay)]: '휴일' },
  holidayRates,
  rates: [
    rate('weekday', '00:00', clockOf(eveningFrom), 1000),
    rate('weekday', clockOf(eveningFrom), '24:00', 20_000),
    rate('weekend', '00:00', '00:00', 300_000),
  ],
});

function modelPrices({ week, eveningFrom, closedDay, holidayDay, holidayRates }) {
  const prices = [];
  for (let day = 0; day < 10; day += 1) {
    const hours = day === closedDay ? null : week[day % 7];
    const weekend = day % 7 >= 5 || (holidayRates && day === holidayDay);
    for (let step = 0; step < (hours?.length ?? 0); step += 1) {
      const weekdayPrice = (hours.open + step) % 48 < eveningFrom ? 1000 : 20_000;
      prices[day * 48 + hours.open + step] = weekend ? 300_000 : weekdayPrice;
    }
  }
  return prices;
}

for (const [zone, offsetInJanuary] of [
  ['UTC', 0],
  ['Asia/Seoul', -540],
  ['America/Los_Angeles', 480],
]) {
  describe(`slots and prices with the process in ${zone}`, () => {
    before(() => {
      process.env.TZ = zone;
      assert.equal(new Date(NOW).getTimezoneOffset(), offsetInJanuary);
    });

    test('each block is priced at its own rate', () => {
      assert.equal(quote(venueWith(), '2027-01-08 14:00', 90).priceKRW, 18_000);
      assert.deepEqual(quote(venueWith(), '2027-01-08 17:30', 90), {
        blockPrices: [6000, 8000, 8000],
        priceKRW: 22_000,
      });
    });

    test('a slot may end exactly at a 22:00 or 24:00 close, and no later', () => {
      const untilMidnight = venueWith({ hours: everyDay('10:00', '24:00') });
      assert.equal(quote(venueWith(), '2027-01-08 21:00', 60).priceKRW, 16_000);
      assert.equal(quote(venueWith(), '2027-01-08 21:00', 90).problem, 'outside_hours');
      assert.equal(quote(untilMidnight, '2027-01-08 23:00', 60).priceKRW, 16_000);
      assert.equal(quote(untilMidnight, '2027-01-08 23:30', 60).problem, 'outside_hours');
    });

    test('blocks after midnight belong to the day the venue opened', () => {
      const late = venueWith({ hours: everyDay('10:00', '02:00') });
      assert.equal(quote(late, '2027-01-08 23:30', 90).priceKRW, 24_000);
      assert.equal(quote(late, '2027-01-09 01:00', 60).priceKRW, 16_000);
      assert.equal(quote(late, '2027-02-06 01:00', 60).priceKRW, 16_000);
      assert.equal(quote(late, '2027-02-06 10:00', 60).problem, 'too_far');
      assert.equal(bookableDates(late, kst('2027-01-09 00:15'))[0], '2027-01-08');
      assert.equal(bookableDates(late, kst('2027-01-09 01:00'))[0], '2027-01-09');
    });

    test('a booking spans days whose hours touch, each block at its own day’s rate', () => {
      const always = venueWith({ hours: everyDay('00:00', '24:00') });
      assert.deepEqual(quote(always, '2027-01-08 23:30', 90).blockPrices, [8000, 9000, 9000]);
      const closedNext = { ...always, closures: [{ date: '2027-01-09' }] };
      assert.equal(quote(closedNext, '2027-01-08 23:30', 90).problem, 'outside_hours');
    });

    test('at 07:00 on a Korean Saturday, today is Saturday and has weekend rates', () => {
      const now = kst('2027-01-09 07:00');
      const dates = bookableDates(venueWith(), now);
      assert.deepEqual([dates.length, dates[0], dates[30]], [31, '2027-01-09', '2027-02-08']);
      assert.equal(koreanClock(now).format('ddd HH:mm'), 'Sat 07:00');
      assert.equal(quote(venueWith(), `${koreanDate(now)} 14:00`, 60, now).priceKRW, 18_000);
    });

    test('a start must be in the future, on the grid, and priced', () => {
      const start = '2027-01-08 14:00';
      assert.equal(quote(venueWith(), start, 60, kst(start)).problem, 'past');
      assert.equal(quote(venueWith(), '2027-01-08 14:15', 60).problem, 'outside_hours');
      const uncovered = venueWith({ rates: [rate('weekday', '10:00', '14:30', 6000)] });
      assert.equal(quote(uncovered, start, 60).problem, 'outside_hours');
    });

    test('an unpaid hold stands at 9:59 and not at 10:00', () => {
      const hold = { status: 'pending_payment', heldUntil: new Date(NOW + 600_000) };
      assert.equal(statusAt(hold, NOW + 599_999), 'pending_payment');
      assert.equal(statusAt(hold, NOW + 600_000), 'cancelled');
    });

    test('any venue prices any booking as a model that counts half-hours does', () => {
      const seen = { priced: 0, refused: 0 };
      // From 06:00, since Monday's small hours belong to a Sunday that the model does not have.
      const booking = [fc.integer({ min: 12, max: 8 * 48 }), fc.constantFrom(2, 3, 4)];
      const agrees = fc.property(anyVenue, ...booking, (plan, first, length) => {
        const prices = modelPrices(plan);
        const expected = Array.from({ length }, (_, step) => prices[first + step]);
        const start = DAY_ZERO + first * HALF_HOUR;
        const actual = quoteBooking(
          toVenue(plan),
          { start, durationMin: length * 30 },
          DAY_ZERO - 1,
        );
        const sellable = !expected.includes(undefined);
        seen[sellable ? 'priced' : 'refused'] += 1;
        assert.deepEqual(actual.blockPrices, sellable ? expected : undefined);
      });
      fc.assert(agrees, { seed: 20_270_106, numRuns: 1500 });
      assert.ok(seen.priced > 200 && seen.refused > 200, JSON.stringify(seen));
    });

    test('the grid offers a time exactly when the server would price it and a bay is free', () => {
      const anyTaken = fc.array(
        fc.tuple(fc.constantFrom('a', 'b', 'c'), fc.nat(70), fc.integer({ min: 1, max: 12 })),
      );
      const agrees = fc.property(anyVenue, fc.nat(7), anyTaken, (plan, day, spans) => {
        const venue = toVenue(plan);
        const occupied = spans.map(([bayId, first, length]) => {
          const start = DAY_ZERO + (day * 48 + first) * HALF_HOUR;
          return { bayId, start, end: start + length * HALF_HOUR };
        });
        const availability = availabilityOf(planDay(venue, dateOfDay(day)), BAYS, occupied);
        let longest = 0;
        for (const durationMin of [60, 90, 120]) {
          for (const option of startOptions(availability, { durationMin, now: DAY_ZERO })) {
            const { start } = option;
            const { priceKRW = null } = quoteBooking(venue, { start, durationMin }, DAY_ZERO);
            const clashes = (id) => (span) =>
              span.bayId === id && span.start < start + durationMin * 60_000 && start < span.end;
            const free = BAYS.map(({ id }) => id).filter((id) => !occupied.some(clashes(id)));
            assert.equal(option.priceKRW, priceKRW);
            assert.deepEqual(option.freeBayIds, priceKRW ? free : []);
            if (option.state === 'free') longest = durationMin;
          }
        }
        assert.equal(summariseDay(availability, DAY_ZERO).longestFreeMin, longest);
      });
      fc.assert(agrees, { seed: 20_270_106, numRuns: 60 });
    });
  });
}

test('a start is free, taken or too short, for one bay or any', () => {
  const availability = friday([taken('a', '14:00', '15:00')]);
  const inA = startOptions(availability, { durationMin: 60, now: NOW, bayId: 'a' });
  assert.deepEqual(
    ['13:00', '13:30', '14:30', '15:00', '21:30'].map((time) => optionAt(inA, time).state),
    ['free', 'too_short', 'taken', 'free', 'too_short'],
  );
  const inAny = startOptions(availability, { durationMin: 60, now: NOW });
  assert.deepEqual(optionAt(inAny, '14:30').freeBayIds, ['b', 'c']);
});

test('the booking being changed does not block its own move, unless its bay has closed', () => {
  const movable = [{ bayId: 'a', start: kst('2027-01-08 14:00'), durationMin: 90 }];
  const choice = { durationMin: 90, now: NOW, bayId: 'a', movable };
  const occupied = [taken('a', '14:00', '15:30')];
  assert.equal(optionAt(startOptions(friday(occupied), choice), '14:30').state, 'free');
  const closed = friday(occupied, [{ id: 'a', status: 'maintenance' }]);
  assert.equal(optionAt(startOptions(closed, choice), '14:00').state, 'taken');
});

test('a day is free, nearly full, full or closed', () => {
  const allBays = (from, to) => BAYS.map(({ id }) => taken(id, from, to));
  const statusOf = (occupied, now = NOW) => summariseDay(friday(occupied), now).status;
  assert.equal(statusOf([]), 'free');
  assert.equal(statusOf(allBays('10:00', '20:00')), 'nearly_full');
  assert.equal(statusOf(allBays('10:00', '21:30')), 'full');
  assert.equal(statusOf([], kst('2027-01-08 21:00')), 'closed');
});

test('a venue says when it next closes or opens', () => {
  const venue = venueWith({ hours: { fri: ['10:00', '02:00'] } });
  assert.deepEqual(openingState(venue, kst('2027-01-09 01:59')), {
    open: true,
    date: '2027-01-08',
    closesAt: kst('2027-01-09 02:00'),
  });
  assert.deepEqual(openingState(venue, kst('2027-01-09 02:00')), {
    open: false,
    opensAt: kst('2027-01-15 10:00'),
  });
});
