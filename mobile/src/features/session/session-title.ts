import type { Session } from '@/domain/session';

export function getSessionTitle(session: Session): string {
  return session.spotName ?? 'Unsaved spot';
}
