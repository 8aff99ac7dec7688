import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import compress from '@fastify/compress';
import etag from '@fastify/etag';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { listOf } from '../../http/paging.js';
import { compileSerializer } from '../../http/schemas.js';
import { closuresOfVenue } from './catalog.js';
import { venueSummarySchema } from './schemas.js';

const schema = listOf(venueSummarySchema);
const serialize = compileSerializer({ schema });

async function writeList(db) {
  const items = await db
    .selectFrom('venues')
    .selectAll()
    .select(closuresOfVenue)
    .where('archived', '=', false)
    .orderBy('name')
    .execute();
  return promisify(gzip)(serialize({ items, nextCursor: null }));
}

/** The largest answer that phones ask for, so it is written and compressed once per edit. */
export async function listRoute(app, { db }) {
  const lists = new LRUCache({ max: 2, ignoreFetchAbort: true, fetchMethod: () => writeList(db) });
  await app.register(etag, { weak: true });
  await app.register(compress, { encodings: ['gzip'], inflateIfDeflated: true, threshold: 1 });

  app.get(
    '/venues',
    { config: { access: 'public' }, schema: { response: { 200: schema } } },
    async (request, reply) => {
      const { rows } = await sql`
        select md5(coalesce(string_agg(id || ':' || revision, '' order by id), '')) as version
        from venues`.execute(db);
      const [{ version }] = rows;
      return reply
        .headers({ etag: `W/"${version}"`, 'cache-control': 'no-cache' })
        .type('application/json; charset=utf-8')
        .send(await lists.forceFetch(version));
    },
  );
}
