import fc from 'fast-check';
import { v7 } from 'uuid';
import { expect, onTestFinished, test } from 'vitest';

import { saveMedia, versionFromRow } from '@bahi/core/books';
import { updateBusiness } from '@bahi/core/business';
import { OWNER_PHONE, rupees } from '@bahi/core/test/shop';

import { callerIn, callerWith, naming } from './caller';
import { PNG } from './images';
import { buildTestServer } from './server';
import { BILLER_PHONE, openWorld } from './world';

const OTHER_OWNER = '+919800000003';

const OPEN_ROUTES = [
  'GET /health',
  'POST /auth/otp/request',
  'POST /auth/otp/verify',
  'POST /auth/refresh',
  'POST /auth/signout',
];

/** Every other route, with who may call it. */
const ROUTES = [
  { route: 'GET /roles', openTo: 'anyone signed in' },
  { route: 'POST /businesses', openTo: 'members', body: { deviceName: 'Script' } },
  { route: 'POST /devices', openTo: 'members', body: { deviceName: 'Script' } },
  { route: 'POST /sync/push', openTo: 'members', body: { changes: [] } },
  { route: 'GET /sync/pull', openTo: 'members' },
  { route: 'GET /media/:key', openTo: 'members' },
  { route: 'PUT /media/:key', openTo: 'owners', body: Buffer.from(PNG, 'base64') },
  { route: 'GET /history/:id', openTo: 'owners' },
  { route: 'GET /devices', openTo: 'owners' },
  { route: 'DELETE /devices/:id', openTo: 'owners' },
  { route: 'GET /staff', openTo: 'owners' },
  { route: 'PUT /staff/:phone', openTo: 'owners', body: { role: 'owner' } },
  { route: 'DELETE /staff/:phone', openTo: 'owners' },
];

async function shopWithLogo() {
  const world = await openWorld();
  const { server, a } = world;
  const logoKey = await saveMedia(a.books, { base64: PNG });
  await updateBusiness(a.books, { logoKey });
  await a.office.saveStaff({ phone: BILLER_PHONE, name: '', role: 'biller' });
  await a.sync();

  const filledIn = (route: string) =>
    route
      .replace(':key', logoKey)
      .replace(':id', a.books.device.id)
      .replace(':phone', '9800000004');

  async function statusesFor(call: ReturnType<typeof callerWith>) {
    const statuses: Record<string, number> = {};
    for (const { route, body } of ROUTES) {
      const headers = Buffer.isBuffer(body) ? { 'content-type': 'image/png' } : undefined;
      statuses[route] = (await call(filledIn(route), body, headers)).statusCode;
    }
    return statuses;
  }

  const callerAs = (phone: string) => callerIn(server, a.books.businessId, phone);
  return { ...world, filledIn, statusesFor, callerAs };
}

function allowing(groups: string[], refusal = 403) {
  return Object.fromEntries(
    ROUTES.map(({ route, openTo }) => [route, groups.includes(openTo) ? 200 : refusal]),
  );
}

test('the table names every route that the server has', async () => {
  const { app, close } = await buildTestServer();
  onTestFinished(close);

  const methods = app.printRoutes().match(/\b(GET|POST|PUT|PATCH|DELETE)\b/g);

  expect(methods).toHaveLength(OPEN_ROUTES.length + ROUTES.length);
});

test('an owner may call every route', async () => {
  const { statusesFor, callerAs } = await shopWithLogo();

  const statuses = await statusesFor(await callerAs(OWNER_PHONE));

  expect(statuses).toEqual(allowing(['anyone signed in', 'members', 'owners']));
});

test("a biller may call none of the owner's routes", async () => {
  const { statusesFor, callerAs } = await shopWithLogo();

  const statuses = await statusesFor(await callerAs(BILLER_PHONE));

  expect(statuses).toEqual(allowing(['anyone signed in', 'members']));
});

test("a removed biller may call none of the business's routes", async () => {
  const { a, statusesFor, callerAs } = await shopWithLogo();
  const call = await callerAs(BILLER_PHONE);

  await a.office.removeStaff(BILLER_PHONE);

  expect(await statusesFor(call)).toEqual(allowing(['anyone signed in']));
});

test("another shop's owner may call none of the business's routes", async () => {
  const { addPhone, statusesFor, callerAs } = await shopWithLogo();
  const neighbour = await addPhone(OTHER_OWNER);
  await neighbour.addBusiness('Next door');
  await neighbour.sync();

  expect(await statusesFor(await callerAs(OTHER_OWNER))).toEqual(allowing(['anyone signed in']));
});

test('a stranger may call no route', async () => {
  const { server, a, statusesFor } = await shopWithLogo();

  const statuses = await statusesFor(
    callerWith(server, naming(a.books.businessId, a.books.device.id)),
  );

  expect(statuses).toEqual(allowing([], 401));
});

const junk = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(null, '', -1, 0.5, 2 ** 53, 1e308, '\u0000', '\ud800', 'x'.repeat(3000), [], {}),
);

test('a malformed body gets a 4xx', async () => {
  const { filledIn, callerAs } = await shopWithLogo();
  const call = await callerAs(OWNER_PHONE);
  const route = fc.constantFrom(
    ...OPEN_ROUTES.filter((open) => /otp|refresh/.test(open)),
    ...ROUTES.filter(({ body }) => body).map((each) => filledIn(each.route)),
  );
  const notText = junk.filter((value) => typeof value !== 'string');
  const wrongFields = fc.record({
    phone: junk,
    code: junk,
    refreshToken: junk,
    role: junk,
    deviceName: notText,
    changes: fc.oneof(fc.string(), fc.array(junk, { minLength: 1 })),
  });
  const body = fc.oneof(
    fc.string(),
    fc.oneof(junk, wrongFields).map((value) => JSON.stringify(value)),
  );
  const type = fc.constantFrom(
    'application/json',
    'application/json',
    'text/plain',
    'image/png',
    ';',
  );

  const isRefused = fc.asyncProperty(route, body, type, async (route, body, type) => {
    const { statusCode } = await call(route, body, { 'content-type': type });
    expect(String(statusCode)).toMatch(/^4/);
  });
  await fc.assert(isRefused, { numRuns: 1000 });
});

function pathsIn(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, inner]) => [
    [key],
    ...pathsIn(inner).map((path) => [key, ...path]),
  ]);
}

function withValueAt(target: unknown, [key, ...rest]: string[], value: unknown): unknown {
  if (key === undefined) return value;
  const copy = structuredClone(target) as Record<string, unknown>;
  copy[key] = withValueAt(copy[key], rest, value);
  return copy;
}

test('a record with junk in any one field never breaks the server or the next restore', async () => {
  const { a, bulb, customer, addPhone, callerAs } = await shopWithLogo();
  await a.shop.sell(bulb, 1, { party: customer });
  await a.shop.pay(customer, rupees(50));
  const call = await callerAs(OWNER_PHONE);
  const rows = await a.books.db.selectFrom('records').selectAll().execute();
  const places = rows
    .map((row) => versionFromRow(row))
    .flatMap((version) => pathsIn(version).map((path) => ({ version, path })));

  const isSurvived = fc.asyncProperty(fc.constantFrom(...places), junk, async (place, value) => {
    const change = withValueAt({ ...place.version, id: v7() }, place.path, value);
    expect((await call('POST /sync/push', { changes: [change] })).statusCode).toBeLessThan(500);
  });
  await fc.assert(isSurvived, { numRuns: 1000 });

  expect((await addPhone()).state.stage).toBe('open');
  expect((await addPhone(BILLER_PHONE)).state.stage).toBe('open');
});
