import { v7 } from 'uuid';

import { RECORD_FORMAT } from '@bahi/core/records';
import { HEADERS, type Tokens } from '@bahi/core/sync';

import type { TestServer } from './server';
import type { InjectOptions } from 'fastify';

type Server = Pick<TestServer, 'app' | 'codeFor'>;

/** Calls routes such as `GET /roles` directly, with no app in between. */
export function callerWith({ app }: Server, headers: Record<string, string> = {}) {
  return (route: string, payload?: InjectOptions['payload'], more: Record<string, string> = {}) => {
    const [method, url] = route.split(' ') as [InjectOptions['method'], string];
    return app.inject({ method, url, payload, headers: { ...headers, ...more } });
  };
}

export function bearer({ token }: Tokens) {
  return { authorization: `Bearer ${token}` };
}

export async function logIn(server: Server, phone: string): Promise<Tokens> {
  const call = callerWith(server);
  await call('POST /auth/otp/request', { phone });
  return (await call('POST /auth/otp/verify', { phone, code: server.codeFor(phone) })).json();
}

export function naming(businessId: string, deviceId = v7()) {
  return {
    [HEADERS.business]: businessId,
    [HEADERS.device]: deviceId,
    [HEADERS.format]: String(RECORD_FORMAT),
  };
}

/** Signs in on a new device and asks to join the business, which may well be refused. */
export async function callerIn(server: Server, businessId: string, phone: string) {
  const call = callerWith(server, { ...bearer(await logIn(server, phone)), ...naming(businessId) });
  await call('POST /devices', { deviceName: 'Script' });
  return call;
}
