import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Chip } from '@/components/chip';
import { Column, Row } from '@/components/flex';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { useSettings } from '@/hooks/use-app-state';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { formatCount } from '@/lib/format-text';

const CHOICE_ROWS_MIN = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
  [11, 12, 13, 14, 15],
];

export function LeadTimeRow(): ReactNode {
  const { leadMin } = useSettings();
  const updateSettings = useUpdateSettings();
  const sheet = useDisclosure();

  function selectLeadTime(selectedMin: number): void {
    sheet.close();
    void updateSettings({ leadMin: selectedMin });
  }

  return (
    <>
      <ListRow
        leading={<Icon name="notifications-outline" />}
        title="Warn me before a charge"
        value={`${leadMin} min`}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title="Minutes before a charge" onClose={sheet.close}>
          <AppText color="textSecondary">A spot’s walk back to the car is added on top.</AppText>
          <Column gap="xs" role="radiogroup">
            {CHOICE_ROWS_MIN.map((choices) => (
              <Row key={choices[0]} gap="xs">
                {choices.map((choiceMin) => (
                  <Chip
                    key={choiceMin}
                    width="fill"
                    label={String(choiceMin)}
                    accessibilityLabel={formatCount(choiceMin, 'minute')}
                    isSelected={choiceMin === leadMin}
                    onPress={() => selectLeadTime(choiceMin)}
                  />
                ))}
              </Row>
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
