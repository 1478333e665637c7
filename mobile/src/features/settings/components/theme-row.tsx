import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/icon';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import type { ThemeChoice } from '@/domain/settings';
import { useSettings } from '@/hooks/use-app-state';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useUpdateSettings } from '@/hooks/use-update-settings';

const THEME_OPTIONS: { choice: ThemeChoice; label: string; icon: IconName }[] = [
  { choice: 'system', label: 'Same as phone', icon: 'phone-portrait-outline' },
  { choice: 'light', label: 'Light', icon: 'sunny-outline' },
  { choice: 'dark', label: 'Dark', icon: 'moon-outline' },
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
            {THEME_OPTIONS.map(({ choice, label, icon }) => (
              <ListRow
                key={choice}
                leading={<Icon name={icon} />}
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
