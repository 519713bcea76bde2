import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';

import cors from '@fastify/cors';
import { z } from 'zod';

import { sendInProcess } from './in-process';
import { DEMO_BILLER, DEMO_CODE, DEMO_OWNER, demoCodeRules, loggingSms } from './logins';
import { hasBusinesses, seedDemoShop } from './seed';
import { buildApp, DEFAULT_REQUESTS_PER_MINUTE } from '../src/app';
import { DESKTOP_BUILD, serveDesktop } from '../src/desktop';
import { claimDataFolder, closeOnSignal } from '../src/lifecycle';
import { portSetting, readSettings } from '../src/settings';

const settings = readSettings(
  z.object({
    PORT: portSetting,
    DATA_DIR: z.string().default(fileURLToPath(new URL('../../../.data', import.meta.url))),
  }),
);

function welcome(port: string): string {
  const onLan = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `  From a phone    http://${address}:${port}`);
  return [
    'Pakki Bahi is running.',
    `  Server          http://localhost:${port}`,
    ...onLan,
    '  Phone preview   http://localhost:8081',
    '  Desktop         http://localhost:5173',
    `  Demo owner      ${DEMO_OWNER.replace('+91', '')}, code ${DEMO_CODE}`,
    `  Demo biller     ${DEMO_BILLER.replace('+91', '')}, code ${DEMO_CODE}`,
    'Any other mobile number works too. Its code is printed here.',
  ].join('\n');
}

const data = await claimDataFolder(settings.DATA_DIR);
const services = { ...data, clock: Date, sms: loggingSms, codeRules: demoCodeRules() };
const app = await buildApp(services, {
  logger: { level: 'error' },
  requestsPerMinute: DEFAULT_REQUESTS_PER_MINUTE,
});
// The two previews are served from other ports.
await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'] });
await serveDesktop(app, DESKTOP_BUILD);
closeOnSignal(app, data);

if (!(await hasBusinesses(services))) await seedDemoShop(services, sendInProcess(app));

const address = await app.listen({ host: '0.0.0.0', port: settings.PORT });
console.log(welcome(new URL(address).port));
