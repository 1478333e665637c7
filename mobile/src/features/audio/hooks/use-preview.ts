import { useEffect } from 'react';

import type { ClipContent } from '@/domain/audio-clip';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-dependencies';

type Preview = {
  isPlaying: boolean;
  togglePreview: (content: ClipContent) => void;
  stopPreview: () => void;
};

/** Plays or stops a preview, and stops it on unmount. */
export function usePreview(): Preview {
  const { player } = useServices().audio;
  const playAction = useAction(
    (content: ClipContent) => player.playPreview(content),
    'Couldn’t play that. If you’re on a call, try again after it.',
  );

  useEffect(() => () => player.stopPreview(), [player]);

  function togglePreview(content: ClipContent): void {
    if (playAction.isRunning) player.stopPreview();
    else void playAction.run(content);
  }

  return {
    isPlaying: playAction.isRunning,
    togglePreview,
    stopPreview: () => player.stopPreview(),
  };
}
