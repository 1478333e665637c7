import type { Session } from '@/domain/session';

import { buildPrompt, type Prompt } from './candidate';
import type { AutoEnd, DetectionModel } from './state';

export type DetectionEffect =
  | { kind: 'save_session'; session: Session }
  | { kind: 'schedule_prompt'; prompt: Prompt }
  | { kind: 'schedule_end_report'; autoEnd: AutoEnd; session: Session }
  | { kind: 'cancel_prompt' | 'discard_session' | 'cancel_end_report'; sessionId: string };

/** Lists what must happen outside the detection state for `previous` to become `next`. */
export function listEffects(
  previous: DetectionModel,
  next: DetectionModel,
  now: number,
): DetectionEffect[] {
  const effects = [
    ...listPromptEffects(buildPrompt(previous.candidate), buildPrompt(next.candidate), now),
    ...listEndReportEffects(previous.autoEnd, next),
  ];
  const { session } = next;
  if (session && session.state !== previous.session?.state) {
    effects.push({ kind: 'save_session', session });
  }
  return effects;
}

function listPromptEffects(
  previous: Prompt | null,
  next: Prompt | null,
  now: number,
): DetectionEffect[] {
  const scheduling: DetectionEffect[] = next ? [{ kind: 'schedule_prompt', prompt: next }] : [];
  if (!previous) return scheduling;

  const { sessionId } = previous;
  const cancellation: DetectionEffect = { kind: 'cancel_prompt', sessionId };
  if (next?.sessionId !== sessionId) {
    return [cancellation, { kind: 'discard_session', sessionId }, ...scheduling];
  }
  if (next.isAccepted && !previous.isAccepted) return [cancellation];
  const isPending = now < previous.promptAt;
  return isPending && JSON.stringify(next) !== JSON.stringify(previous) ? scheduling : [];
}

function listEndReportEffects(
  previous: AutoEnd | null,
  { autoEnd, session }: DetectionModel,
): DetectionEffect[] {
  if (previous?.sessionId === autoEnd?.sessionId && previous?.reportAt === autoEnd?.reportAt) {
    return [];
  }
  const effects: DetectionEffect[] = [];
  if (previous) effects.push({ kind: 'cancel_end_report', sessionId: previous.sessionId });
  if (autoEnd && session) effects.push({ kind: 'schedule_end_report', autoEnd, session });
  return effects;
}
