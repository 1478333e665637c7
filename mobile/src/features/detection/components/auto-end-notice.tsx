import type { ReactNode } from 'react';

import type { Session } from '@/domain/session';

export function AutoEndNotice(_props: { session: Session }): ReactNode {
  return null;
}
