import { z } from 'zod';

import { checked } from '@bahi/core/problems';
import { accountPhone, RESEND_CODE_SECONDS } from '@bahi/core/sync';
import { latinDigits } from '@bahi/core/text';

import { bearerOf } from './caller';
import { redeemCode, sendCode, voidAllCodes } from './codes';
import { beginLogin, endLogin, refreshLogin } from './tokens';

import type { Services } from '../services';
import type { FastifyInstance } from 'fastify';

const requestBody = z.object({ phone: z.string('sync.notAMobile') });
const verifyBody = requestBody.extend({
  code: z
    .string('sync.notACode')
    .trim()
    .overwrite(latinDigits)
    .regex(/^\d{6}$/, 'sync.notACode'),
});
const refreshBody = z.object({ refreshToken: z.string() });

export function addAuthRoutes(app: FastifyInstance, services: Services): void {
  app.addHook('onReady', () => voidAllCodes(services));

  app.post('/auth/otp/request', async (request) => {
    const phone = accountPhone(checked(requestBody, request.body).phone);
    await sendCode(services, phone, request.ip);
    return { resendAfterSeconds: RESEND_CODE_SECONDS };
  });

  app.post('/auth/otp/verify', async (request) => {
    const body = checked(verifyBody, request.body);
    const phone = accountPhone(body.phone);
    await redeemCode(services, phone, body.code);
    return beginLogin(services, phone);
  });

  app.post('/auth/refresh', async (request) =>
    refreshLogin(services, checked(refreshBody, request.body).refreshToken),
  );

  app.post('/auth/signout', async (request) => {
    await endLogin(services, bearerOf(request));
    return {};
  });
}
