import { bookingRoutes } from './bookings.js';
import { holidayRoutes } from './holidays.js';
import { ledgerRoutes } from './ledger.js';
import { ledgerExportRoute } from './ledger-export.js';
import { roleRoutes } from './roles.js';
import { venueRoutes } from './venues.js';

export async function staff(app, ctx) {
  bookingRoutes(app, ctx);
  venueRoutes(app, ctx);
  ledgerRoutes(app, ctx);
  ledgerExportRoute(app, ctx);
  roleRoutes(app, ctx);
  holidayRoutes(app, ctx);
}
