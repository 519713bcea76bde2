import { expect, test } from 'vitest';

import { smsVendor } from './sms-vendor';
import { httpGateway } from '../src/sms/http-gateway';
import { smsSettingsSchema } from '../src/sms/settings';

const SMS_FIELDS = JSON.stringify({ to: '91{phone}', text: 'Code: {code}', password: 'a&b' });

async function sendWith(settings: object, answer: Parameters<typeof smsVendor>[0]) {
  const vendor = await smsVendor(answer);
  const gateway = httpGateway(
    smsSettingsSchema.parse({ SMS_URL: vendor.url, SMS_FIELDS, ...settings }),
  );
  return { outcome: await gateway.sendCode('+919800000001', '042517'), requests: vendor.requests };
}

const OK = { status: 200, body: 'Success "1"' };
const FILLED_IN = { to: '919800000001', text: 'Code: 042517', password: 'a&b' };

function fieldsOf(encoded = '') {
  return Object.fromEntries(new URLSearchParams(encoded));
}

test('the fields go as a form unless told', async () => {
  const { outcome, requests } = await sendWith({}, OK);

  expect(outcome).toBe('accepted');
  expect(fieldsOf(requests[0]?.body)).toEqual(FILLED_IN);
});

test('a GET carries the fields in its query', async () => {
  const { requests } = await sendWith({ SMS_METHOD: 'GET' }, OK);

  expect(fieldsOf(requests[0]?.url?.split('?')[1])).toEqual(FILLED_IN);
});

test('JSON goes with the headers that were set', async () => {
  const { requests } = await sendWith({ SMS_ENCODING: 'json', SMS_HEADERS: '{"authkey":"k"}' }, OK);

  expect(requests).toMatchObject([{ headers: { authkey: 'k' }, body: JSON.stringify(FILLED_IN) }]);
});

test.each([
  ['an error status', {}, { status: 403, body: '' }],
  ['another status than the one set', { SMS_ACCEPTED_STATUS: '202' }, OK],
  [
    'a 200 without the text that was set',
    { SMS_ACCEPTED_TEXT: 'Success' },
    { status: 200, body: 'No credit' },
  ],
])('%s is a refusal', async (_, settings, answer) => {
  expect((await sendWith(settings, answer)).outcome).toBe('refused');
});

test('a message that got no answer is not sent again', async () => {
  const { outcome, requests } = await sendWith({}, 'hangUp');

  expect(outcome).toBe('unknown');
  expect(requests).toHaveLength(1);
});

test('fields that leave out the code are refused at start', () => {
  const settings = { SMS_URL: 'http://127.0.0.1/send', SMS_FIELDS: '{"to":"{phone}"}' };

  expect(() => smsSettingsSchema.parse(settings)).toThrow('{code}');
});
