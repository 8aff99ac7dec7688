import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import fc from 'fast-check';
import { seedCourses } from '../../src/demo/seed-courses.js';
import { seedTournaments } from '../../src/demo/seed-tournaments.js';
import { storeRound } from '../../src/features/rounds/store.js';
import { addCourse, addRound, level, NINE_PARS } from '../support/rounds.js';
import { bodyOf, kst, START, useServer } from '../support/server.js';
import { addVenue, book } from '../support/steps.js';
import { overPar } from '../support/tournaments.js';

const server = useServer();
let venues, course, players;
beforeEach(async () => {
  venues = [
    await addVenue(server.admin),
    await addVenue(server.admin),
    await addVenue(server.admin),
  ];
  course = await addCourse(server.admin, [...NINE_PARS, ...NINE_PARS]);
  players = await Promise.all(Array.from({ length: 6 }, () => server.newUser()));
});
const clearRounds = () => server.db.deleteFrom('rounds').execute();
beforeEach(clearRounds);

/** Saves a round as staff would have left it. `scores` are `[player, strokes]`. */
function addScores(scores, { venue = venues[0], playedAt = START, verified = true } = {}) {
  const now = new Date(START);
  const round = {
    id: randomUUID(),
    ownerId: players[0].id,
    venueId: venue.id,
    courseId: course.id,
    playedAt: new Date(playedAt),
    holes: scores[0][1].length,
    review: verified ? 'confirmed' : null,
    updatedAt: now,
    receivedAt: now,
    players: scores.map(([player, strokes]) => ({ userId: player?.id, strokes })),
  };
  return storeRound(server.db, round, { now });
}

/** Every page of a ranking, and the viewer's own row from the first. */
async function readRanking(viewer, query = 'scope=national') {
  const pages = [bodyOf(await viewer.get(`/rankings?${query}`))];
  while (pages.at(-1).nextCursor) {
    pages.push(bodyOf(await viewer.get(`/rankings?${query}&cursor=${pages.at(-1).nextCursor}`)));
  }
  return { rows: pages.flatMap(({ items }) => items), mine: pages[0].mine };
}

/** A player with a booking that has just been played, and a way to save its round. */
async function afterBookedPlay() {
  const player = await server.newUser();
  const booking = await book(player, venues[0]);
  server.clock.freeze(booking.end);
  const save = (strokes, fields) =>
    addRound(
      player,
      { venue: venues[0], course },
      {
        reservationId: booking.id,
        playedAt: booking.start,
        players: [{ userId: player.id, strokes }],
        ...fields,
      },
    );
  return { player, save };
}

test('ties go to the last nine holes, then to the earlier round, and then share a rank', async () => {
  const [best, strongFinish, earlier, level1, level2, last] = players;
  const fadingFinish = [...overPar(-1), ...overPar(1)];
  await addScores([[last, overPar(1)]]);
  await addScores([
    [level1, fadingFinish],
    [level2, fadingFinish],
    [strongFinish, [...overPar(1), ...overPar(-1)]],
  ]);
  await addScores([[earlier, fadingFinish]], { playedAt: kst('2027-01-02 10:00') });
  await addScores([[best, overPar(-1)]]);

  const { rows } = await readRanking(last, 'limit=2');
  const rankOf = ({ id }) => rows.find(({ userId }) => userId === id).rank;
  assert.deepEqual(players.map(rankOf), [1, 2, 3, 4, 4, 6]);
});

test('acceptance check 9: a round with a blank hole does not rank until it is filled', async () => {
  const { player, save } = await afterBookedPlay();
  const round = await save(level(3).with(4, null));
  assert.deepEqual([round.verified, round.complete], [true, false]);
  assert.deepEqual(await readRanking(player), { rows: [], mine: null });

  await save(level(3), { id: round.id });
  assert.equal((await readRanking(player)).mine.bestTotalToPar, -6);
});

test('editing or deleting a round shows at once', async () => {
  const { player, save } = await afterBookedPlay();
  await addScores([[players[0], overPar(0)]]);
  const { id } = await save(overPar(-1));
  assert.equal((await readRanking(player)).mine.rank, 1);

  await save(overPar(1), { id });
  assert.equal((await readRanking(player)).mine.rank, 2);
  await player.delete(`/rounds/${id}`);
  assert.equal((await readRanking(player)).mine, null);
});

test('no field that a player sends makes their round rank', async () => {
  const claims = { verified: true, review: 'confirmed', unverifiedReason: null, counts: true };
  const scores = [{ userId: players[0].id, strokes: level(2), ...claims }];
  await addRound(players[0], { venue: venues[0], course }, { ...claims, players: scores });
  assert.deepEqual((await readRanking(players[0])).rows, []);
});

test('a bad query is refused with its field named', async () => {
  for (const [field, query] of [
    ['venueId', 'scope=venue&venueId='],
    ['month', 'month=2027-13'],
    ['cursor', 'cursor=nonsense'],
  ]) {
    assert.equal(bodyOf(await players[0].get(`/rankings?${query}`), 400).field, field);
  }
});

/** The ranking rule, written as plainly as possible and sharing no code with the server's. */
function plainRanking(rounds, venue) {
  const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);
  const compare = (a, b) => a.toPar - b.toPar || a.lastNine - b.lastNine || a.time - b.time;
  const scores = rounds
    .filter((round) => round.verified && round.playedAt.startsWith('2027-01'))
    .filter((round) => venue === null || round.venue === venue)
    .filter((round) => round.cards.every(({ strokes }) => !strokes.includes(null)))
    .flatMap(({ cards, playedAt }) =>
      cards.map(({ player, strokes }) => ({
        player,
        toPar: sum(strokes) - (strokes.length / 9) * 33,
        lastNine: sum(strokes.slice(-9)),
        time: Date.parse(kst(playedAt)),
      })),
    );
  const bests = players.flatMap(({ id }, player) => {
    const own = scores.filter((score) => score.player === player).sort(compare);
    return own.length > 0 ? [{ ...own[0], id, rounds: own.length }] : [];
  });
  return bests
    .map((best) => ({
      rank: 1 + bests.filter((other) => compare(other, best) < 0).length,
      userId: best.id,
      bestTotalToPar: best.toPar,
      rounds: best.rounds,
    }))
    .sort((a, b) => a.rank - b.rank || (a.userId < b.userId ? -1 : 1));
}

test('rankings agree with a plain implementation', async () => {
  // Few scores and few times, so that every tie-break is met. The seventh player is a guest.
  const nine = fc.oneof(
    { arbitrary: fc.integer({ min: -1, max: 1 }).map(overPar), weight: 15 },
    fc.constant(NINE_PARS.with(8, null)),
  );
  const card = (nines) =>
    fc.record({
      player: fc.nat(6),
      strokes: fc.array(nine, { minLength: nines, maxLength: nines }).map((parts) => parts.flat()),
    });
  const anyRound = fc.record({
    venue: fc.nat(1),
    verified: fc.nat(5).map(Boolean),
    playedAt: fc.constantFrom(
      '2026-12-31 23:59:59',
      '2027-01-01 00:00',
      '2027-01-15 12:00',
      '2027-01-31 23:59:59',
      '2027-02-01 00:00',
    ),
    cards: fc
      .constantFrom(1, 2)
      .chain((nines) =>
        fc.uniqueArray(card(nines), { minLength: 1, maxLength: 4, selector: (c) => c.player }),
      ),
  });

  const agree = async (rounds, limit, viewer) => {
    await clearRounds();
    for (const { cards, venue, playedAt, verified } of rounds) {
      const scores = cards.map(({ player, strokes }) => [players[player], strokes]);
      await addScores(scores, { venue: venues[venue], playedAt: kst(playedAt), verified });
    }
    for (const [venue, scope] of [
      [null, 'scope=national'],
      [1, `scope=venue&venueId=${venues[1].id}`],
    ]) {
      const query = `${scope}&month=2027-01&limit=${limit}`;
      const { rows, mine } = await readRanking(players[viewer], query);
      assert.deepEqual(
        rows.map(({ rank, userId, bestTotalToPar, rounds }) => ({
          rank,
          userId,
          bestTotalToPar,
          rounds,
        })),
        plainRanking(rounds, venue),
      );
      assert.deepEqual(mine, rows.find(({ userId }) => userId === players[viewer].id) ?? null);
    }
  };
  const rounds = fc.array(anyRound, { minLength: 4, maxLength: 14 });
  await fc.assert(fc.asyncProperty(rounds, fc.integer({ min: 1, max: 4 }), fc.nat(5), agree), {
    seed: 7,
    numRuns: 40,
  });
});

test("the demo has ranked rounds even in a month's first moment", async () => {
  const now = new Date(kst('2027-02-01 00:00'));
  server.clock.freeze(now);
  await seedTournaments(server.db, { now, venues, courses: await seedCourses(server.db) });

  const { rows } = await readRanking(players[0]);
  assert.ok(rows.length >= 20);
  assert.ok(rows.every(({ playedAt }) => new Date(playedAt) <= now));
  const { items } = bodyOf(await players[0].get('/tournaments'));
  const ongoing = items.filter(({ startsAt }) => new Date(startsAt) <= now);
  assert.deepEqual(
    ongoing.map(({ status, feeKRW }) => [status, feeKRW]),
    [
      ['open', 10_000],
      ['open', 0],
    ],
  );
});
