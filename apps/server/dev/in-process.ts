import { bodyOf, type Send } from '@bahi/core/sync';

import type { FastifyInstance } from 'fastify';

const METHODS = ['GET', 'POST', 'PUT', 'DELETE'] as const;

/** Makes a device's calls through all of the server but its socket. */
export function sendInProcess(app: FastifyInstance): Send {
  return async ({ method, url, headers, params, data, responseType }) => {
    const response = await app.inject({
      method: METHODS.find((known) => known === method),
      url,
      headers,
      query: params,
      payload: data instanceof ArrayBuffer ? Buffer.from(data) : data,
    });
    const isBytes = responseType === 'arraybuffer';
    const body = isBytes ? Uint8Array.from(response.rawPayload).buffer : JSON.parse(response.body);
    return bodyOf({ status: response.statusCode, data: body });
  };
}
