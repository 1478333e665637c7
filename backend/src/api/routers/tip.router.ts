import { Router } from 'express';

import type { TipController } from '../controllers/tip.controller';
import type { AuthMiddleware } from '../middleware/auth.middleware';

export function createTipRouter(controller: TipController, requireToken: AuthMiddleware): Router {
  const router = Router();
  router.get('/tips', controller.listTips.bind(controller));
  router.post('/tips', requireToken, controller.postTip.bind(controller));
  router.post('/tips/:id/report', requireToken, controller.reportTip.bind(controller));
  router.delete('/tips/:id', requireToken, controller.deleteTip.bind(controller));
  return router;
}
