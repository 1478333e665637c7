import type { Coordinates } from '@fivetill/contract';

export type LocationProvider = {
  /** Resolves to null without permission, or without a fix in time. Never shows a prompt. */
  getPosition(): Promise<Coordinates | null>;
};
