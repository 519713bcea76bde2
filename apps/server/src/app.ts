import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';

import { addAuthRoutes } from './auth/routes';
import { CONTENT_POLICY } from './content-policy';
import { MINUTE } from './durations';
import { addMediaRoutes } from './media/routes';
import { addMemberRoutes } from './members/routes';
import { answerFailure } from './refusals';
import { addSyncRoutes } from './sync/routes';
import { waitForTurn } from './turn';

import type { Services } from './services';

/** For every body but a push and an image. */
const BODY_LIMIT = 16 * 1024;

export const DEFAULT_REQUESTS_PER_MINUTE = 1200;

export interface AppOptions extends Pick<FastifyServerOptions, 'logger' | 'trustProxy'> {
  /** From one address. */
  requestsPerMinute: number;
}

async function addApi(api: FastifyInstance, services: Services, max: number): Promise<void> {
  await api.register(rateLimit, { max, timeWindow: MINUTE });

  // A shared computer's browser must keep no copy of anyone's books.
  api.addHook('onRequest', async (_, reply) => {
    reply.header('cache-control', 'no-store');
  });

  api.addHook('preHandler', waitForTurn);

  api.get('/health', { logLevel: 'warn' }, async () => {
    await services.accounts.selectFrom('accounts').select('id').limit(1).execute();
    await services.books.selectFrom('generation').select('id').execute();
    return { status: 'ok' };
  });
  addAuthRoutes(api, services);
  addMemberRoutes(api, services);
  addSyncRoutes(api, services);
  addMediaRoutes(api, services);
}

/** The whole HTTP API, not yet listening. */
export async function buildApp(services: Services, options: AppOptions): Promise<FastifyInstance> {
  const { requestsPerMinute, ...serverOptions } = options;
  const app = fastify({ ...serverOptions, bodyLimit: BODY_LIMIT, requestTimeout: MINUTE });
  app.setErrorHandler(answerFailure);

  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
  });
  await app.register((api) => addApi(api, services, requestsPerMinute));
  return app;
}
