import { z } from 'zod';

import { checked, Problem } from '@bahi/core/problems';
import { RECORD_FORMAT } from '@bahi/core/records';
import { HEADERS } from '@bahi/core/sync';

import type { Shop } from './records';
import type { Services } from '../services';
import type { FastifyRequest } from 'fastify';

const formatHeader = z.object({ [HEADERS.format]: z.coerce.number().int().min(0) });

export function guardGeneration({ generation }: Services, named: string): void {
  if (named !== generation) throw new Problem('sync.serverRestored', { generation });
}

/** A business takes on the format of the newest app that syncs it, and older apps must update. */
export async function agreeFormat(
  { db, businessId }: Shop,
  request: FastifyRequest,
): Promise<void> {
  const format = checked(formatHeader, request.headers)[HEADERS.format];
  // This server's schemas would drop whatever is new in such an app's records.
  if (format > RECORD_FORMAT) throw new Problem('sync.serverTooOld');

  const known = await db
    .selectFrom('formats')
    .select('format')
    .where('businessId', '=', businessId)
    .executeTakeFirst();
  if (known && known.format > format) throw new Problem('common.appTooOld');
  if (known?.format === format) return;
  await db.insertInto('formats').orReplace().values({ businessId, format }).execute();
}
