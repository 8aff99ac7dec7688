import axios from 'axios';
import { API_URL } from '../platform/apiAddress';
import { noteServerTime } from './serverClock';
import { endSession, sessionToken } from './session';

const TIMEOUT_MS = 15_000;

/** A refusal by the server, or (with a null `status`) no answer from it. */
export class ApiError extends Error {
  constructor({ code, message = code, ...details }, status = null) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
    /** The server may or may not have carried the request out. */
    this.outcomeUnknown = status === null || status >= 500;
  }
}

/** The one client. Calls resolve to the response's body and reject with an `ApiError`. */
export const http = axios.create({
  baseURL: API_URL,
  timeout: TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

/** Request config under which a repeated write replays its first result. */
export const withRequestKey = (key) => ({ headers: { 'Idempotency-Key': key } });

http.interceptors.request.use(
  (config) => {
    const token = sessionToken();
    if (token) config.headers.Authorization = `Bearer ${token}`;
    return { ...config, sentToken: token };
  },
  null,
  { synchronous: true },
);

function readBody({ config, data, headers }) {
  noteServerTime(headers['x-server-time']);
  // A slow answer for a player who has left must not land in the next one's cache.
  if (config.sentToken && config.sentToken !== sessionToken()) {
    throw new ApiError({ code: 'signed_out' });
  }
  return data;
}

async function raiseApiError({ code, response }) {
  if (!response) throw new ApiError({ code: code === 'ETIMEDOUT' ? 'timeout' : 'network' });

  const body = readBody(response);
  if (response.status === 401 && response.config.sentToken) await endSession();
  throw new ApiError(body?.code ? body : { code: 'server_error' }, response.status);
}

http.interceptors.response.use(readBody, raiseApiError);
