import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import {
  compareRound,
  formatToPar,
  isComplete,
  parsFor,
  scoreOf,
  stepStrokes,
  strokesFor,
  whyUnverified,
} from '../src/scoring.js';

const FRONT = [4, 3, 4, 3, 5, 3, 4, 3, 4];
const BACK = [3, 4, 5, 3, 4, 4, 3, 4, 3];

const level = (strokes, holes = 9) => Array(holes).fill(strokes);
const kst = (time) => `2027-01-${time.replace(' ', 'T')}+09:00`;

describe('a scorecard', () => {
  test('is the front nine of a long course, or two loops of a short one', () => {
    assert.deepEqual(parsFor({ pars: [...FRONT, ...BACK] }, 9), FRONT);
    assert.deepEqual(parsFor({ pars: BACK }, 18), [...BACK, ...BACK]);
  });

  test('keeps its strokes when its length changes', () => {
    assert.deepEqual(strokesFor(18, FRONT), [...FRONT, ...level(null)]);
    assert.deepEqual(strokesFor(9, [...FRONT, ...BACK]), FRONT);
  });

  test('is to par over the holes played, and its last nine are the back nine', () => {
    const strokes = [...level(4), ...level(5)].with(0, null);
    assert.deepEqual(scoreOf(strokes, [...FRONT, ...BACK]), {
      total: 77,
      toPar: 15,
      lastNine: 45,
    });
    assert.equal(scoreOf(level(4), FRONT).lastNine, 36);
  });

  test("is incomplete with a blank in anyone's line", () => {
    const players = [{ strokes: level(4) }, { strokes: level(4).with(8, null) }];
    assert.equal(isComplete({ players }), false);
    assert.equal(isComplete({ players: players.slice(0, 1) }), true);
  });

  test('writes strokes to par with a sign, and never as minus zero', () => {
    assert.deepEqual([3, 0, -2, 1.25, -0.04].map(formatToPar), ['+3', '0', '−2', '+1.3', '0']);
  });
});

describe('a stepper', () => {
  test('gives par on the first tap, up or down', () => {
    assert.deepEqual([stepStrokes(null, 1, 4), stepStrokes(null, -1, 4)], [4, 4]);
    assert.deepEqual([stepStrokes(4, 1, 4), stepStrokes(4, -1, 4)], [5, 3]);
  });

  test('stays within 1 to 15 after any taps', () => {
    const runs = fc.array(fc.tuple(fc.constantFrom(1, -1), fc.integer({ min: 1, max: 20 })), {
      minLength: 1,
    });
    fc.assert(
      fc.property(runs, (taps) => {
        const strokes = taps
          .flatMap(([step, times]) => level(step, times))
          .reduce((before, step) => stepStrokes(before, step, 4), null);
        return strokes >= 1 && strokes <= 15;
      }),
      { seed: 1 },
    );
  });
});

describe('the comparison', () => {
  const round = (day, strokes, fields) => ({
    id: `round-${day}`,
    courseId: 'course',
    holes: strokes.length,
    playedAt: kst(`${day} 14:00`),
    players: [
      { userId: 'other', strokes: level(9, strokes.length) },
      { userId: 'me', strokes },
    ],
    ...fields,
  });
  const today = round(20, level(4));

  test('averages each hole of the five latest earlier rounds', () => {
    const earlier = [15, 3, 4, 5, 6, 7].map((first, day) =>
      round(10 + day, level(4).with(0, first)),
    );
    assert.deepEqual(compareRound(today, earlier, 'me'), {
      rounds: 5,
      holeAverages: level(4).with(0, 5),
      averageTotal: 37,
      change: -1,
    });
  });

  test('leaves out itself, later and incomplete rounds, and other courses and lengths', () => {
    const others = [
      today,
      round(21, level(4)),
      round(11, level(4).with(2, null)),
      round(12, level(4), { courseId: 'another' }),
      round(13, level(4, 18)),
    ];
    assert.equal(compareRound(today, others, 'me'), null);
    assert.equal(compareRound(today, [...others, round(14, level(5))], 'me').rounds, 1);
  });

  test('gives no change for a round with a blank', () => {
    const unfinished = round(20, level(4).with(8, null));
    assert.equal(compareRound(unfinished, [round(14, level(5))], 'me').change, null);
  });
});

describe('verification', () => {
  const booking = {
    status: 'completed',
    venueId: 'venue',
    start: kst('08 23:00'),
    durationMin: 120,
    players: 2,
  };
  const why = (fields, bookingFields) =>
    whyUnverified(
      {
        review: null,
        venueId: 'venue',
        playedAt: booking.start,
        receivedAt: kst('09 09:00'),
        playerCount: 2,
        ...fields,
      },
      { ...booking, ...bookingFields },
      kst('12 09:00'),
    );

  test("takes the booking's day from its start, and past midnight until its end", () => {
    const times = ['08 22:59', '08 23:00', '09 01:00', '09 01:01'];
    assert.deepEqual(
      times.map((time) => why({ playedAt: kst(time) })),
      ['outside_booking', null, null, 'outside_booking'],
    );
    assert.equal(why({ playedAt: kst('08 23:59') }, { start: kst('08 10:00') }), null);
  });

  test('needs a booking that was paid and attended', () => {
    assert.deepEqual(
      ['pending_payment', 'cancelled', 'no_show', 'confirmed'].map((status) => why({}, { status })),
      ['booking_not_paid', 'booking_not_paid', 'no_show', null],
    );
  });

  test("puts staff's word before the booking's", () => {
    assert.equal(why({ review: 'confirmed' }, { status: 'no_show' }), null);
    assert.equal(why({ review: 'rejected' }), 'rejected');
  });
});
