import { Problem } from '@bahi/core/problems';

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The problem that names a route's own limit on its body. */
    whenTooLarge?: Problem['code'];
  }
}

/** Any other problem is a 400. Only a token gets a 401, because apps answer that by refreshing. */
const STATUSES: Record<Problem['code'], number> = {
  'sync.signedOut': 401,
  'common.ownerOnly': 403,
  'sync.noAccess': 403,
  'sync.roleRemoved': 403,
  'sync.unknownDevice': 403,
  'common.notFound': 404,
  'sync.unknownBusiness': 404,
  'sync.serverRestored': 412,
  'sync.imageTooLarge': 413,
  'sync.pushTooLarge': 413,
  'common.appTooOld': 426,
  'sync.tooBusy': 429,
  'sync.tooManyCodes': 429,
  'sync.waitForCode': 429,
  'sync.smsFailed': 502,
};

function refusalFor(error: FastifyError | Problem, request: FastifyRequest): [number, Problem] {
  if (error instanceof Problem) return [STATUSES[error.code] ?? 400, error];

  const status = error.statusCode ?? 500;
  if (status >= 500) return [status, new Problem('sync.serverFailed')];
  if (status === 429) return [status, new Problem('sync.tooBusy')];
  if (status !== 413) return [status, new Problem('common.invalid')];
  return [status, new Problem(request.routeOptions.config.whenTooLarge ?? 'common.tooLong')];
}

/** Answers every failure as `{ code, details }`, which the apps put into the person's language. */
export function answerFailure(
  error: FastifyError | Problem,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const [status, { code, details }] = refusalFor(error, request);
  if (status >= 500) request.log.error({ err: error }, code);
  return reply.code(status).send({ code, details });
}
