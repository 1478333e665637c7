import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { getTimeOfDay } from '@/domain/time';
import { useTheme } from '@/hooks/use-theme';
import type { TimePickerProps } from '@/ports/system-ui';

import { createPickerDate } from './picker-date';

export function IosTimePicker({
  title,
  initialTime,
  onPick,
  onCancel,
}: TimePickerProps): ReactNode {
  const { scheme } = useTheme();
  const [date, setDate] = useState(() => createPickerDate(initialTime));

  return (
    <Sheet title={title} onClose={onCancel}>
      <DateTimePicker
        mode="time"
        display="spinner"
        themeVariant={scheme}
        value={date}
        onValueChange={(_event, pickedDate) => setDate(pickedDate)}
        style={styles.picker}
      />
      <Button label="Set time" onPress={() => onPick(getTimeOfDay(date.getTime()))} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
