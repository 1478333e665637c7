import type { ReactNode } from 'react';

import { Button } from '@/components/button';

type Props = { isPlaying: boolean; onPress: () => void };

export function PreviewButton({ isPlaying, onPress }: Props): ReactNode {
  return (
    <Button
      label={isPlaying ? 'Stop' : 'Listen'}
      icon={isPlaying ? 'stop' : 'play'}
      variant="accent"
      onPress={onPress}
    />
  );
}
