import cors from 'cors';
import express, { type Express } from 'express';

import { createInMemoryTipsApp } from './create-in-memory-tips-app';
import { buildSampleTips } from './sample-tips';

/** Creates the in-memory app with sample tips, and with CORS for the browser preview. */
export function createPreviewTipsApp(): Express {
  const app = express();
  app.use(cors({ exposedHeaders: ['Retry-After'] }));
  app.use(createInMemoryTipsApp({ tips: buildSampleTips(Date.now()) }));
  return app;
}
