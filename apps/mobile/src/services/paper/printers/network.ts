import { inChunks, type Link, type OnReply } from './link';

import type TcpSockets from 'react-native-tcp-socket';

export const RAW_PRINTING_PORT = 9100;

const CONNECT_TIMEOUT_MS = 5000;
/** Each chunk that goes out starts this wait afresh, so a long job is not cut short. */
const IDLE_TIMEOUT_MS = 15_000;
const CHUNK_BYTES = 8192;

export async function openNetworkLink(
  tcp: Pick<typeof TcpSockets, 'createConnection'>,
  printer: { host: string; port: number },
  onReply: OnReply,
): Promise<Link> {
  const socket = tcp.createConnection({ ...printer, connectTimeout: CONNECT_TIMEOUT_MS }, () =>
    socket.setTimeout(IDLE_TIMEOUT_MS),
  );
  socket.setTimeout(CONNECT_TIMEOUT_MS);
  socket.on('data', (data) => typeof data !== 'string' && onReply(data));

  const broken = new Promise<Error>((resolve) => {
    socket.on('error', resolve);
    socket.on('close', () => resolve(new Error('The printer closed the connection')));
    socket.on('timeout', () => resolve(new Error('The printer timed out')));
  });

  async function untilDone(start: (done: (error?: Error) => void) => void): Promise<void> {
    const error = await Promise.race([broken, new Promise<Error | undefined>(start)]);
    if (!error) return;
    socket.destroy();
    throw error;
  }

  await untilDone((done) => socket.on('connect', () => done()));
  return {
    twoWay: true,
    async write(bytes) {
      for (const chunk of inChunks(bytes, CHUNK_BYTES)) {
        await untilDone((done) => socket.write(chunk, undefined, done));
      }
    },
    close: async () => socket.end(),
  };
}
