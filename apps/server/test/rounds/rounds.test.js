import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';
import { anonymiseRounds, saveStaffRound } from '../../src/features/rounds/store.js';
import { reviewRound } from '../../src/features/rounds/verification.js';
import { addCourse, addRound, level, NINE_PARS, putRound } from '../support/rounds.js';
import { assertRefused, bodyOf, kst, START, useServer } from '../support/server.js';
import { addVenue, book, hold } from '../support/steps.js';

const server = useServer();
let place;
let player;

beforeEach(async () => {
  place = { venue: await addVenue(server.admin), course: await addCourse(server.admin) };
  player = await server.newUser();
});

const alone = (strokes) => ({ players: [{ userId: player.id, strokes }] });
const at = (time) => kst(`2027-01-06 ${time}`);
const reread = async ({ id }) => bodyOf(await player.get(`/rounds/${id}`));
const idsOf = async (user, url = '/rounds') =>
  bodyOf(await user.get(url)).items.map(({ id }) => id);
const inTransaction = (work) => server.db.transaction().execute(work);
const review = ({ id }, decision) =>
  inTransaction((trx) => reviewRound(trx, id, { review: decision, staffId: server.admin.id }));

describe('courses', () => {
  const body = { name: '새 코스', holes: 9, pars: level(3) };

  test('anyone reads them and only admins write them', async () => {
    const staff = await server.newUser({ role: 'staff' });
    const url = `/staff/courses/${place.course.id}`;
    assertRefused(await staff.post('/staff/courses', body), 403, 'forbidden');
    assertRefused(await staff.put(url, body), 403, 'forbidden');
    const edited = bodyOf(await server.admin.put(url, body));
    const { items } = bodyOf(await server.stranger.get('/courses'));
    assert.deepEqual(edited, { ...body, id: place.course.id, hasRounds: false });
    assert.deepEqual(
      items.find(({ id }) => id === edited.id),
      edited,
    );
  });

  test('need a par for each hole', async () => {
    const response = await server.admin.post('/staff/courses', { ...body, holes: 18 });
    assert.equal(bodyOf(response, 400).field, 'pars');
  });

  test('keep their pars once played, but may be renamed', async () => {
    const round = await addRound(player, place);
    const url = `/staff/courses/${place.course.id}`;
    assertRefused(await server.admin.put(url, body), 409, 'course_in_use');
    bodyOf(await server.admin.put(url, { ...body, pars: NINE_PARS }));
    const { courseName, pars } = await reread(round);
    assert.deepEqual([courseName, pars], ['새 코스', NINE_PARS]);
  });
});

describe('saving', () => {
  test('totals two loops of a short course', async () => {
    const round = await addRound(player, place, { holes: 18, ...alone(level(4, 18)) });
    const [{ total, toPar, nickname }] = round.players;
    assert.deepEqual([total, toPar, nickname, round.complete], [72, 6, player.nickname, true]);
    assert.deepEqual(round.pars, [...NINE_PARS, ...NINE_PARS]);
  });

  test('acceptance check 9: a blank hole is kept blank and the round is incomplete', async () => {
    const strokes = level(4).with(4, null);
    const round = await addRound(player, place, alone(strokes));
    assert.deepEqual([round.complete, round.players[0].strokes], [false, strokes]);
    assert.equal(bodyOf(await player.get('/rounds/average')).rounds, 0);
  });

  test('names the field that is wrong', async () => {
    const me = { userId: player.id, strokes: level(4) };
    const guest = { guestName: '손님', strokes: level(4) };
    const cases = [
      ['players.0.strokes.0', alone(level(4).with(0, 16))],
      ['players.0.strokes.0', alone(level(4).with(0, 0))],
      ['players.0.strokes', alone(level(4, 8))],
      ['players.1.userId', { players: [me, me] }],
      ['players.1', { players: [me, { strokes: level(4) }] }],
      ['players.1.guestName', { players: [me, { ...guest, guestName: ' ' }] }],
      ['players', { players: [me, guest, guest, guest, guest] }],
      ['players', { players: [guest] }],
      ['holes', { holes: 12 }],
    ];
    for (const [field, fields] of cases) {
      assert.equal(bodyOf(await putRound(player, place, fields), 400).field, field);
    }
  });

  test('names the record that does not exist', async () => {
    const id = randomUUID();
    const others = await hold(await server.newUser(), place.venue);
    const cases = [
      ['unknown_venue', { venueId: id }],
      ['unknown_course', { courseId: id }],
      ['unknown_booking', { reservationId: id }],
      ['unknown_booking', { reservationId: others.id }],
      [
        'unknown_player',
        { players: [player.id, id].map((userId) => ({ userId, strokes: level(4) })) },
      ],
    ];
    for (const [code, fields] of cases)
      assertRefused(await putRound(player, place, fields), 422, code);
    assert.deepEqual(await idsOf(player), []);
  });
});

describe('edits from two devices', () => {
  test('the later one wins, in whichever order they arrive', async () => {
    const { id } = await addRound(player, place, { updatedAt: at('08:00') });
    await addRound(player, place, { id, updatedAt: at('08:30'), ...alone(level(3)) });
    const winner = await addRound(player, place, {
      id,
      updatedAt: at('08:15'),
      ...alone(level(5)),
    });
    assert.deepEqual([winner.updatedAt, winner.players[0].total], [at('08:30'), 27]);
  });

  test('a clock that runs ahead cannot shut out later edits', async () => {
    const { id, updatedAt } = await addRound(player, place, { updatedAt: kst('2030-01-01 00:00') });
    server.clock.freeze(at('09:05'));
    const edited = await addRound(player, place, {
      id,
      updatedAt: at('09:01'),
      ...alone(level(3)),
    });
    assert.deepEqual([updatedAt, edited.players[0].total], [START, 27]);
  });

  test('a deletion is an edit with its own time', async () => {
    const { id } = await addRound(player, place, { updatedAt: at('08:00') });
    const deleteAt = (time) => player.delete(`/rounds/${id}?updatedAt=${at(time)}`);
    assert.equal(bodyOf(await deleteAt('07:00')).id, id);
    bodyOf(await deleteAt('08:30'), 204);
    bodyOf(await deleteAt('08:10'), 204);
    assertRefused(
      await putRound(player, place, { id, updatedAt: at('08:20') }),
      409,
      'round_deleted',
    );
    assertRefused(await player.get(`/rounds/${id}`), 404, 'not_found');
    await addRound(player, place, { id, updatedAt: at('08:40') });
    assert.deepEqual(await idsOf(player), [id]);
  });

  test('a deletion that overtakes the first upload still wins', async () => {
    const id = randomUUID();
    bodyOf(await player.delete(`/rounds/${id}`), 204);
    assertRefused(await putRound(player, place, { id }), 409, 'round_deleted');
  });
});

describe('companions', () => {
  let companion;
  let players;
  let round;

  beforeEach(async () => {
    companion = await server.newUser();
    players = [
      { userId: player.id, strokes: level(4) },
      { userId: companion.id, strokes: level(5) },
      { guestName: '김손님', strokes: level(6) },
    ];
    round = await addRound(player, place, { players });
  });

  test('are found by their whole nickname, however it is typed', async () => {
    const { id } = await server.newUser({ nickname: '버디Kim' });
    const find = (typed) => player.get(`/players?nickname=${encodeURIComponent(typed)}`);
    assert.deepEqual(bodyOf(await find(' 버디KIM '.normalize('NFD'))), { id, nickname: '버디Kim' });
    assertRefused(await find('버디'), 404, 'not_found');
  });

  test('see the round read-only, and nobody else sees it', async () => {
    const outsider = await server.newUser();
    const url = `/rounds/${round.id}`;
    assert.deepEqual(await idsOf(companion), [round.id]);
    assert.deepEqual(bodyOf(await companion.get(url)), round);
    assertRefused(await outsider.get(url), 404, 'not_found');
    for (const [user, ...refusal] of [
      [companion, 403, 'forbidden'],
      [outsider, 404, 'not_found'],
    ]) {
      assertRefused(await putRound(user, place, { id: round.id }), ...refusal);
      assertRefused(await user.delete(url), ...refusal);
    }
  });

  test('can leave, and the next upload does not bring them back', async () => {
    const url = `/rounds/${round.id}/players/me`;
    assertRefused(await player.delete(url), 409, 'own_round');
    bodyOf(await companion.delete(url), 204);
    const { nickname, total } = (await addRound(player, place, { id: round.id, players }))
      .players[1];
    assert.deepEqual([nickname, total], [null, 45]);
    assert.deepEqual(await idsOf(companion), []);
  });

  test("keep the scores of a deleted owner's round, without the guests' names", async () => {
    await inTransaction((trx) => anonymiseRounds(trx, player.id));
    const { guestName, total } = bodyOf(await companion.get(`/rounds/${round.id}`)).players[2];
    assert.deepEqual([guestName, total], [null, 54]);
  });
});

describe('verification', () => {
  let booking;
  const played = (fields) => ({
    reservationId: booking.id,
    playedAt: kst('2027-01-08 14:10'),
    updatedAt: server.clock.now(),
    ...fields,
  });
  const reasonFor = async (fields) =>
    (await addRound(player, place, played(fields))).unverifiedReason;
  const countsOf = async ({ id }) =>
    (
      await server.db
        .selectFrom('roundPlayers')
        .select('counts')
        .where('roundId', '=', id)
        .execute()
    ).map(({ counts }) => counts);

  beforeEach(async () => {
    booking = await book(player, place.venue);
    server.clock.freeze(kst('2027-01-08 15:00'));
  });

  test("follows the owner's paid booking, and only a complete round counts", async () => {
    const round = await addRound(player, place, played());
    assert.deepEqual([round.verified, await countsOf(round)], [true, [true]]);
    await addRound(player, place, played({ id: round.id, ...alone(level(4).with(0, null)) }));
    assert.deepEqual(await countsOf(round), [false]);
  });

  test('cannot be claimed by any field', async () => {
    const claims = { verified: true, review: 'confirmed', unverifiedReason: null };
    assert.equal(await reasonFor({ reservationId: null, ...claims }), 'no_booking');
  });

  test('says why a linked round is not verified', async () => {
    const guest = { guestName: '손님', strokes: level(4) };
    const crowd = [...alone(level(4)).players, guest, guest];
    assert.equal(await reasonFor({ players: crowd }), 'too_many_players');
    assert.equal(await reasonFor({ venueId: (await addVenue(server.admin)).id }), 'other_venue');
    assert.equal(await reasonFor({ playedAt: kst('2027-01-07 14:10') }), 'outside_booking');
    server.clock.freeze(START);
    assert.equal(await reasonFor(), 'booking_not_started');
  });

  test('needs scores within 48 hours; repeating the same upload later costs nothing', async () => {
    server.clock.freeze(kst('2027-01-10 15:30'));
    const { id, verified } = await addRound(player, place, played());
    assert.equal(verified, true);
    server.clock.freeze(kst('2027-01-10 15:30:01'));
    assert.equal(await reasonFor({ id }), null);
    assert.equal(await reasonFor({ id, ...alone(level(3)) }), 'sent_late');
  });

  test('is checked again when staff mark a no-show, unmark it or cancel', async () => {
    const round = await addRound(player, place, played());
    const url = `/staff/reservations/${booking.id}`;
    const standing = async () => [(await reread(round)).unverifiedReason, await countsOf(round)];
    bodyOf(await server.admin.post(`${url}/no-show`, {}));
    assert.deepEqual(await standing(), ['no_show', [false]]);
    bodyOf(await server.admin.delete(`${url}/no-show`));
    assert.deepEqual(await standing(), [null, [true]]);
    bodyOf(await server.admin.post(`${url}/cancel`, { reason: '정전' }));
    assert.deepEqual(await standing(), ['booking_not_paid', [false]]);
  });

  test('a round that staff confirmed or entered is verified and locked', async () => {
    const confirmed = await review(await addRound(player, place), 'confirmed');
    const { venueId, courseId, playedAt } = confirmed;
    const result = { userId: player.id, venueId, courseId, playedAt, strokes: level(4) };
    const entered = await inTransaction((trx) =>
      saveStaffRound(trx, { ...result, staffId: server.admin.id }, server.clock.now()),
    );
    for (const { id } of [confirmed, entered]) {
      const updatedAt = server.clock.now();
      assert.equal((await addRound(player, place, { id, updatedAt })).verified, true);
      const edit = await putRound(player, place, { id, updatedAt, ...alone(level(3)) });
      assertRefused(edit, 409, 'round_locked');
      assertRefused(await player.delete(`/rounds/${id}`), 409, 'round_locked');
    }
  });

  test('a rejection outlasts an edit', async () => {
    const { id } = await review(await addRound(player, place, played()), 'rejected');
    assert.equal(await reasonFor({ id, ...alone(level(3)) }), 'rejected');
  });
});

describe('history', () => {
  const onDay = (day, fields) =>
    addRound(player, place, { playedAt: kst(`2026-12-${day} 14:00`), ...fields });

  test('pages latest first, each round once, also among equal times', async () => {
    const rounds = [];
    for (const day of [11, 12, 12, 12, 13]) rounds.push(await onDay(day));
    const seen = [];
    let cursor = '';
    do {
      const page = bodyOf(await player.get(`/rounds?limit=2${cursor && `&cursor=${cursor}`}`));
      seen.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    } while (cursor);
    const sameDay = rounds.slice(1, 4).map(({ id }) => id);
    assert.deepEqual(seen, [rounds[4].id, ...sameDay.sort().reverse(), rounds[0].id]);
  });

  test('the previous rounds are the five latest complete ones of that course and length', async () => {
    const comparable = [];
    for (const day of [16, 15, 14, 13, 12, 11]) comparable.push((await onDay(day)).id);
    await onDay(17, alone(level(4).with(0, null)));
    await onDay(18, { holes: 18, ...alone(level(4, 18)) });
    await onDay(19, { courseId: (await addCourse(server.admin)).id });
    const { playedAt } = await onDay(20);
    const url = `/rounds/previous?courseId=${place.course.id}&holes=9&before=${playedAt}`;
    assert.deepEqual(await idsOf(player, url), comparable.slice(0, 5));
  });

  test('the average is strokes to par per nine holes', async () => {
    const average = async () => bodyOf(await player.get('/rounds/average'));
    assert.deepEqual(await average(), { rounds: 0, toParPerNine: null });
    await onDay(11, alone(level(3)));
    await onDay(12, { holes: 18, ...alone(level(5, 18)) });
    assert.deepEqual(await average(), { rounds: 2, toParPerNine: (-6 + 24) / 3 });
  });
});
