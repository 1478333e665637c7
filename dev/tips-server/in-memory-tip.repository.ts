import type { NearbyTipQuery, TipRepository } from '@fivetill/backend/src/repositories/storage';
import { calculateDistanceM, HIDDEN_TIP_REPORT_COUNT, type Tip } from '@fivetill/contract';

type TipRecord = { tip: Tip; reporterHashes: Set<string> };

export class InMemoryTipRepository implements TipRepository {
  private readonly recordsById: Map<string, TipRecord>;

  constructor(tips: Tip[]) {
    this.recordsById = new Map(tips.map((tip) => [tip.id, { tip, reporterHashes: new Set() }]));
  }

  async findNearbyTipsAsJson(query: NearbyTipQuery): Promise<string> {
    const tips = [...this.recordsById.values()]
      .filter(({ tip }) => tip.reports < HIDDEN_TIP_REPORT_COUNT)
      .filter(({ tip }) => query.category === null || tip.category === query.category)
      .map(({ tip }) => ({ tip, distanceM: calculateDistanceM(query.center, tip) }))
      .filter(({ distanceM }) => distanceM <= query.radiusM)
      .sort((first, second) => first.distanceM - second.distanceM)
      .slice(0, query.maxCount)
      .map(({ tip }) => tip);
    return JSON.stringify(tips);
  }

  async findTip(tipId: string): Promise<Tip | null> {
    return this.recordsById.get(tipId)?.tip ?? null;
  }

  async insertTip(tip: Tip): Promise<boolean> {
    if (this.recordsById.has(tip.id)) return false;
    this.recordsById.set(tip.id, { tip, reporterHashes: new Set() });
    return true;
  }

  async deleteTip(tipId: string, authorHash: string): Promise<void> {
    if (this.recordsById.get(tipId)?.tip.authorHash === authorHash) this.recordsById.delete(tipId);
  }

  async hasReport(tipId: string, reporterHash: string): Promise<boolean> {
    return this.recordsById.get(tipId)?.reporterHashes.has(reporterHash) ?? false;
  }

  async insertReport(tipId: string, reporterHash: string): Promise<boolean> {
    const record = this.recordsById.get(tipId);
    if (!record || record.reporterHashes.has(reporterHash)) return false;
    record.reporterHashes.add(reporterHash);
    record.tip = { ...record.tip, reports: record.tip.reports + 1 };
    return true;
  }
}
