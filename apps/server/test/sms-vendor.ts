import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

import type { AddressInfo } from 'node:net';

/** Stands in for a vendor's HTTP API on loopback, and keeps what it is sent. */
export async function smsVendor(answer: { status: number; body: string } | 'hangUp') {
  const requests: { url?: string; headers: http.IncomingHttpHeaders; body: string }[] = [];
  const vendor = http.createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await text(request) });
    if (answer === 'hangUp') response.destroy();
    else response.writeHead(answer.status).end(answer.body);
  });
  await once(vendor.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => vendor.close().closeAllConnections());

  return { url: `http://127.0.0.1:${(vendor.address() as AddressInfo).port}/send`, requests };
}
