import axios, { type AxiosRequestConfig, type AxiosResponse, isAxiosError, isCancel } from 'axios';

import { SECOND } from '../durations';

import type { SmsGateway, SmsOutcome } from './gateway';
import type { SmsSettings } from './settings';

/** Shorter than the app's own 15 seconds, so that the app hears how it went. */
const TIMEOUT = 10 * SECOND;

const CONTENT_TYPES = { form: 'application/x-www-form-urlencoded', json: 'application/json' };

function requestFor(settings: SmsSettings, phone: string, code: string): AxiosRequestConfig {
  const { SMS_URL: url, SMS_METHOD: method, SMS_ENCODING: encoding, SMS_HEADERS } = settings;
  // Both values are plain digits, so they are safe inside JSON text.
  const fields: unknown = JSON.parse(
    JSON.stringify(settings.SMS_FIELDS)
      .replaceAll('{phone}', phone.replace('+91', ''))
      .replaceAll('{code}', code),
  );
  if (method === 'GET' || encoding === 'query') {
    return { url, method, headers: SMS_HEADERS, params: fields };
  }
  const headers = { 'content-type': CONTENT_TYPES[encoding], ...SMS_HEADERS };
  return { url, method, headers, data: fields };
}

function isAccepted(settings: SmsSettings, { status, data }: AxiosResponse<string>): boolean {
  const expected = settings.SMS_ACCEPTED_STATUS;
  const hasRightStatus = expected === undefined ? status < 300 : status === expected;
  return hasRightStatus && data.includes(settings.SMS_ACCEPTED_TEXT);
}

/** Sends through any vendor's HTTP API. It never sends twice, whatever happens. */
export function httpGateway(settings: SmsSettings): SmsGateway {
  async function sendCode(phone: string, code: string): Promise<SmsOutcome> {
    try {
      const response = await axios.request<string>({
        ...requestFor(settings, phone, code),
        responseType: 'text',
        maxRedirects: 0,
        signal: AbortSignal.timeout(TIMEOUT),
        validateStatus: null,
      });
      return isAccepted(settings, response) ? 'accepted' : 'refused';
    } catch (error) {
      // An axios error holds the request, password and code included, so it goes no further.
      if (!isAxiosError(error)) throw error;
      return error.code === 'ECONNRESET' || isCancel(error) ? 'unknown' : 'refused';
    }
  }
  return { sendCode };
}
