import { useState, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { Row } from '@/components/flex';
import { SelectButton } from '@/components/select-button';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { STEP_DURATION_RANGE } from '@/features/rates/custom-rates-form';
import { useDisclosure } from '@/hooks/use-disclosure';
import { parseMinutesField } from '@/lib/field-parsers';

type Props<Choice> = {
  label: string;
  title: string;
  choices: Choice[];
  formatChoice: (choice: Choice) => string;
  value: Choice;
  onChange: (choice: Choice | number) => void;
};

/** Offers the common durations as chips, and any other as typed minutes. */
export function DurationSelect<Choice extends number | null>({
  label,
  title,
  choices,
  formatChoice,
  value,
  onChange,
}: Props<Choice>): ReactNode {
  const sheet = useDisclosure();

  function selectChoice(choice: Choice | number): void {
    sheet.close();
    onChange(choice);
  }

  return (
    <>
      <SelectButton label={label} isLabelHidden value={formatChoice(value)} onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title={title} onClose={sheet.close}>
          <Row gap="xs" canWrap role="radiogroup">
            {choices.map((choice) => (
              <Chip
                key={String(choice)}
                label={formatChoice(choice)}
                isSelected={choice === value}
                onPress={() => selectChoice(choice)}
              />
            ))}
          </Row>
          <OtherDurationField onSubmit={selectChoice} />
        </Sheet>
      )}
    </>
  );
}

function OtherDurationField({ onSubmit }: { onSubmit: (durationMin: number) => void }): ReactNode {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function submitText(): void {
    const field = parseMinutesField(text, 'It', STEP_DURATION_RANGE);
    if ('value' in field) onSubmit(field.value);
    else setError(field.error);
  }

  return (
    <>
      <TextField
        label="Another length"
        inputMode="numeric"
        suffix="min"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <Button
        label="Use this length"
        variant="secondary"
        isDisabled={text === ''}
        onPress={submitText}
      />
    </>
  );
}
