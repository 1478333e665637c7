import { Router } from 'express';

import type { AuthController } from '../controllers/auth.controller';

export function createAuthRouter(controller: AuthController): Router {
  const router = Router();
  router.post('/auth/anonymous', controller.issueToken.bind(controller));
  return router;
}
