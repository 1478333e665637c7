import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import { createAppContainer } from './container';
import { createAuthMiddleware } from './src/api/middleware/auth.middleware';
import { parseJsonBody } from './src/api/middleware/body.middleware';
import { rejectUnknownRoute, sendErrorResponse } from './src/api/middleware/error.middleware';
import { createRequestLogMiddleware } from './src/api/middleware/request-log.middleware';
import { createAuthRouter } from './src/api/routers/auth.router';
import { createDocsRouter } from './src/api/routers/docs.router';
import { createHealthRouter } from './src/api/routers/health.router';
import { createTipRouter } from './src/api/routers/tip.router';
import type { Storage } from './src/repositories/storage';

export type AppOptions = {
  storage: Storage;
  logger: Logger;
  /** The HMAC key for client IPs. It must be the same on every instance. */
  ipHashSecret?: string;
  /** Comma-separated addresses or subnets whose X-Forwarded-For header is trusted. */
  trustedProxies?: string;
};

export function createApp({
  storage,
  logger,
  ipHashSecret = '',
  trustedProxies,
}: AppOptions): Express {
  const { cradle } = createAppContainer(storage, ipHashSecret);
  const app = express();
  app.set('trust proxy', trustedProxies ?? false);
  // Tip lists are not cacheable, so hashing each one for an ETag would be wasted work.
  app.set('etag', false);

  app.use(createRequestLogMiddleware(logger));
  // Upgrading requests would break the OpenAPI page's assets wherever it is served over HTTP.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  app.use(parseJsonBody);

  app.use(createTipRouter(cradle.tipController, createAuthMiddleware(cradle.authService)));
  app.use(createAuthRouter(cradle.authController));
  app.use(createHealthRouter(cradle.healthController));
  app.use(createDocsRouter());

  app.use(rejectUnknownRoute);
  app.use(sendErrorResponse);
  return app;
}
