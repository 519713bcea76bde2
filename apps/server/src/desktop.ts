import path from 'node:path';
import { fileURLToPath } from 'node:url';

import fastifyStatic from '@fastify/static';

import type { FastifyInstance } from 'fastify';

export const DESKTOP_BUILD = fileURLToPath(new URL('../../desktop/dist', import.meta.url));

/** Serves the built desktop app at `/`. It routes by hash, so it needs no fallback page. */
export async function serveDesktop(app: FastifyInstance, root: string): Promise<void> {
  const hashedAssets = path.join(root, 'assets', path.sep);
  await app.register(fastifyStatic, {
    root,
    cacheControl: false,
    setHeaders(response, file) {
      const rule = file.startsWith(hashedAssets) ? 'max-age=31536000, immutable' : 'no-cache';
      response.setHeader('cache-control', rule);
    },
  });
}
