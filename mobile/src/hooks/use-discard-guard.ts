import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useUiAdapters } from './use-dependencies';

/** Asks before a screen with unsaved input closes. Call `releaseGuard` once the input is saved. */
export function useDiscardGuard(hasUnsavedInput: boolean): { releaseGuard: () => void } {
  const navigation = useNavigation();
  const { dialogs } = useUiAdapters();
  const isReleasedRef = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return dialogs.requestConfirmation({
      title: 'Discard changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });
  }

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isReleasedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return {
    releaseGuard() {
      isReleasedRef.current = true;
    },
  };
}
