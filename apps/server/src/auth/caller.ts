import { z } from 'zod';

import { checked, Problem } from '@bahi/core/problems';
import { HEADERS } from '@bahi/core/sync';

import { phoneOfToken } from './tokens';

import type { Services } from '../services';
import type { AccountTables } from '../storage/accounts';
import type { Role } from '@bahi/core/books';
import type { FastifyRequest } from 'fastify';

// Every route but sign-in and health begins with one of these. They read the database each time,
// so a sign-out or a removal takes effect on the next call.

/** Someone signed in, with the business and device they name. Nothing says yet that they belong. */
export interface Visitor {
  phone: string;
  businessId: string;
  deviceId: string;
}

/** Someone who has a role in the business, on a device that has joined it. */
export interface Member extends Visitor {
  role: Role;
  device: AccountTables['devices'];
}

const deviceHeader = z.object({ [HEADERS.device]: z.uuid().optional() });
const visitorHeaders = z.object({ [HEADERS.business]: z.uuid(), [HEADERS.device]: z.uuid() });
const generationHeader = z.object({ [HEADERS.generation]: z.string().max(64).optional() });

export function bearerOf(request: FastifyRequest): string {
  return request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
}

/** The generation that the device last met. One that names none has met no other. */
export function generationOf(services: Services, request: FastifyRequest): string {
  return checked(generationHeader, request.headers)[HEADERS.generation] ?? services.generation;
}

export function phoneOf(services: Services, request: FastifyRequest): Promise<string> {
  const deviceId = checked(deviceHeader, request.headers)[HEADERS.device] ?? null;
  return phoneOfToken(services, bearerOf(request), deviceId);
}

export async function visitorOf(services: Services, request: FastifyRequest): Promise<Visitor> {
  const phone = await phoneOf(services, request);
  const headers = checked(visitorHeaders, request.headers);
  return { phone, businessId: headers[HEADERS.business], deviceId: headers[HEADERS.device] };
}

/** The three refusals differ because only a removed role may take books off a phone. */
export async function roleOf({ accounts }: Services, visitor: Visitor): Promise<Role> {
  const held = await accounts
    .selectFrom('roles')
    .select('role')
    .where('businessId', '=', visitor.businessId)
    .where('phone', '=', visitor.phone)
    .executeTakeFirst();
  if (held?.role) return held.role;
  if (held) throw new Problem('sync.roleRemoved');

  const business = await accounts
    .selectFrom('businesses')
    .select('id')
    .where('id', '=', visitor.businessId)
    .executeTakeFirst();
  throw new Problem(business ? 'sync.noAccess' : 'sync.unknownBusiness');
}

export async function memberOf(services: Services, request: FastifyRequest): Promise<Member> {
  const visitor = await visitorOf(services, request);
  const role = await roleOf(services, visitor);
  const device = await services.accounts
    .selectFrom('devices')
    .selectAll()
    .where('businessId', '=', visitor.businessId)
    .where('id', '=', visitor.deviceId)
    .executeTakeFirst();
  if (device?.phone !== visitor.phone || device.removed) throw new Problem('sync.unknownDevice');
  return { ...visitor, role, device };
}

export function requireOwner(member: Member): Member {
  if (member.role !== 'owner') throw new Problem('common.ownerOnly');
  return member;
}

export async function ownerOf(services: Services, request: FastifyRequest): Promise<Member> {
  return requireOwner(await memberOf(services, request));
}
