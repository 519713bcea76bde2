import path from 'node:path';

import { dataSettingsSchema, readSettings } from './settings';
import { backUp, requireData, restore } from './storage/backup';
import { closeStorage, filesIn, openStorage } from './storage/storage';

// npm run backup -w apps/server -- FOLDER
// npm run restore -w apps/server -- FOLDER

const { DATA_DIR } = readSettings(dataSettingsSchema);

async function runBackup(folder: string): Promise<string> {
  requireData(DATA_DIR);
  const storage = await openStorage(filesIn(DATA_DIR));
  await backUp(storage, folder).finally(() => closeStorage(storage));
  return `Backed up to ${folder}.`;
}

async function runRestore(folder: string): Promise<string> {
  await restore(folder, DATA_DIR);
  return `Restored from ${folder}. Never restore a backup made between that one and now.`;
}

function run([command, folder]: string[]): Promise<string> {
  if (command === 'backup' && folder) return runBackup(path.resolve(folder));
  if (command === 'restore' && folder) return runRestore(path.resolve(folder));
  throw new Error("Name the backup's folder.");
}

try {
  console.log(await run(process.argv.slice(2)));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
