import { once } from 'node:events';
import http, { type IncomingMessage, type ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';

import type { Network } from '../src/sync';
import type { AddressInfo } from 'node:net';

/** What happens to a reply once the server has done the work. */
interface Mishap {
  path: string;
  strike(): Promise<'deliver' | 'lose'>;
}

/** A promise together with the function that resolves it. */
function gate() {
  let open = () => {};
  const opened = new Promise<void>((resolve) => {
    open = resolve;
  });
  return { open, opened };
}

/** One device's signal: a loopback proxy in front of a test server, which a test can break. */
export async function openLink(serverUrl: string) {
  const listeners = new Set<() => void>();
  const mishaps: Mishap[] = [];
  const calls: string[] = [];
  const replies: Buffer[] = [];
  let isOnline = true;

  function takeMishap(url: string) {
    const index = mishaps.findIndex(({ path }) => url.startsWith(path));
    return index < 0 ? undefined : mishaps.splice(index, 1)[0];
  }

  async function relay(request: IncomingMessage, response: ServerResponse) {
    const { method, url = '/', headers } = request;
    if (!isOnline) return response.destroy();
    calls.push(`${method} ${url.split('?')[0]}`);

    const mishap = takeMishap(url);
    const sent = await buffer(request);
    const upstream = http.request(serverUrl + url, { method, headers, agent: false }).end(sent);
    const [reply] = (await once(upstream, 'response')) as [IncomingMessage];
    const body = await buffer(reply);
    if ((await mishap?.strike()) === 'lose') return response.destroy();

    replies.push(body);
    return response.writeHead(reply.statusCode ?? 502, reply.headers).end(body);
  }

  const proxy = http.createServer((request, response) => {
    relay(request, response).catch((error) => response.destroy(error));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const network: Network = {
    onReconnect(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    network,
    /** Each call that got through, as `POST /sync/push`. */
    calls,
    /** Every byte of every reply that reached the device. */
    received: () => Buffer.concat(replies).toString(),

    goOffline() {
      isOnline = false;
    },

    goOnline() {
      isOnline = true;
      for (const listener of listeners) listener();
    },

    /** The server does the next such call, and the device never hears. */
    loseNextReply(path: string) {
      mishaps.push({ path, strike: async () => 'lose' });
    },

    /** The server does the next such call, and its reply waits until it is released. */
    holdNextReply(path: string) {
      const [arrival, release] = [gate(), gate()];
      async function strike() {
        arrival.open();
        await release.opened;
        return 'deliver' as const;
      }
      mishaps.push({ path, strike });
      return { held: arrival.opened, release: release.open };
    },

    async close() {
      const closed = once(proxy.close(), 'close');
      proxy.closeAllConnections();
      await closed;
    },
  };
}

export type Link = Awaited<ReturnType<typeof openLink>>;
