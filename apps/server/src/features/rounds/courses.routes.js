import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { courseInput } from '@screen-park-golf/domain/schemas/rounds';
import { conflict, notFound } from '../../http/errors.js';
import { listOf } from '../../http/paging.js';
import { idParams } from '../../http/schemas.js';
import { courseSchema } from './schemas.js';

// With so few courses, `exists` would scan every round. The sort makes it one step into the index.
const hasRounds = sql`courses.id is not distinct from
  (select course_id from rounds where course_id >= courses.id order by course_id limit 1)`.as(
  'hasRounds',
);

/** Once a course has been played only its name may change: saved scores are to its pars. */
async function editCourse(trx, id, input) {
  const before = await trx
    .selectFrom('courses')
    .select('pars')
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('course'));
  const course = await trx
    .updateTable('courses')
    .set(input)
    .where('id', '=', id)
    .returningAll()
    .returning(hasRounds)
    .executeTakeFirstOrThrow();
  if (course.hasRounds && !isDeepStrictEqual(before.pars, course.pars)) {
    throw conflict('course_in_use', 'Rounds were played to these pars. Add a new course instead.');
  }
  return course;
}

export function courseRoutes(app, { db }) {
  app.get(
    '/courses',
    { config: { access: 'public' }, schema: { response: { 200: listOf(courseSchema) } } },
    async () => ({
      items: await db.selectFrom('courses').selectAll().select(hasRounds).orderBy('name').execute(),
      nextCursor: null,
    }),
  );

  app.post(
    '/staff/courses',
    { config: { access: 'admin' }, schema: { body: courseInput, response: { 201: courseSchema } } },
    async ({ body }, reply) => {
      const course = await db.insertInto('courses').values(body).returningAll().executeTakeFirst();
      return reply.code(201).send({ ...course, hasRounds: false });
    },
  );

  app.put(
    '/staff/courses/:id',
    {
      config: { access: 'admin' },
      schema: { params: idParams, body: courseInput, response: { 200: courseSchema } },
    },
    ({ params, body }) => db.transaction().execute((trx) => editCourse(trx, params.id, body)),
  );
}
