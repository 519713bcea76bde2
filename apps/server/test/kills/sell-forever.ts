import { writeSync } from 'node:fs';

import { listRecords } from '@bahi/core/books';

import { openTill } from './till';

// Sells one of every item, again and again until it is killed, and prints each saved bill's id.

const till = await openTill(process.argv[2]!);
const items = await listRecords(till.books, 'item');

for (;;) {
  const bill = await till.issue(
    'invoice',
    items.map((item) => [item, 1]),
  );
  writeSync(process.stdout.fd, `${bill.id}\n`);
}
