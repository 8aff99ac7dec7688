/** A refusal that the client can act on. It is sent as `{code, message, ...details}`. */
export class Refusal extends Error {
  constructor(statusCode, code, message, details = {}) {
    super(message);
    Object.assign(this, { statusCode, code, details });
  }
}

/** @param {string} field the request's field, as a dotted path */
export const invalid = (field, problem, details) =>
  new Refusal(400, 'invalid_request', `${field}: ${problem}`, { ...details, field });

export const unauthorized = () => new Refusal(401, 'unauthorized', 'Sign in first.');

export const forbidden = () => new Refusal(403, 'forbidden', 'Your role does not allow this.');

/** Also for another player's record, so that its existence stays private. */
export const notFound = (what) => new Refusal(404, 'not_found', `No such ${what}.`);

export const conflict = (code, message, details) => new Refusal(409, code, message, details);

export const unprocessable = (code, message, details) => new Refusal(422, code, message, details);

/** @param {string} service what the server depends on, as the subject of a sentence */
export const unavailable = (service) =>
  new Refusal(503, 'unavailable', `${service} is not answering. Try again shortly.`);

/**
 * Refuses when the amount that the player saw is no longer the amount that would move.
 * @param {number | undefined} shownKRW undefined when the client did not say
 * @param {string} field the name under which the new amount is sent back
 */
export function assertAmountShown(shownKRW, actualKRW, field) {
  if (shownKRW === undefined || shownKRW === actualKRW) return;
  throw conflict('amount_changed', `The amount is now ${actualKRW} won. Nothing was moved.`, {
    [field]: actualKRW,
  });
}
