import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import helmet from 'helmet';
import { MINUTE_MS } from '@screen-park-golf/domain/time';

const ADDRESSES_REMEMBERED = 20_000;

// Built once: @fastify/helmet would build it again for each request.
const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // The shared scorecard is drawn into an image and read back.
      'connect-src': ["'self'", 'data:', 'blob:'],
      'img-src': ["'self'", 'data:', 'blob:'],
      'font-src': ["'self'", 'data:'],
      'style-src': ["'self'", "'unsafe-inline'"],
      // It would break the pages wherever they are served over plain HTTP.
      'upgrade-insecure-requests': null,
    },
  },
});

/** Counts in this process's memory, and before any token is looked up. */
async function limitRate(app, perMinute) {
  await app.register(rateLimit, {
    global: false,
    max: perMinute,
    timeWindow: MINUTE_MS,
    cache: ADDRESSES_REMEMBERED,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
  app.addHook('onRequest', app.rateLimit());
}

/** Headers and limits that every response gets. */
export async function secure(app, { settings: { corsOrigins, rateLimitPerMinute } }) {
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, done),
  );
  if (corsOrigins) {
    await app.register(cors, {
      origin: corsOrigins,
      methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['X-Server-Time'],
    });
  }
  if (rateLimitPerMinute) await limitRate(app, rateLimitPerMinute);
}
