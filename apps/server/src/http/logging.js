import { LogController } from 'fastify';

const EMAIL_OR_TOKEN = /[^\s<>()"':=/]{1,64}@[\w-]+(\.[\w-]+)+|\bBearer\s+\S+/gi;
const MAX_DEPTH = 3;

const scrub = (text) => text?.replace(EMAIL_OR_TOKEN, '[redacted]');

/** Keeps only named fields: a driver's or an SDK's others can hold a whole row or request. */
function describeError(error, depth = 0) {
  if (!(error instanceof Error)) return { type: typeof error };
  const inner = depth < MAX_DEPTH ? [error.cause, error.errors].flat().filter(Boolean) : [];
  return {
    type: error.name,
    code: error.code,
    message: scrub(error.message),
    stack: scrub(error.stack),
    causes: inner.length > 0 ? inner.map((cause) => describeError(cause, depth + 1)) : undefined,
  };
}

// The route's pattern stands for the URL, whose query can hold what staff searched for.
const describeRequest = (request) => ({
  method: request.method,
  route: request.routeOptions.url,
  userId: request.user?.id,
});

/** One line for each write or refusal. Reads that succeed, nearly all traffic, log at `debug`. */
class OneLineEach extends LogController {
  incomingRequest() {}

  requestCompleted(err, request, reply) {
    const { statusCode: status } = reply;
    const level = request.method === 'GET' && status < 400 ? 'debug' : 'info';
    const ms = Math.round(reply.elapsedTime);
    request.log[level]({ req: request, status, ms, ...(err && { err }) }, 'answered');
  }
}

/**
 * Fastify's options for a log that holds no token, code, e-mail address or caller's address.
 * @param {{level: string, stream?: object}} options pino's own
 */
export const logOptions = (options) => ({
  logger: { ...options, serializers: { err: describeError, req: describeRequest } },
  logController: new OneLineEach(),
});
