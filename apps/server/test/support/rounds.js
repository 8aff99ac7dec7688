import { randomUUID } from 'node:crypto';
import { bodyOf, kst, START } from './server.js';

/** Par 33. */
export const NINE_PARS = [4, 3, 4, 3, 5, 3, 4, 3, 4];

export const addCourse = async (admin, pars = NINE_PARS) =>
  bodyOf(await admin.post('/staff/courses', { name: '시험 코스', holes: pars.length, pars }), 201);

/** The same strokes on every hole. */
export const level = (strokes, holes = 9) => Array(holes).fill(strokes);

/** Nine holes in 36, played alone the day before the clock starts. */
export const roundBody = (player, { venue, course }, fields) => ({
  venueId: venue.id,
  courseId: course.id,
  playedAt: kst('2027-01-05 14:00'),
  holes: 9,
  updatedAt: START,
  players: [{ userId: player.id, strokes: level(4) }],
  ...fields,
});

/** Uploads a `roundBody`, as a new round unless `fields` has an `id`, and returns the response. */
export const putRound = (player, place, { id = randomUUID(), ...fields } = {}) =>
  player.put(`/rounds/${id}`, roundBody(player, place, fields));

/** Takes the arguments of `putRound`, and returns the round that won. */
export const addRound = async (...upload) => bodyOf(await putRound(...upload));
