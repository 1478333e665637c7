import { MAX_NOTE_LENGTH, type EndedSession } from '@/domain/session';
import {
  resolveCorrectedTimes,
  validateSessionTimes,
  type SessionTimesError,
} from '@/domain/session-correction';
import { getTimeOfDay, type TimeOfDay } from '@/domain/time';
import {
  formatAmountField,
  parseOptionalAmountField,
  parseOptionalTextField,
} from '@/lib/field-parsers';
import type { FormParser } from '@/lib/form-parser';
import type { Clock } from '@/ports/clock';
import type { SessionCorrection } from '@/services/history-service';

export type CorrectionValues = {
  arrivalTime: TimeOfDay;
  endTime: TimeOfDay;
  paidAmount: string;
  note: string;
};

const TIME_MESSAGES: Record<SessionTimesError, string> = {
  end_in_future: 'The time you left must be between your arrival and now.',
  end_before_arrival: 'Your arrival must be before the time you left.',
  too_long: 'A session can last up to 24 hours.',
};

export function formatCorrection(session: EndedSession): CorrectionValues {
  return {
    arrivalTime: getTimeOfDay(session.arrivalAt),
    endTime: getTimeOfDay(session.endedAt),
    paidAmount: formatAmountField(session.paidAmount, session.currency),
    note: session.note ?? '',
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
      paidAmount: readField(
        'paidAmount',
        parseOptionalAmountField(values.paidAmount, session.currency),
      ),
      note: readField('note', parseOptionalTextField(values.note, MAX_NOTE_LENGTH)),
    };
  };
}
