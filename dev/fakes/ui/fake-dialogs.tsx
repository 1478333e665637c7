import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { SPACING } from '@/constants/layout';
import type { ConfirmationRequest, Dialogs } from '@/ports/system-ui';

type OpenDialog = ConfirmationRequest & { resolve: (isConfirmed: boolean) => void };

export class FakeDialogs implements Dialogs {
  readonly openDialog = createStore<OpenDialog | null>(() => null);

  requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
    return new Promise((resolve) => this.openDialog.setState({ ...request, resolve }, true));
  }

  answerDialog(isConfirmed: boolean): void {
    this.openDialog.getState()?.resolve(isConfirmed);
    this.openDialog.setState(null, true);
  }
}

/** Draws the open dialog above the app, as the OS would. */
export function FakeDialogHost({ dialogs }: { dialogs: FakeDialogs }): ReactNode {
  const dialog = useStore(dialogs.openDialog);
  if (!dialog) return null;

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Card role="alertdialog">
        <AppText variant="heading">{dialog.title}</AppText>
        <AppText color="textSecondary">{dialog.message}</AppText>
        <Button
          label={dialog.confirmLabel}
          variant="danger"
          onPress={() => dialogs.answerDialog(true)}
        />
        <Button
          label={dialog.cancelLabel}
          variant="secondary"
          onPress={() => dialogs.answerDialog(false)}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'center', padding: SPACING.xl, backgroundColor: '#00000099' },
});
