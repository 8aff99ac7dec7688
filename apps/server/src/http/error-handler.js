import { isOutage } from '../db/outage.js';
import { Refusal, invalid, notFound, unavailable } from './errors.js';

const BODY_ERROR_PREFIX = 'FST_ERR_CTP_';

const CODES_BY_STATUS = {
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  429: 'rate_limited',
};

function toRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.issues) {
    const [{ path, message, params }] = error.issues;
    return invalid(path.join('.') || error.validationContext, message, params);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const code = CODES_BY_STATUS[error.statusCode];
    const part = error.code?.startsWith(BODY_ERROR_PREFIX) ? 'body' : 'url';
    return code ? new Refusal(error.statusCode, code, error.message) : invalid(part, error.message);
  }
  return null;
}

const faultOf = (error) =>
  isOutage(error)
    ? unavailable('The database')
    : new Refusal(500, 'internal_error', 'Something went wrong on our side.');

/** Gives every failure the one error shape, and keeps the inside of unexpected ones in the log. */
export function sendError(error, request, reply) {
  const refusal = toRefusal(error);
  if (!refusal) request.log.error({ err: error }, 'request failed');
  const { statusCode, code, message, details } = refusal ?? faultOf(error);
  if (details.retryAfterSeconds) reply.header('Retry-After', details.retryAfterSeconds);
  return reply.code(statusCode).send({ ...details, code, message });
}

export const sendNotFound = (request, reply) => sendError(notFound('address'), request, reply);
