import type { ReactNode } from 'react';

import type { TimeOfDay } from '@/domain/time';
import { useFormatter } from '@/hooks/use-app-state';
import { useUiAdapters } from '@/hooks/use-dependencies';
import { useDisclosure } from '@/hooks/use-disclosure';

import { SelectButton } from './select-button';

type TriggerProps = {
  title: string;
  time: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
  /** Renders the control that opens the picker. */
  children: (openPicker: () => void) => ReactNode;
};

/** Connects any control to the phone's time picker. */
export function TimePickerTrigger({ title, time, onChange, children }: TriggerProps): ReactNode {
  const { TimePicker } = useUiAdapters();
  const picker = useDisclosure();

  function handlePick(pickedTime: TimeOfDay): void {
    picker.close();
    onChange(pickedTime);
  }

  return (
    <>
      {children(picker.open)}
      {picker.isOpen && (
        <TimePicker title={title} initialTime={time} onPick={handlePick} onCancel={picker.close} />
      )}
    </>
  );
}

type SelectProps = { label: string; time: TimeOfDay; onChange: (time: TimeOfDay) => void };

export function TimeSelect({ label, time, onChange }: SelectProps): ReactNode {
  const formatter = useFormatter();
  return (
    <TimePickerTrigger title={label} time={time} onChange={onChange}>
      {(openPicker) => (
        <SelectButton label={label} value={formatter.formatTimeOfDay(time)} onPress={openPicker} />
      )}
    </TimePickerTrigger>
  );
}
