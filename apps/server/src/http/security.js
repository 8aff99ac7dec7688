import cors from '@fastify/cors';

/** Headers and limits that every response gets. */
export async function secure(app, { settings }) {
  await app.register(cors, {
    origin: settings.corsOrigins,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['X-Server-Time'],
  });
}
