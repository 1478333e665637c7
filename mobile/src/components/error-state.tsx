import type { ReactNode } from 'react';

import { Button } from './button';
import { EmptyState } from './empty-state';

type Props = { onRetry: () => void; title?: string; message?: string };

export function ErrorState({
  onRetry,
  title = 'Couldn’t open your data',
  message = 'Nothing was deleted. Check that your phone has free space, then try again.',
}: Props): ReactNode {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={message}
      action={<Button label="Try again" icon="refresh" onPress={onRetry} />}
    />
  );
}
