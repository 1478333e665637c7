import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { IconBox } from '@/components/icon-box';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { DETECTION_SOURCES } from '@/domain/detection/availability';
import { describeCapability } from '@/features/detection/describe-detector';
import { SESSION_SOURCES } from '@/features/history/session-sources';
import { useAdapters } from '@/hooks/use-dependencies';
import { useDisclosure } from '@/hooks/use-disclosure';

const TITLE = 'What works on this phone';
const PLATFORM_LIMITS = {
  ios: 'Detection can stop if Fivetill is closed or your phone restarts. Opening the app starts it again.',
  android:
    'Detection works with Fivetill closed. After a force stop, open the app to start it again.',
};

export function CapabilitiesRow(): ReactNode {
  const { platform } = useAdapters();
  const sheet = useDisclosure();

  return (
    <>
      <ListRow leading={<Icon name="help-circle-outline" />} title={TITLE} onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title={TITLE} onClose={sheet.close}>
          <AppText color="textSecondary">{PLATFORM_LIMITS[platform]}</AppText>
          <ListGroup>
            {DETECTION_SOURCES.map((source) => (
              <ListRow
                key={source}
                leading={<IconBox icon={SESSION_SOURCES[source].icon} />}
                title={SESSION_SOURCES[source].label}
                subtitle={describeCapability(source, platform)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
