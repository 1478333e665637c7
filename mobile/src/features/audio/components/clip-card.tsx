import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Row } from '@/components/flex';
import { IconBox } from '@/components/icon-box';
import { ListRow } from '@/components/list-row';
import { RADII } from '@/constants/layout';
import type { ClipPurpose } from '@/domain/audio-clip';
import { PURPOSE_DETAILS } from '@/features/audio/clip-purposes';
import { createStyleHook } from '@/hooks/use-theme';
import type { StoredClip } from '@/services/audio/audio-service';

import { ClipRow } from './clip-row';

type Props = {
  purpose: ClipPurpose;
  clip: StoredClip | undefined;
  onRecord: () => void;
  onType: () => void;
};

export function ClipCard({ purpose, clip, onRecord, onType }: Props): ReactNode {
  const styles = useStyles();
  const { icon, title, name, description } = PURPOSE_DETAILS[purpose];
  const typeLabel = clip?.type === 'tts' ? 'Edit text' : 'Type text';
  const buttonProps = { variant: 'accent', size: 'compact', style: styles.button } as const;

  return (
    <Card>
      <Row>
        <IconBox icon={icon} />
        <View style={styles.titles}>
          <AppText role="heading" variant="bodyStrong">
            {title}
          </AppText>
          <AppText variant="caption" color="textTertiary">
            {description}
          </AppText>
        </View>
      </Row>
      <View style={styles.clip}>
        {clip ? (
          <ClipRow clip={clip} />
        ) : (
          <ListRow
            title="Notification sound"
            titleColor="textSecondary"
            subtitle="Record or type your own to hear it instead."
          />
        )}
      </View>
      <Row gap="xs" canWrap>
        <Button
          {...buttonProps}
          icon="mic-outline"
          label="Record"
          accessibilityLabel={`Record ${name}`}
          onPress={onRecord}
        />
        <Button
          {...buttonProps}
          icon="chatbox-ellipses-outline"
          label={typeLabel}
          accessibilityLabel={`${typeLabel} for ${name}`}
          onPress={onType}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  titles: { flex: 1 },
  clip: { borderRadius: RADII.control, backgroundColor: colors.field },
  button: { flexGrow: 1 },
}));
