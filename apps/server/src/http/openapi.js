import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { VERSION } from '../version.js';

/** Serves the OpenAPI document, generated from the schemas of the routes added after this. */
export async function describeRoutes(app) {
  await app.register(swagger, {
    openapi: {
      info: {
        title: 'Screen Park Golf',
        version: VERSION,
        description: 'Every error is `{code, message}`. Money is whole won, VAT included.',
      },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
