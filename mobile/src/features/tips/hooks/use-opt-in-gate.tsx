import { useState, type ReactNode } from 'react';

import { OptInSheet } from '@/features/tips/components/opt-in-sheet';
import { useSettings } from '@/hooks/use-app-state';

type OptInGate = {
  /** Runs `action` now if the user has opted in, and otherwise once they do so in the sheet. */
  runAfterOptIn: (action: () => void) => void;
  /** The page must render this. */
  optInSheet: ReactNode;
};

export function useOptInGate(): OptInGate {
  const { communityOptIn } = useSettings();
  const [pending, setPending] = useState<{ action: () => void } | null>(null);

  return {
    runAfterOptIn: (action) => (communityOptIn ? action() : setPending({ action })),
    optInSheet: pending && <OptInSheet onOptIn={pending.action} onClose={() => setPending(null)} />,
  };
}
