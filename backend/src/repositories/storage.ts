import type { Coordinates, Tip, TipCategory } from '@fivetill/contract';

import type { RateLimiters } from '../config/rate-limit.config';

export type NearbyTipQuery = {
  center: Coordinates;
  radiusM: number;
  /** Null matches every category. */
  category: TipCategory | null;
  maxCount: number;
};

export interface TipRepository {
  /** Returns the visible tips in range, nearest first, serialized as a JSON array of Tip. */
  findNearbyTipsAsJson(query: NearbyTipQuery): Promise<string>;
  /** Finds hidden tips too. */
  findTip(tipId: string): Promise<Tip | null>;
  /** Returns false, and changes nothing, if a tip with this id exists. */
  insertTip(tip: Tip): Promise<boolean>;
  /** Deletes the tip and its reports if `authorHash` matches. */
  deleteTip(tipId: string, authorHash: string): Promise<void>;
  hasReport(tipId: string, reporterHash: string): Promise<boolean>;
  /** Atomically stores and counts a report. Returns false if it exists or the tip does not. */
  insertReport(tipId: string, reporterHash: string): Promise<boolean>;
}

export interface TokenRepository {
  insertToken(tokenHash: string): Promise<void>;
  hasToken(tokenHash: string): Promise<boolean>;
}

export interface HealthRepository {
  /** Rejects if the storage cannot serve requests. */
  checkConnections(): Promise<void>;
}

/** All of the server's state. An entry point hands an implementation to `createApp`. */
export type Storage = {
  tipRepository: TipRepository;
  tokenRepository: TokenRepository;
  healthRepository: HealthRepository;
  rateLimiters: RateLimiters;
};
