import type { Request, Response } from 'express';

import type { TipService } from '../../services/tip.service';
import { parseNewTip, parseTipId, parseTipListQuery } from '../../validators/tip.validator';
import type { AuthenticatedResponse } from '../middleware/auth.middleware';

export class TipController {
  constructor(private readonly tipService: TipService) {}

  async listTips(request: Request, response: Response): Promise<void> {
    const { geohash6, category } = parseTipListQuery(request.query);
    const tipsJson = await this.tipService.findNearbyTipsAsJson(geohash6, category);
    response.set('Cache-Control', 'no-store').type('json').send(tipsJson);
  }

  async postTip(request: Request, response: AuthenticatedResponse): Promise<void> {
    const tip = await this.tipService.postTip(response.locals.token, parseNewTip(request.body));
    response.status(201).json(tip);
  }

  async reportTip(request: Request, response: AuthenticatedResponse): Promise<void> {
    await this.tipService.reportTip(response.locals.token, parseTipId(request.params.id));
    response.status(204).end();
  }

  async deleteTip(request: Request, response: AuthenticatedResponse): Promise<void> {
    await this.tipService.deleteTip(response.locals.token, parseTipId(request.params.id));
    response.status(204).end();
  }
}
