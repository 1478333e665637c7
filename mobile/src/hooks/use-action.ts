import { useRef, useState } from 'react';

import { showErrorToast } from '@/components/toast';

import { useAdapters } from './use-dependencies';

export const SAVE_FAILED_MESSAGE = 'Couldn’t save that, so nothing changed. Please try again.';

export type Action<Parameters extends unknown[] = []> = {
  /** Never rejects. A call is ignored while an earlier one is running. */
  run: (...parameters: Parameters) => Promise<void>;
  isRunning: boolean;
};

/** Wraps what a control does: ignores a double tap, and logs and shows a failure. */
export function useAction<Parameters extends unknown[]>(
  operation: (...parameters: Parameters) => Promise<unknown>,
  failureMessage = SAVE_FAILED_MESSAGE,
): Action<Parameters> {
  const { logger } = useAdapters();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would miss a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  async function runAction(...parameters: Parameters): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await operation(...parameters);
    } catch (error) {
      logger.logError('A user action failed', error);
      showErrorToast(failureMessage);
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { run: runAction, isRunning };
}
