import { v7 } from 'uuid';
import { expect, test } from 'vitest';

import { HEADERS, type Tokens } from '@bahi/core/sync';
import { OWNER_PHONE } from '@bahi/core/test/shop';

import { bearer, callerWith, logIn } from './caller';
import { serverForTest } from './world';
import { codeRules } from '../src/auth/code-rules';
import { DAY, HOUR, MINUTE, SECOND } from '../src/durations';

import type { TestServerOptions } from './server';

/** A server with the real limits on codes. */
async function openDoor(options: TestServerOptions = {}) {
  const server = await serverForTest({ codeRules: codeRules(), ...options });
  const call = callerWith(server);
  const rightCode = () => server.codeFor(OWNER_PHONE);
  return {
    server,
    call,
    rightCode,
    wrongCode: () => (rightCode() === '000000' ? '111111' : '000000'),
    request: (phone = OWNER_PHONE) => call('POST /auth/otp/request', { phone }),
    verify: (code: string) => call('POST /auth/otp/verify', { phone: OWNER_PHONE, code }),
    refresh: ({ refreshToken }: Tokens) => call('POST /auth/refresh', { refreshToken }),
    statusWith: async (tokens: Tokens) =>
      (await call('GET /roles', undefined, bearer(tokens))).statusCode,
  };
}

test('a code works once', async () => {
  const { request, verify, rightCode } = await openDoor();
  await request();

  expect((await verify(rightCode())).statusCode).toBe(200);
  expect((await verify(rightCode())).json().code).toBe('sync.codeExpired');
});

test('a code lasts five minutes', async () => {
  const { server, request, verify, rightCode } = await openDoor();
  await request();

  server.clock.advance(5 * MINUTE);

  expect((await verify(rightCode())).json().code).toBe('sync.codeExpired');
});

test('a code allows five tries, even when they are sent together', async () => {
  const { request, verify, rightCode, wrongCode } = await openDoor();
  await request();

  const replies = await Promise.all(Array.from({ length: 20 }, () => verify(wrongCode())));

  const triesLeft = replies.flatMap((reply) => reply.json().details.triesLeft ?? []);
  expect(triesLeft.sort()).toEqual([0, 1, 2, 3, 4]);
  expect((await verify(rightCode())).json().code).toBe('sync.codeExpired');
});

test('a number waits 30 seconds for another code, however it is spelt', async () => {
  const { server, request } = await openDoor();
  await request('+919800000001');

  server.clock.advance(10 * SECOND);

  expect((await request('098000 00001')).json()).toEqual({
    code: 'sync.waitForCode',
    details: { seconds: 20 },
  });
});

test('a number gets ten codes a day', async () => {
  const { server, request } = await openDoor();
  for (let codes = 0; codes < 10; codes += 1) {
    expect((await request()).statusCode).toBe(200);
    server.clock.advance(MINUTE);
  }

  expect((await request()).json().code).toBe('sync.tooManyCodes');

  server.clock.advance(DAY);
  expect((await request()).statusCode).toBe(200);
});

test('one address gets sixty codes an hour', async () => {
  const { request } = await openDoor();

  const replies = await Promise.all(
    Array.from({ length: 61 }, (_, index) => request(String(9_800_000_100 + index))),
  );

  expect(replies.filter((reply) => reply.statusCode === 429)).toHaveLength(1);
});

test('the server sends no more codes in an hour than it is set to', async () => {
  const { request } = await openDoor({ codeRules: codeRules(2) });
  await request('9800000101');
  await request('9800000102');

  expect((await request('9800000103')).json().code).toBe('sync.tooBusy');
});

test('asking for a code does not reveal whether the number has an account', async () => {
  const { server, request } = await openDoor();
  await logIn(server, OWNER_PHONE);
  server.clock.advance(HOUR);

  expect((await request(OWNER_PHONE)).body).toBe((await request('9800000009')).body);
});

test('the user is told when the gateway refuses the SMS', async () => {
  const { request } = await openDoor({ sms: { sendCode: async () => 'refused' } });

  expect((await request()).json().code).toBe('sync.smsFailed');
});

test('the old tokens stop working once the new ones are used', async () => {
  const { server, refresh, statusWith } = await openDoor();
  const old = await logIn(server, OWNER_PHONE);

  expect(await statusWith((await refresh(old)).json())).toBe(200);

  expect(await statusWith(old)).toBe(401);
  expect((await refresh(old)).statusCode).toBe(401);
});

test('a refresh that arrives late does not spoil the one that was answered', async () => {
  const { server, refresh, statusWith } = await openDoor();
  const old = await logIn(server, OWNER_PHONE);
  const answered = (await refresh(old)).json();

  await refresh(old);

  expect(await statusWith(answered)).toBe(200);
});

test('signing out ends both tokens at once', async () => {
  const { server, call, refresh, statusWith } = await openDoor();
  const tokens = await logIn(server, OWNER_PHONE);

  await call('POST /auth/signout', undefined, bearer(tokens));

  expect(await statusWith(tokens)).toBe(401);
  expect((await refresh(tokens)).statusCode).toBe(401);
});

test('a login cannot move to another device', async () => {
  const { server } = await openDoor();
  const call = callerWith(server, bearer(await logIn(server, OWNER_PHONE)));
  await call('GET /roles', undefined, { [HEADERS.device]: v7() });

  expect((await call('GET /roles', undefined, { [HEADERS.device]: v7() })).statusCode).toBe(401);
});

test('neither the database nor the log holds a code or a token', async () => {
  const log: string[] = [];
  const logger = {
    level: 'trace',
    base: null,
    stream: { write: (line: string) => log.push(line) },
  };
  const { server, request, verify, rightCode, statusWith } = await openDoor({ logger });
  const { accounts } = server.services;
  await request();
  const codes = await accounts.selectFrom('codes').selectAll().execute();
  const tokens: Tokens = (await verify(rightCode())).json();
  await statusWith(tokens);

  const kept = JSON.stringify([
    log,
    codes,
    await accounts.selectFrom('tokens').selectAll().execute(),
  ]);

  expect(kept).toContain('/auth/otp/verify');
  expect(kept).not.toMatch(
    new RegExp(`\\b${rightCode()}\\b|${tokens.token}|${tokens.refreshToken}`),
  );
});

test('an address that calls too often is slowed down', async () => {
  const { call } = await openDoor({ requestsPerMinute: 2 });
  await call('GET /health');
  await call('GET /health');

  const reply = await call('GET /roles');

  expect([reply.statusCode, reply.json().code]).toEqual([429, 'sync.tooBusy']);
});
