import { venueInput } from '@screen-park-golf/domain/schemas/venues';
import { listOf } from '../../http/paging.js';
import { idParams } from '../../http/schemas.js';
import { closuresOfVenue, findVenue } from './catalog.js';
import { createVenue } from './create.js';
import { venueSchema, venueSummarySchema } from './schemas.js';

export async function venues(app, { db }) {
  app.get(
    '/venues',
    { config: { access: 'public' }, schema: { response: { 200: listOf(venueSummarySchema) } } },
    async () => ({
      items: await db
        .selectFrom('venues')
        .selectAll()
        .select(closuresOfVenue)
        .where('archived', '=', false)
        .orderBy('name')
        .execute(),
      nextCursor: null,
    }),
  );

  app.get(
    '/venues/:id',
    { config: { access: 'public' }, schema: { params: idParams, response: { 200: venueSchema } } },
    (request) => findVenue(db, request.params.id),
  );

  app.post(
    '/staff/venues',
    { config: { access: 'admin' }, schema: { body: venueInput, response: { 201: venueSchema } } },
    async (request, reply) => {
      const venue = await db.transaction().execute((trx) => createVenue(trx, request.body));
      return reply.code(201).send(venue);
    },
  );
}
