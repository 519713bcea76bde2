import { checked, LIMITS } from '@bahi/core/problems';

import { pushBody } from './change';
import { agreeFormat, guardGeneration } from './compatibility';
import { historyOf } from './history';
import { pull, pullQuery } from './pull';
import { push } from './push';
import { generationOf, type Member, memberOf, ownerOf } from '../auth/caller';

import type { Services } from '../services';
import type { FastifyInstance, FastifyRequest, RouteShorthandOptions } from 'fastify';

const PUSH_LIMIT: RouteShorthandOptions = {
  bodyLimit: LIMITS.pushBytes,
  config: { whenTooLarge: 'sync.pushTooLarge' },
};

export function addSyncRoutes(app: FastifyInstance, services: Services): void {
  async function syncingMemberOf(request: FastifyRequest): Promise<Member> {
    const member = await memberOf(services, request);
    await agreeFormat({ db: services.books, businessId: member.businessId }, request);
    guardGeneration(services, generationOf(services, request));
    return member;
  }

  app.post('/sync/push', PUSH_LIMIT, async (request, reply) => {
    const member = await syncingMemberOf(request);
    const pushed = await push(services, member, checked(pushBody, request.body).changes);
    return reply.code(pushed.renumbered ? 409 : 200).send(pushed.reply);
  });

  app.get('/sync/pull', async (request, reply) => {
    const member = await syncingMemberOf(request);
    const json = await pull(services, member, checked(pullQuery, request.query));
    return reply.type('application/json').send(json);
  });

  app.get<{ Params: { id: string } }>('/history/:id', async (request) => {
    const { businessId } = await ownerOf(services, request);
    return historyOf(services, businessId, request.params.id);
  });
}
