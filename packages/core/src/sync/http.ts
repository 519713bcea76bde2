import axios, { type AxiosRequestConfig, type AxiosResponse, isAxiosError } from 'axios';

import { Problem } from '../problems';
import { RECORD_FORMAT } from '../records';
import { HEADERS, problemReply } from './protocol';

import type { Books } from '../books';
import type { z } from 'zod';

const TIMEOUT = 15_000;

export type Call = Omit<AxiosRequestConfig, 'headers'> & { headers?: Record<string, string> };

/** Makes one call to the server and gives the body of its reply, or throws a Problem. */
export type Send = <Body = unknown>(call: Call) => Promise<Body>;

export function hasCode(error: unknown, ...codes: Problem['code'][]): error is Problem {
  return error instanceof Problem && codes.includes(error.code);
}

export function asProblem(error: unknown): Problem {
  if (error instanceof Problem) return error;
  const diskIsFull = /disk is full|no space left|QuotaExceeded/i.test(String(error));
  return new Problem(diskIsFull ? 'sync.diskFull' : 'common.unexpected', {}, { cause: error });
}

export function bodyOf<Body>({ status, data }: Pick<AxiosResponse<Body>, 'status' | 'data'>): Body {
  // A 409 is a push that was stored under other numbers than it proposed.
  if (status < 300 || status === 409) return data;

  const refusal = problemReply.safeParse(data);
  if (refusal.success) throw new Problem(refusal.data.code, refusal.data.details);

  // The refusal of an image comes as bytes, and a proxy's as a page, so the status has to do.
  if (status === 401) throw new Problem('sync.signedOut');
  throw new Problem('sync.serverFailed', { status });
}

export function sendTo(serverUrl: string): Send {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: TIMEOUT,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });

  function failToReach(error: unknown): never {
    const timedOut = isAxiosError(error) && error.code === 'ETIMEDOUT';
    // An axios error holds the whole request, token included, so only its words are kept.
    const cause = String(error);
    throw new Problem(timedOut ? 'sync.timedOut' : 'sync.unreachable', {}, { cause });
  }
  return async (call) => bodyOf(await http.request(call).catch(failToReach));
}

/** Checks the reply, since a Wi-Fi sign-in page also answers 200. */
export async function ask<Reply>(send: Send, reply: z.ZodType<Reply>, call: Call): Promise<Reply> {
  const parsed = reply.safeParse(await send(call));
  if (!parsed.success) throw new Problem('sync.serverFailed', {}, { cause: parsed.error });
  return parsed.data;
}

export function withHeaders(send: Send, headers: Record<string, string>): Send {
  return (call) => send({ ...call, headers: { ...headers, ...call.headers } });
}

/** Makes every call name the business, the device and the record format. */
export function sendFor(books: Pick<Books, 'businessId' | 'device'>, send: Send): Send {
  return withHeaders(send, {
    [HEADERS.business]: books.businessId,
    [HEADERS.device]: books.device.id,
    [HEADERS.format]: String(RECORD_FORMAT),
  });
}

export function inGeneration(send: Send, generation: string | null): Send {
  return generation === null ? send : withHeaders(send, { [HEADERS.generation]: generation });
}
