import { useState, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import type { TimePickerProps } from '@/ports/system-ui';

const TIME_PATTERN = /^([01]?\d|2[0-3]):[0-5]\d$/;

/** Stands in for the native time picker, which has no browser version. */
export function TypedTimePicker({
  title,
  initialTime,
  onPick,
  onCancel,
}: TimePickerProps): ReactNode {
  const [text, setText] = useState(initialTime);
  return (
    <Sheet title={title} onClose={onCancel}>
      <TextField label="Time as HH:MM" selectTextOnFocus value={text} onChangeText={setText} />
      <Button
        label="Set time"
        isDisabled={!TIME_PATTERN.test(text)}
        onPress={() => onPick(text.padStart(5, '0'))}
      />
    </Sheet>
  );
}
