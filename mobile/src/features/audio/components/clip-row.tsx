import type { ReactNode } from 'react';

import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { RADII } from '@/constants/layout';
import { PURPOSE_DETAILS } from '@/features/audio/clip-purposes';
import { describeClip } from '@/features/audio/describe-clip';
import { usePreview } from '@/features/audio/hooks/use-preview';
import { useAction } from '@/hooks/use-action';
import { useServices, useUiAdapters } from '@/hooks/use-dependencies';
import { createStyleHook } from '@/hooks/use-theme';
import type { StoredClip } from '@/services/audio/audio-service';

export function ClipRow({ clip }: { clip: StoredClip }): ReactNode {
  const styles = useStyles();
  const { audio } = useServices();
  const { dialogs } = useUiAdapters();
  const { isPlaying, togglePreview } = usePreview();
  const { name } = PURPOSE_DETAILS[clip.purpose];
  const { title, subtitle } = describeClip(clip);

  const deleteAction = useAction(async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete your ${name}?`,
      message: 'You’ll hear the notification sound instead.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep',
    });
    if (isConfirmed) await audio.deleteClip(clip.purpose);
  });

  return (
    <ListRow
      title={isPlaying ? 'Playing…' : title}
      titleColor={clip.isFileMissing ? 'warning' : 'textPrimary'}
      subtitle={subtitle}
      trailing={
        <>
          <IconButton
            icon="trash-outline"
            label={`Delete ${name}`}
            color="textTertiary"
            onPress={deleteAction.run}
          />
          {!clip.isFileMissing && (
            <IconButton
              icon={isPlaying ? 'stop' : 'play'}
              label={`${isPlaying ? 'Stop' : 'Play'} ${name}`}
              color="textOnAccent"
              onPress={() => togglePreview(clip)}
              style={styles.playButton}
            />
          )}
        </>
      }
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  playButton: { borderRadius: RADII.pill, backgroundColor: colors.accentFill },
}));
