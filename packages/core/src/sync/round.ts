import { exchange, type Round } from './exchange';
import { ask, hasCode, inGeneration } from './http';
import { joinReply } from './protocol';
import { readReplica, updateReplica } from './replica';
import { enterGeneration } from './start-over';

async function join(round: Round, url: '/businesses' | '/devices'): Promise<void> {
  const replica = await readReplica(round.books);
  const data = { deviceName: round.deviceName, suffix: replica.suffix };
  const send = inGeneration(round.send, replica.generation);
  const { suffix, generation } = await ask(send, joinReply, { method: 'POST', url, data });
  await updateReplica(round.books, { suffix, generation: replica.generation ?? generation });
}

async function joinAndExchange(round: Round): Promise<void> {
  const { generation, complete } = await readReplica(round.books);
  // Books that are complete without ever having met the server were made on this device.
  if (generation === null) await join(round, complete ? '/businesses' : '/devices');
  await exchange(round);
}

/** Puts right what a device can by itself when the server does not know it, or has been restored. */
async function recoverFrom(error: unknown, round: Round): Promise<void> {
  if (hasCode(error, 'sync.serverRestored')) {
    await enterGeneration(round.books, String(error.details.generation));
    await round.onBooksChanged();
  } else if (hasCode(error, 'sync.unknownDevice')) {
    await join(round, '/devices');
  } else if (hasCode(error, 'sync.unknownBusiness') && round.books.user.role === 'owner') {
    await join(round, '/businesses');
  } else {
    throw error;
  }
}

/** A server that lost its disk needs two: one to join again, and one for its new generation. */
const MOST_RECOVERIES = 2;

export async function runRound(round: Round): Promise<void> {
  for (let recoveries = 0; recoveries < MOST_RECOVERIES; recoveries += 1) {
    try {
      return await joinAndExchange(round);
    } catch (error) {
      await recoverFrom(error, round);
    }
  }
  return joinAndExchange(round);
}
