import { z } from 'zod';
import { won } from '@screen-park-golf/domain/schemas/fields';
import { idempotencyHeaders, writeOnce } from '../../http/idempotency.js';
import { listOf } from '../../http/paging.js';
import { idParams } from '../../http/schemas.js';
import { sendDueRefunds } from '../payments/refunds.js';
import { enter, findEntry } from './entries.js';
import { findTournament, listForPlayer, lockTournament } from './queries.js';
import {
  entrySchema,
  listedTournamentSchema,
  tournamentDetailSchema,
  viewQuery,
} from './schemas.js';
import { leadersAndOwn } from './standings.js';
import { withdraw } from './withdraw.js';

export function playerRoutes(app, ctx) {
  const { db, clock } = ctx;

  app.get(
    '/tournaments',
    {
      schema: {
        querystring: viewQuery(['current', 'entered']),
        response: { 200: listOf(listedTournamentSchema) },
      },
    },
    ({ user, query }) => listForPlayer(db, user.id, query, clock.now()),
  );

  app.get(
    '/tournaments/:id',
    { schema: { params: idParams, response: { 200: tournamentDetailSchema } } },
    async ({ user, params }) => {
      const now = clock.now();
      const tournament = await findTournament(db, params.id, now);
      return {
        ...tournament,
        ...(await leadersAndOwn(db, tournament, user.id)),
        myEntry: await findEntry(db, tournament, user.id, now),
      };
    },
  );

  app.post(
    '/tournaments/:id/entries',
    { schema: { params: idParams, headers: idempotencyHeaders, response: { 201: entrySchema } } },
    async (request, reply) => {
      const entry = await writeOnce(ctx, request, async (trx) =>
        enter(trx, await lockTournament(ctx, trx, request.params.id), request.user.id),
      );
      return reply.code(201).send(entry);
    },
  );

  app.delete(
    '/tournaments/:id/entries/me',
    {
      schema: {
        params: idParams,
        headers: idempotencyHeaders,
        querystring: z.object({ expectedRefundKRW: won().optional() }),
        response: { 200: entrySchema },
      },
    },
    (request) => {
      const { user, params, query } = request;
      async function readEntry(from) {
        const now = clock.now();
        return findEntry(from, await findTournament(from, params.id, now), user.id, now);
      }
      return writeOnce(
        ctx,
        request,
        async (trx) => {
          const locked = await lockTournament(ctx, trx, params.id);
          await withdraw(trx, locked, user.id, query.expectedRefundKRW);
          return readEntry(trx);
        },
        async (entry) => {
          await sendDueRefunds(ctx, [entry.id]);
          return readEntry(db);
        },
      );
    },
  );
}
