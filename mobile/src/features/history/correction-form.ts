import type { EndedSession } from '@/domain/session';
import {
  resolveCorrectedTimes,
  validateSessionTimes,
  type SessionTimesError,
} from '@/domain/session-correction';
import { getTimeOfDay, type TimeOfDay } from '@/domain/time';
import type { FormParser } from '@/lib/form-parser';
import type { Clock } from '@/ports/clock';
import type { SessionCorrection } from '@/services/history-service';

import { formatExpense, parseExpense, type ExpenseValues } from './expense-form';

export type CorrectionValues = ExpenseValues & { arrivalTime: TimeOfDay; endTime: TimeOfDay };

const TIME_MESSAGES: Record<SessionTimesError, string> = {
  end_in_future: 'The time you left must be between your arrival and now.',
  end_before_arrival: 'Your arrival must be before the time you left.',
  too_long: 'A session can last up to 24 hours.',
};

export function formatCorrection(session: EndedSession): CorrectionValues {
  return {
    arrivalTime: getTimeOfDay(session.arrivalAt),
    endTime: getTimeOfDay(session.endedAt),
    ...formatExpense(session),
  };
}

export function createCorrectionParser(
  session: EndedSession,
  clock: Clock,
): FormParser<CorrectionValues, SessionCorrection> {
  return (values, readField) => {
    const times = resolveCorrectedTimes(session, values.arrivalTime, values.endTime);
    const error = validateSessionTimes(times, clock.getNow());
    return {
      ...readField('endTime', error ? { error: TIME_MESSAGES[error] } : { value: times }),
      ...parseExpense(values, readField),
    };
  };
}
