import type { Coordinates } from '@fivetill/contract';

import { showErrorToast } from '@/components/toast';
import { useAction, type Action } from '@/hooks/use-action';
import { useAdapters, useServices } from '@/hooks/use-dependencies';

const NO_FIX_MESSAGE = 'No GPS signal here. Try again outside, or set the position yourself.';

/** Reads the phone's position on request, asking for permission first. */
export function useLocateAction(onFound: (position: Coordinates) => void): Action {
  const { location } = useAdapters();
  const { permissions } = useServices();

  return useAction(async () => {
    if ((await permissions.requestPermission('preciseLocation')) !== 'granted') {
      showErrorToast('Allow precise location to use your position, or set it yourself.');
      return;
    }
    const position = await location.getPosition();
    if (position) onFound(position);
    else showErrorToast(NO_FIX_MESSAGE);
  }, NO_FIX_MESSAGE);
}
