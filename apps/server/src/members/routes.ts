import { z } from 'zod';

import { ROLES } from '@bahi/core/books';
import { checked } from '@bahi/core/problems';
import { field } from '@bahi/core/records';
import { accountPhone } from '@bahi/core/sync';

import { foundBusiness, listRoles } from './businesses';
import { type Arrival, joinDevice, listDevices, removeDevice } from './devices';
import { listStaff, removeStaff, saveStaff } from './staff';
import {
  generationOf,
  memberOf,
  ownerOf,
  phoneOf,
  requireOwner,
  roleOf,
  visitorOf,
} from '../auth/caller';

import type { Services } from '../services';
import type { FastifyInstance, FastifyRequest } from 'fastify';

const joinBody = z.object({
  deviceName: field.shortText,
  suffix: z
    .string()
    .regex(/^[A-Z]{1,3}$/)
    .nullable()
    .default(null),
});
const staffBody = z.object({ role: z.enum(ROLES), name: field.shortText.default('') });

export function addMemberRoutes(app: FastifyInstance, services: Services): void {
  function arrivalOf(request: FastifyRequest): Arrival {
    return { ...checked(joinBody, request.body), generation: generationOf(services, request) };
  }

  app.get('/roles', async (request) => listRoles(services, await phoneOf(services, request)));

  app.post('/businesses', async (request) => {
    const visitor = await visitorOf(services, request);
    const arrival = arrivalOf(request);
    await foundBusiness(services, visitor);
    await roleOf(services, visitor);
    return joinDevice(services, visitor, arrival);
  });

  app.post('/devices', async (request) => {
    const visitor = await visitorOf(services, request);
    await roleOf(services, visitor);
    return joinDevice(services, visitor, arrivalOf(request));
  });

  app.get('/devices', async (request) => ({
    devices: await listDevices(services, await ownerOf(services, request)),
  }));

  app.delete<{ Params: { id: string } }>('/devices/:id', async (request) => {
    const member = await memberOf(services, request);
    if (request.params.id !== member.deviceId) requireOwner(member);
    await removeDevice(services, member, request.params.id);
    return {};
  });

  app.get('/staff', async (request) => {
    const { businessId } = await ownerOf(services, request);
    return { staff: await listStaff(services.accounts, businessId) };
  });

  app.put<{ Params: { phone: string } }>('/staff/:phone', async (request) => {
    const { businessId } = await ownerOf(services, request);
    const phone = accountPhone(request.params.phone);
    await saveStaff(services, businessId, { phone, ...checked(staffBody, request.body) });
    return {};
  });

  app.delete<{ Params: { phone: string } }>('/staff/:phone', async (request) => {
    const { businessId } = await ownerOf(services, request);
    await removeStaff(services, businessId, accountPhone(request.params.phone));
    return {};
  });
}
