import { buildApp } from './app';
import { codeRules } from './auth/code-rules';
import { DESKTOP_BUILD, serveDesktop } from './desktop';
import { claimDataFolder, closeOnSignal } from './lifecycle';
import { readSettings, settingsSchema } from './settings';
import { httpGateway } from './sms/http-gateway';

const settings = readSettings(settingsSchema);
const data = await claimDataFolder(settings.DATA_DIR);

const services = {
  ...data,
  clock: Date,
  sms: httpGateway(settings),
  codeRules: codeRules(settings.CODES_PER_HOUR),
};
const app = await buildApp(services, {
  logger: { level: settings.LOG_LEVEL },
  trustProxy: settings.TRUSTED_PROXIES,
  requestsPerMinute: settings.REQUESTS_PER_MINUTE,
});
await serveDesktop(app, DESKTOP_BUILD);

closeOnSignal(app, data);
await app.listen({ host: settings.HOST, port: settings.PORT });
