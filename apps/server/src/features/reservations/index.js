import { completeReservations, expireAllHolds } from './jobs.js';
import { reservationPayable } from './payable.js';
import { playerRoutes } from './player.routes.js';
import { staffRoutes } from './staff.routes.js';

export async function reservations(app, ctx) {
  ctx.payables.set('reservation', reservationPayable);
  ctx.jobs.set('expire holds', () => expireAllHolds(ctx));
  ctx.jobs.set('complete reservations', () => completeReservations(ctx));
  playerRoutes(app, ctx);
  staffRoutes(app, ctx);
}
