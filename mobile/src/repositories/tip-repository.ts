import type { Outbox } from '@/domain/tips/outbox';
import { isOutbox, isStringArray } from '@/domain/tips/type-guards';
import type { TipAdapters } from '@/ports/tips';

import { TipDocument, type DocumentFormat } from './tip-document';

const OUTBOX_FORMAT: DocumentFormat<Outbox> = {
  key: 'tips.outbox',
  version: 1,
  emptyData: { entries: [], ownTipIds: [] },
  isValid: isOutbox,
};

const HIDDEN_TIP_IDS_FORMAT: DocumentFormat<string[]> = {
  key: 'tips.hiddenTipIds',
  version: 1,
  emptyData: [],
  isValid: isStringArray,
};

const TOKENS_FORMAT: DocumentFormat<string[]> = {
  key: 'tips.tokens',
  version: 1,
  emptyData: [],
  isValid: isStringArray,
};

export type TipRepository = {
  outbox: TipDocument<Outbox>;
  /** The tips that the user reported or deleted. */
  hiddenTipIds: TipDocument<string[]>;
  /** The current token, then the tokens that it replaced. */
  tokens: TipDocument<string[]>;
};

export function createTipRepository({ storage, secureStorage }: TipAdapters): TipRepository {
  return {
    outbox: new TipDocument(storage, OUTBOX_FORMAT),
    hiddenTipIds: new TipDocument(storage, HIDDEN_TIP_IDS_FORMAT),
    tokens: new TipDocument(secureStorage, TOKENS_FORMAT),
  };
}
