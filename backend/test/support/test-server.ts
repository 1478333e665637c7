import type { RequestListener } from 'node:http';

import { ApiClient } from './api-client';
import { registerCleanup } from './cleanup';
import { createApp, type AppOptions } from '../../app';
import { startHttpServer } from '../../src/lib/http-server';
import { createLogger } from '../../src/lib/logger';
import type { Storage } from '../../src/repositories/storage';

export const SILENT_LOGGER = createLogger('silent');

/** Serves `app` on loopback until the current test ends. */
export async function serveApp(app: RequestListener) {
  const server = await startHttpServer(app, { port: 0, host: '127.0.0.1' });
  registerCleanup(server.close);
  return new ApiClient(server.port);
}

export function startApi(storage: Storage, options: Partial<AppOptions> = {}) {
  return serveApp(createApp({ storage, logger: SILENT_LOGGER, ...options }));
}
