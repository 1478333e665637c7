import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { getDeviceLocale } from '@/adapters/device-locale';
import { getTimeOfDay } from '@/domain/time';
import type { TimePickerProps } from '@/ports/system-ui';

import { createPickerDate } from './picker-date';

/** Opens the dialog imperatively, because the library's component reopens it on every render. */
export function AndroidTimePicker({ initialTime, onPick, onCancel }: TimePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: createPickerDate(initialTime),
      is24Hour: getDeviceLocale().uses24HourClock,
      onValueChange: (_event, date) => onPick(getTimeOfDay(date.getTime())),
      onDismiss: onCancel,
    });
  });

  useEffect(() => openDialog(), []);

  return null;
}
