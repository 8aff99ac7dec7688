import { companionRoutes } from './companions.routes.js';
import { courseRoutes } from './courses.routes.js';
import { roundRoutes } from './rounds.routes.js';
import { reverifyRoundsOf } from './verification.js';

export async function rounds(app, ctx) {
  ctx.reservationWatchers.push((trx, reservationId) =>
    reverifyRoundsOf(trx, reservationId, ctx.clock.now()),
  );
  companionRoutes(app, ctx);
  courseRoutes(app, ctx);
  roundRoutes(app, ctx);
}
