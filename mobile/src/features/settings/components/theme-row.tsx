import type { ReactNode } from 'react';

import { Icon } from '@/components/icon';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import type { ThemeChoice } from '@/domain/settings';
import { useSettings } from '@/hooks/use-app-state';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useUpdateSettings } from '@/hooks/use-update-settings';

const THEME_OPTIONS: { choice: ThemeChoice; label: string }[] = [
  { choice: 'system', label: 'Same as phone' },
  { choice: 'light', label: 'Light' },
  { choice: 'dark', label: 'Dark' },
];

export function ThemeRow(): ReactNode {
  const { theme } = useSettings();
  const updateSettings = useUpdateSettings();
  const sheet = useDisclosure();

  function selectTheme(choice: ThemeChoice): void {
    sheet.close();
    void updateSettings({ theme: choice });
  }

  return (
    <>
      <ListRow
        leading={<Icon name="contrast-outline" />}
        title="Theme"
        value={THEME_OPTIONS.find(({ choice }) => choice === theme)?.label}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title="Theme" onClose={sheet.close}>
          <ListGroup>
            {THEME_OPTIONS.map(({ choice, label }) => (
              <ListRow
                key={choice}
                title={label}
                isSelected={choice === theme}
                onPress={() => selectTheme(choice)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
