import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, onTestFinished, test, vi } from 'vitest';

import { sendTo } from '@bahi/core/sync';

import { SECOND } from '../src/durations';

import type { AddressInfo } from 'node:net';

test('a server that never answers is given up on after 15 seconds', async () => {
  const silent = createServer().listen(0, '127.0.0.1');
  await once(silent, 'listening');
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => {
    vi.useRealTimers();
    silent.close().closeAllConnections();
  });
  const send = sendTo(`http://127.0.0.1:${(silent.address() as AddressInfo).port}`);

  const reply = send({ method: 'POST', url: '/auth/otp/request', proxy: false });
  await once(silent, 'request');
  vi.advanceTimersByTime(15 * SECOND);

  await expect(reply).rejects.toThrow('sync.timedOut');
});
