import { bookingRoutes } from './bookings.routes.js';
import { holidayRoutes } from './holidays.routes.js';
import { ledgerRoutes } from './ledger.routes.js';
import { ledgerExportRoute } from './ledger-export.routes.js';
import { roleRoutes } from './roles.routes.js';
import { venueRoutes } from './venues.routes.js';

export async function staff(app, ctx) {
  bookingRoutes(app, ctx);
  venueRoutes(app, ctx);
  ledgerRoutes(app, ctx);
  ledgerExportRoute(app, ctx);
  roleRoutes(app, ctx);
  holidayRoutes(app, ctx);
}
