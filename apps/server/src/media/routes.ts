import { z } from 'zod';

import { imageExtension, mediaTypeOf } from '@bahi/core/books';
import { checked, LIMITS, Problem } from '@bahi/core/problems';
import { mediaKeySchema } from '@bahi/core/records';

import { memberOf, ownerOf, requireOwner } from '../auth/caller';
import { readBusiness } from '../sync/records';

import type { Services } from '../services';
import type { FastifyInstance, RouteShorthandOptions } from 'fastify';

const IMAGE_LIMIT: RouteShorthandOptions = {
  bodyLimit: LIMITS.mediaBytes,
  config: { whenTooLarge: 'sync.imageTooLarge' },
};

const keyParams = z.object({ key: mediaKeySchema });

/** The image must be what its key says, since the key decides the type it is served as. */
function imageFor(key: string, body: unknown): Buffer {
  if (Buffer.isBuffer(body) && key.endsWith(imageExtension(body.toString('base64')))) return body;
  throw new Problem('sync.notAnImage');
}

export function addMediaRoutes(app: FastifyInstance, services: Services): void {
  async function isOnBills(businessId: string, key: string): Promise<boolean> {
    const business = await readBusiness({ db: services.books, businessId });
    return key === business?.logoKey || key === business?.signatureKey;
  }

  app.addContentTypeParser(['image/png', 'image/jpeg'], { parseAs: 'buffer' }, (_, body, done) =>
    done(null, body),
  );

  app.put('/media/:key', IMAGE_LIMIT, async (request) => {
    const { businessId } = await ownerOf(services, request);
    const { key } = checked(keyParams, request.params);
    const image = { businessId, key, bytes: imageFor(key, request.body) };
    await services.books.insertInto('media').orReplace().values(image).execute();
    return {};
  });

  app.get('/media/:key', async (request, reply) => {
    const member = await memberOf(services, request);
    const { key } = checked(keyParams, request.params);
    if (!(await isOnBills(member.businessId, key))) requireOwner(member);

    const image = await services.books
      .selectFrom('media')
      .select('bytes')
      .where('businessId', '=', member.businessId)
      .where('key', '=', key)
      .executeTakeFirst();
    if (!image) throw new Problem('common.notFound');
    return reply.type(mediaTypeOf(key)).send(image.bytes);
  });
}
