import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import helmet from 'helmet';
import { MINUTE_MS } from '@screen-park-golf/domain/time';

const ADDRESSES_REMEMBERED = 20_000;

// Built once: @fastify/helmet would build it again for each request.
const setPageHeaders = helmet({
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

// Data is never run or framed, so it needs only these, and is not slowed by the rest.
const DATA_HEADERS = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

const PAGE_ADDRESS = /^\/(app|admin)\b/;

function setSecurityHeaders(request, reply, done) {
  if (PAGE_ADDRESS.test(request.url)) return setPageHeaders(request.raw, reply.raw, done);
  reply.headers(DATA_HEADERS);
  done();
}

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
  app.addHook('onRequest', setSecurityHeaders);
  if (corsOrigins) {
    await app.register(cors, {
      origin: corsOrigins,
      methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['X-Server-Time'],
    });
  }
  if (rateLimitPerMinute) await limitRate(app, rateLimitPerMinute);
}
