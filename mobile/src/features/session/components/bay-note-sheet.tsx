import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { MAX_BAY_NOTE_LENGTH } from '@/domain/session';
import { useUpdateSession } from '@/features/session/hooks/use-update-session';
import { parseOptionalTextField } from '@/lib/field-parsers';

type Props = { sessionId: string; initialText: string; onClose: () => void };

export function BayNoteSheet({ sessionId, initialText, onClose }: Props): ReactNode {
  const updateSession = useUpdateSession(sessionId, onClose);
  const [text, setText] = useState(initialText);
  const field = parseOptionalTextField(text, MAX_BAY_NOTE_LENGTH);

  function saveNote(): void {
    if ('value' in field) void updateSession({ bayNote: field.value });
  }

  function handleDismiss(): void {
    if (text !== initialText) saveNote();
    onClose();
  }

  return (
    <Sheet title="Where’s the car?" onClose={handleDismiss}>
      <TextField
        label="Level or bay"
        placeholder="B2, row F"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        defaultValue={initialText}
        error={'error' in field ? field.error : undefined}
        onChangeText={setText}
        onSubmitEditing={saveNote}
      />
      <AppText variant="caption" color="textTertiary">
        Shown here and in your alerts.
      </AppText>
      <Button label="Save" onPress={saveNote} />
    </Sheet>
  );
}
