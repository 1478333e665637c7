import { lightFormat } from 'date-fns/lightFormat';
import Papa from 'papaparse';

import { formatPlainAmount } from '@/domain/money';
import type { EndedSession } from '@/domain/session';
import { countMinutes } from '@/domain/time';

import { formatAmountField } from './field-parsers';

const COLUMN_NAMES = [
  'Arrived',
  'Left',
  'Spot',
  'Duration (min)',
  'Estimated',
  'Paid',
  'Currency',
  'Note',
];
const DATE_TIME_PATTERN = 'yyyy-MM-dd HH:mm';
/** Without it, Excel decodes the file in a legacy code page and garbles accents. */
const BYTE_ORDER_MARK = '\uFEFF';
/** papaparse's default pattern misses a formula that contains a line break. */
const FORMULA_START = /^[=+\-@\t\r]/;

export type ExportedSession = Pick<
  EndedSession,
  'arrivalAt' | 'endedAt' | 'spotName' | 'estimatedCost' | 'paidAmount' | 'currency' | 'note'
>;

export function formatSessionsCsv(sessions: ExportedSession[]): string {
  const data = sessions.map((session) => [
    lightFormat(session.arrivalAt, DATE_TIME_PATTERN),
    lightFormat(session.endedAt, DATE_TIME_PATTERN),
    session.spotName,
    countMinutes(session.arrivalAt, session.endedAt),
    formatPlainAmount(session.estimatedCost, session.currency),
    formatAmountField(session.paidAmount, session.currency),
    session.currency,
    session.note,
  ]);
  return (
    BYTE_ORDER_MARK +
    Papa.unparse({ fields: COLUMN_NAMES, data }, { escapeFormulae: FORMULA_START })
  );
}
