import { sql } from 'kysely';
import { forbidden, unauthorized } from './errors.js';

const ROLES_ADMITTED = {
  player: ['player', 'staff', 'admin'],
  staff: ['staff', 'admin'],
  admin: ['admin'],
};

/** The request's bearer token, if it has one. */
export const bearerTokenOf = (request) =>
  /^Bearer +(\S{1,200})$/i.exec(request.headers.authorization ?? '')?.[1];

/**
 * Closes every route of this scope by default: it needs a signed-in user, and under `/staff/` a
 * staff member. A route says otherwise with `config: {access: 'public' | 'admin'}`.
 * @param {(token: string) => Promise<object | undefined>} findUser
 */
export function guardRoutes(app, findUser) {
  app.decorateRequest('user', null);
  app.addHook('onRoute', (route) => {
    const access = route.config?.access ?? (route.url.startsWith('/staff/') ? 'staff' : 'player');
    if (access === 'public') return;

    async function admit(request) {
      const token = bearerTokenOf(request);
      request.user = token && (await findUser(token));
      if (!request.user) throw unauthorized();
      if (!ROLES_ADMITTED[access].includes(request.user.role)) throw forbidden();
    }
    route.schema = { ...route.schema, security: [{ bearer: [] }] };
    route.onRequest = [route.onRequest ?? [], admit].flat();
  });
}

/** Staff act only at the venues assigned to them; admins act everywhere. */
export function assertWorksAt(user, venueId) {
  if (user.role !== 'admin' && !user.venueIds.includes(venueId)) throw forbidden();
}

/**
 * SQL that keeps a list to the venues where the user works. Rows of no venue are admins' alone.
 * @param {string} column holds the row's venue id
 * @param {string} [venueId] narrows it to one of them
 */
export function atOwnVenues(user, column, venueId) {
  if (venueId) {
    assertWorksAt(user, venueId);
    return sql`${sql.ref(column)} = ${venueId}`;
  }
  return user.role === 'admin' ? sql`true` : sql`${sql.ref(column)} = any(${user.venueIds})`;
}
