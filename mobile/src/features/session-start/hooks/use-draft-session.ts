import { useWatch } from 'react-hook-form';

import { createSession, type Session } from '@/domain/session';
import { useSessionNow } from '@/features/session/hooks/use-session-now';
import {
  parseSessionStart,
  type SessionStartValues,
} from '@/features/session-start/session-start-form';
import { parseForm } from '@/lib/form-parser';

/** Returns the session that the form would start, or null while a field is invalid. */
export function useDraftSession(): Session | null {
  const values = useWatch() as SessionStartValues;
  const now = useSessionNow({ arrivalAt: values.arrivalAt, paidAt: null });
  const result = parseForm(values, (input, readField) => parseSessionStart(input, readField, now));
  return 'output' in result ? createSession('draft', result.output, now) : null;
}
