import { createApp } from '@fivetill/backend/app';
import { createLogger } from '@fivetill/backend/src/lib/logger';
import type { Tip } from '@fivetill/contract';
import type { Express } from 'express';

import { createInMemoryStorage } from './in-memory-storage';

/** Creates the production Express app on in-memory storage that initially contains `tips`. */
export function createInMemoryTipsApp({ tips }: { tips?: Tip[] } = {}): Express {
  return createApp({
    storage: createInMemoryStorage(tips),
    logger: createLogger('error', process.stderr),
  });
}
