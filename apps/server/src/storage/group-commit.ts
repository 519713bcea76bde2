import { waitForTurn } from '../turn';

import type { BooksDatabase } from './books';

/** Nobody in a group is answered until all of it is done. */
const LARGEST_GROUP = 32;

/** Runs work all or nothing, and resolves once it is on the disk. The work may be run twice. */
export type Commit = <Result>(work: (db: BooksDatabase) => Promise<Result>) => Promise<Result>;

interface Job {
  /** Does the work, and returns how to give the caller its result. */
  run(db: BooksDatabase): Promise<() => void>;
  fail(error: unknown): void;
}

async function commitTogether(books: BooksDatabase, jobs: Job[]): Promise<void> {
  const answers: (() => void)[] = [];
  await books.transaction().execute(async (db) => {
    for (const job of jobs) answers.push(await job.run(db));
  });
  for (const answer of answers) answer();
}

async function commitOneByOne(books: BooksDatabase, jobs: Job[]): Promise<void> {
  for (const job of jobs) await commitTogether(books, [job]).catch(job.fail);
}

/** Waiting for the disk costs more than a push's own work, so pushes that queue up share a wait. */
export function groupCommits(books: BooksDatabase): Commit {
  const waiting: Job[] = [];

  async function commitNextGroup(): Promise<void> {
    await waitForTurn();
    const jobs = waiting.splice(0, LARGEST_GROUP);
    // One job's failure undoes the whole group. Alone, it fails only its own caller.
    await commitTogether(books, jobs).catch(() => commitOneByOne(books, jobs));
  }

  return (work) =>
    new Promise((resolve, fail) => {
      async function run(db: BooksDatabase): Promise<() => void> {
        const result = await work(db);
        return () => resolve(result);
      }
      waiting.push({ run, fail });
      const opensGroup = waiting.length % LARGEST_GROUP === 1;
      if (opensGroup) void commitNextGroup();
    });
}
