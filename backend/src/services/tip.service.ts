import { randomUUID } from 'node:crypto';

import {
  calculateCellCenter,
  calculateCellHalfDiagonalM,
  encodeGeohash6,
  MAX_NEARBY_TIP_COUNT,
  NEARBY_TIP_RADIUS_M,
  roundCoordinates,
  type NewTipRequest,
  type Tip,
  type TipCategory,
} from '@fivetill/contract';

import type { RateLimitService } from './rate-limit.service';
import { ApiError } from '../errors/api.error';
import { hashAuthor, hashReporter, hashToken } from '../lib/hash';
import { formatStartOfHour } from '../lib/time';
import type { TipRepository } from '../repositories/storage';

/** The half-diagonal and the phone's distance to a tip are each rounded to whole meters. */
const ROUNDING_MARGIN_M = 1;

export class TipService {
  constructor(
    private readonly tipRepository: TipRepository,
    private readonly rateLimitService: RateLimitService,
  ) {}

  /** Searches a circle that covers NEARBY_TIP_RADIUS_M around every position in the cell. */
  findNearbyTipsAsJson(geohash6: string, category: TipCategory | null): Promise<string> {
    return this.tipRepository.findNearbyTipsAsJson({
      center: calculateCellCenter(geohash6),
      radiusM: NEARBY_TIP_RADIUS_M + calculateCellHalfDiagonalM(geohash6) + ROUNDING_MARGIN_M,
      category,
      maxCount: MAX_NEARBY_TIP_COUNT,
    });
  }

  /** A retry with the same id returns the stored tip and does not count toward the limit. */
  async postTip(token: string, newTip: NewTipRequest): Promise<Tip> {
    const tip = buildTip(token, newTip);
    const storedTip =
      (await this.tipRepository.findTip(tip.id)) ?? (await this.storeTip(token, tip));
    if (storedTip?.authorHash !== tip.authorHash) {
      throw new ApiError('conflict', `Tip id ${tip.id} is already in use`);
    }
    return storedTip;
  }

  /** A repeated report changes nothing and does not count toward the limit. */
  async reportTip(token: string, tipId: string): Promise<void> {
    const tip = await this.tipRepository.findTip(tipId);
    if (!tip) throw new ApiError('not_found', `Tip ${tipId} does not exist`);

    const reporterHash = hashReporter(token, tipId);
    if (await this.tipRepository.hasReport(tipId, reporterHash)) return;

    await this.rateLimitService.consumePoint('report', hashToken(token));
    const isInserted = await this.tipRepository.insertReport(tipId, reporterHash);
    if (!isInserted) await this.rateLimitService.refundPoint('report', hashToken(token));
  }

  /** Succeeds if the tip does not exist, so that a retry succeeds too. */
  async deleteTip(token: string, tipId: string): Promise<void> {
    const tip = await this.tipRepository.findTip(tipId);
    if (!tip) return;
    if (tip.authorHash !== hashAuthor(token, tipId)) {
      throw new ApiError('forbidden', `Tip ${tipId} belongs to another token`);
    }
    await this.tipRepository.deleteTip(tipId, tip.authorHash);
  }

  /** Returns `tip`, or the tip that a concurrent request stored first under the same id. */
  private async storeTip(token: string, tip: Tip): Promise<Tip | null> {
    await this.rateLimitService.consumePoint('post', hashToken(token));
    const isInserted = await this.tipRepository.insertTip(tip);
    if (isInserted) return tip;

    await this.rateLimitService.refundPoint('post', hashToken(token));
    return this.tipRepository.findTip(tip.id);
  }
}

function buildTip(token: string, newTip: NewTipRequest): Tip {
  const id = newTip.id ?? randomUUID();
  const coordinates = roundCoordinates(newTip);
  return {
    id,
    geohash6: encodeGeohash6(coordinates),
    ...coordinates,
    category: newTip.category,
    text: newTip.text.trim(),
    createdAt: formatStartOfHour(Date.now()),
    reports: 0,
    authorHash: hashAuthor(token, id),
  };
}
