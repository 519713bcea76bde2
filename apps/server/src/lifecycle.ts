import { lockFolder } from './storage/lock';
import { closeStorage, openStorage, prepareFolder, type Storage } from './storage/storage';

import type { FastifyInstance } from 'fastify';

export interface DataFolder extends Storage {
  release(): Promise<void>;
}

/** Opens a data folder for this process alone. */
export async function claimDataFolder(folder: string): Promise<DataFolder> {
  const files = prepareFolder(folder);
  const unlock = lockFolder(folder);
  const storage = await openStorage(files);
  return { ...storage, release: () => closeStorage(storage).finally(unlock) };
}

/** On SIGTERM or SIGINT the calls under way are answered, and then the databases are closed. */
export function closeOnSignal(app: FastifyInstance, data: DataFolder): void {
  app.addHook('onClose', data.release);
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => void app.close());
}
