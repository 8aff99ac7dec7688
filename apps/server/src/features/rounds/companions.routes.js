import { z } from 'zod';
import { nicknameKey } from '@screen-park-golf/domain/nickname';
import { text } from '@screen-park-golf/domain/schemas/fields';
import { notFound } from '../../http/errors.js';
import { companionSchema } from './schemas.js';

export function companionRoutes(app, { db }) {
  // A whole nickname only, so that nobody can browse the members.
  app.get(
    '/players',
    {
      schema: {
        querystring: z.object({ nickname: text(200) }),
        response: { 200: companionSchema },
      },
    },
    ({ query }) =>
      db
        .selectFrom('users')
        .select(['id', 'nickname'])
        .where('nicknameKey', '=', nicknameKey(query.nickname))
        .executeTakeFirstOrThrow(() => notFound('player')),
  );
}
