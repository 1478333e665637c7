import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { TextButton } from '@/components/text-button';
import KNOWN_APPS from '@/constants/payment-apps.json';
import type { PaymentApp } from '@/domain/payment-app';
import { useAdapters } from '@/hooks/use-dependencies';
import { joinDetails } from '@/lib/format-text';

import { PaymentAppForm } from './payment-app-form';

const BLANK_APP: PaymentApp = { name: '', scheme: null, androidPackage: null, appStoreId: null };

type Props = {
  selectedApp: PaymentApp | null;
  message?: string;
  /** Adds a first row that clears the selection. */
  emptyChoice?: { label: string; onSelect: () => void };
  onSelect: (app: PaymentApp) => void;
  onClose: () => void;
};

export function PaymentAppSheet({
  selectedApp,
  message,
  emptyChoice,
  onSelect,
  onClose,
}: Props): ReactNode {
  const { platform } = useAdapters();
  const [editedApp, setEditedApp] = useState<PaymentApp | null>(null);
  const isSelected = (app: PaymentApp): boolean =>
    app.name === selectedApp?.name && app.scheme === selectedApp.scheme;

  if (editedApp) {
    return (
      <Sheet title="Your payment app" onClose={onClose}>
        <PaymentAppForm app={editedApp} onSave={onSelect} onCancel={() => setEditedApp(null)} />
      </Sheet>
    );
  }

  return (
    <Sheet title="Which app do you pay with?" onClose={onClose}>
      {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
      <Button
        label="Add another app"
        icon="add"
        variant="accent"
        size="compact"
        onPress={() => setEditedApp(BLANK_APP)}
      />
      <ListGroup>
        {emptyChoice && (
          <ListRow
            title={emptyChoice.label}
            isSelected={!selectedApp}
            onPress={emptyChoice.onSelect}
          />
        )}
        {selectedApp && !KNOWN_APPS.some(isSelected) && (
          <ListRow
            title={selectedApp.name}
            subtitle={selectedApp.scheme}
            isSelected
            trailing={
              <TextButton
                label="Edit"
                accessibilityLabel={`Edit ${selectedApp.name}`}
                onPress={() => setEditedApp(selectedApp)}
              />
            }
            onPress={onClose}
          />
        )}
        {KNOWN_APPS.map(({ region, ...app }) => {
          const needsLink = platform === 'ios' && app.scheme === null;
          return (
            <ListRow
              key={app.name}
              title={app.name}
              subtitle={joinDetails([region, needsLink && 'Opens through the App Store'])}
              isSelected={isSelected(app)}
              trailing={
                needsLink && (
                  <TextButton
                    label="Add link"
                    accessibilityLabel={`Add a link for ${app.name}`}
                    onPress={() => setEditedApp(app)}
                  />
                )
              }
              onPress={() => onSelect(app)}
            />
          );
        })}
      </ListGroup>
    </Sheet>
  );
}
