import { tournamentChanges, tournamentInput } from '@screen-park-golf/domain/schemas/tournaments';
import { idempotencyHeaders, writeOnce } from '../../http/idempotency.js';
import { listOf } from '../../http/paging.js';
import { idParams } from '../../http/schemas.js';
import { sendDueRefunds } from '../payments/refunds.js';
import { assertManages, callOff, createTournament, editTournament, entryIdsOf } from './manage.js';
import { findTournament, listForStaff, lockTournament } from './queries.js';
import { tournamentSchema, viewQuery } from './schemas.js';

export function staffRoutes(app, ctx) {
  const { db, clock } = ctx;

  /** A transaction's work that locks the request's tournament, edits it and reads it back. */
  const managing = (request, edit) => async (trx) => {
    const locked = await lockTournament(ctx, trx, request.params.id);
    assertManages(request.user, locked.tournament);
    await edit(trx, locked);
    return findTournament(trx, request.params.id, locked.now);
  };
  const editSchema = {
    params: idParams,
    headers: idempotencyHeaders,
    response: { 200: tournamentSchema },
  };

  app.get(
    '/staff/tournaments',
    {
      schema: {
        querystring: viewQuery(['all', 'active']),
        response: { 200: listOf(tournamentSchema) },
      },
    },
    ({ user, query }) => listForStaff(db, user, query, clock.now()),
  );

  app.post(
    '/staff/tournaments',
    {
      schema: {
        headers: idempotencyHeaders,
        body: tournamentInput,
        response: { 201: tournamentSchema },
      },
    },
    async (request, reply) => {
      const tournament = await writeOnce(ctx, request, (trx) =>
        createTournament(ctx, trx, request.user, request.body),
      );
      return reply.code(201).send(tournament);
    },
  );

  app.patch(
    '/staff/tournaments/:id',
    { schema: { ...editSchema, body: tournamentChanges } },
    (request) => {
      const edit = (trx, locked) => editTournament(trx, locked, request.user, request.body);
      return writeOnce(ctx, request, managing(request, edit));
    },
  );

  app.post('/staff/tournaments/:id/call-off', { schema: editSchema }, async (request) => {
    const tournament = await writeOnce(ctx, request, managing(request, callOff));
    await sendDueRefunds(ctx, await entryIdsOf(db, tournament.id));
    return tournament;
  });
}
