import { v7 } from 'uuid';

import { openBooks } from '@bahi/core/books';
import { testClock } from '@bahi/core/test/clock';
import { openTestDatabase } from '@bahi/core/test/database';
import { OWNER_PHONE, shopOver } from '@bahi/core/test/shop';

const BUSINESS_ID = '01900000-0000-7000-8000-000000000001';
const DEVICE_ID = '01900000-0000-7000-8000-000000000002';

/** The same device's books each time, in a file. */
export async function openTill(file: string) {
  const books = await openBooks({
    db: openTestDatabase(file),
    businessId: BUSINESS_ID,
    user: { phone: OWNER_PHONE, role: 'owner' },
    device: { id: DEVICE_ID, suffix: 'A' },
    clock: testClock(),
    newId: () => v7(),
  });
  return shopOver(books);
}
