import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';
import { anonymiseRounds } from '../../src/features/rounds/store.js';
import { addCourse, addRound, level, NINE_PARS, putRound } from '../support/rounds.js';
import { assertRefused, bodyOf, kst, START, useServer } from '../support/server.js';
import { addVenue, hold } from '../support/steps.js';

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
      ['unknown_tournament', { tournamentId: id }],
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
    await anonymiseRounds(server.db, player.id);
    const { guestName, total } = bodyOf(await companion.get(`/rounds/${round.id}`)).players[2];
    assert.deepEqual([guestName, total], [null, 54]);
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
