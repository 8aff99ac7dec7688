import axios from 'axios';
import { currentToken, keepToken } from './session.js';

let clockOffsetMs = 0;

/** Epoch milliseconds by the server's clock, as of its last answer. */
export const serverNow = () => Date.now() + clockOffsetMs;

/** Resolves to the body. Rejects with the server's `{code, ...details}` and `outcomeUnknown`. */
export const http = axios.create({ timeout: 30_000 });

http.interceptors.request.use((config) => {
  const token = currentToken();
  if (token) config.headers.Authorization = `Bearer ${token}`;
  return config;
});

http.interceptors.response.use(
  ({ data, headers }) => {
    clockOffsetMs = Date.parse(headers['x-server-time']) - Date.now();
    return data;
  },
  ({ message, response }) => {
    if (response?.status === 401) keepToken(null);
    const details = response ? response.data : { code: 'network' };
    const outcomeUnknown = !response || response.status >= 500;
    throw Object.assign(new Error(message), details, { outcomeUnknown });
  },
);

/** Signs out here even if the server cannot be told. */
export async function signOut() {
  await http.post('/auth/sign-out').catch(() => {});
  keepToken(null);
}
