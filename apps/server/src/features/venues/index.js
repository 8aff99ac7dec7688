import { venueInput } from '@screen-park-golf/domain/schemas/venues';
import { idParams } from '../../http/schemas.js';
import { findVenue } from './catalog.js';
import { createVenue } from './create.js';
import { listRoute } from './list.js';
import { venueSchema } from './schemas.js';

export async function venues(app, { db }) {
  await app.register(listRoute, { db });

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
