import { RATES } from '@debei/core/limits';
import swagger from '@fastify/swagger';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import {
  jsonSchemaTransform,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Authenticate, Context, Viewer } from '../context';
import { localLimiter, spend } from '../rate-limit';
import { Refusal } from '../refusal';
import { sendRefusal } from './errors';
import { readGeoPosition } from './geo-position';
import { serializerFor } from './serializer';
import type { Visitors } from './visitors';
import * as z from 'zod';

declare module 'fastify' {
  interface FastifyContextConfig {
    /**
     * Unset, a route is for any signed-in member. `catalogue` also takes a request with no token,
     * whose viewer is a visitor. `anyone` reads no token at all.
     */
    access?: 'anyone' | 'catalogue' | 'curator';
    /** Whether a request with no session counts against its network. Unset, only a visitor's does. */
    metered?: boolean;
  }
  interface FastifyRequest {
    /** Not set on routes that are open to anyone. */
    viewer: Viewer;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

function guard(api: Api, authenticate: Authenticate, visitors: Visitors): void {
  const writes = localLimiter(RATES.writes);
  api.decorateRequest('viewer');
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const { access, metered } = request.routeOptions.config;
    if (metered) await visitors.meter(request);
    if (access === 'anyone' || request.is404) return;
    const { authorization } = request.headers;
    const viewer =
      access === 'catalogue' && authorization === undefined
        ? await visitors.admit(request)
        : await authenticate(/^Bearer (.+)$/i.exec(authorization ?? '')?.[1] ?? '');
    viewer.origin = readGeoPosition(request.headers['geo-position']) ?? viewer.origin;
    if (access === 'curator' && viewer.role !== 'curator') throw new Refusal('forbidden');
    if (request.method !== 'GET') await spend(writes, viewer.id, 'too_many_writes');
    request.viewer = viewer;
  });
}

const SECURITY: Partial<Record<string, Record<string, string[]>[]>> = {
  anyone: [],
  catalogue: [{}, { session: [] }],
};

/** Everything under /api. */
export async function serveApi(
  api: Api,
  ctx: Context,
  authenticate: Authenticate,
  visitors: Visitors,
): Promise<void> {
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler<z.ZodType>(({ schema }) => serializerFor(schema));
  api.setNotFoundHandler((_request, reply) => sendRefusal(reply, new Refusal('not_found')));
  guard(api, authenticate, visitors);

  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Debei', version: '2' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: (document) => {
      const { schema, url } = jsonSchemaTransform(document);
      const security = SECURITY[document.route.config?.access ?? ''];
      return {
        url,
        schema: { ...schema, tags: url.split('/').slice(2, 3), ...(security && { security }) },
      };
    },
  });

  const config = { access: 'anyone' } as const;
  api.get(
    '/openapi.json',
    { config: { ...config, metered: true }, schema: { summary: 'This description' } },
    async () => api.swagger(),
  );
  api.get(
    '/health',
    {
      config,
      schema: {
        summary: '200 while the database answers',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await ctx.stores.database.ping();
      return { status: 'ok' } as const;
    },
  );

  for (const { routes } of ctx.features) {
    if (routes) await api.register(async (scope) => routes(scope, ctx));
  }
}
