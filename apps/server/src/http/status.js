import { sql } from 'kysely';
import { z } from 'zod';

const detail = z.string().nullable();

const configSchema = z.object({
  demo: z.boolean(),
  kakaoSignIn: z.enum(['real', 'stand-in', 'off']),
  gateway: z.string(),
  testPayments: z.boolean(),
  seller: z.object({
    name: detail,
    representative: detail,
    registrationNumber: detail,
    mailOrderNumber: detail,
    address: detail,
    phone: detail,
  }),
});

/** What a client or a load balancer may ask about the server itself. */
export async function statusRoutes(app, { db, gateway, settings }) {
  const config = { access: 'public' };

  app.get(
    '/health',
    { config, schema: { response: { 200: z.object({ status: z.string() }) } } },
    async () => {
      await sql`select 1`.execute(db);
      return { status: 'ok' };
    },
  );

  app.get('/config', { config, schema: { response: { 200: configSchema } } }, async () => ({
    ...settings,
    gateway: gateway.name,
    testPayments: gateway.testMode,
  }));
}
