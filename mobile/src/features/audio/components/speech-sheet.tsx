import { countCodePoints } from '@fivetill/contract';
import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { FieldRow } from '@/components/field-row';
import { Row } from '@/components/flex';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import {
  buildSpeechContent,
  TTS_TEXT_LENGTH_RANGE,
  type ClipPurpose,
  type SpeechContent,
} from '@/domain/audio-clip';
import { PURPOSE_DETAILS } from '@/features/audio/clip-purposes';
import { usePreview } from '@/features/audio/hooks/use-preview';
import { useSaveClip } from '@/features/audio/hooks/use-save-clip';
import { parseRequiredTextField } from '@/lib/field-parsers';
import type { ParsedField } from '@/lib/form-parser';

import { PreviewButton } from './preview-button';

type Props = {
  purpose: ClipPurpose;
  initialText: string;
  /** Receives the text in the field, or null if it was saved or is blank. */
  onClose: (unsavedText: string | null) => void;
};

export function SpeechSheet({ purpose, initialText, onClose }: Props): ReactNode {
  const { name, exampleText } = PURPOSE_DETAILS[purpose];
  const { isPlaying, togglePreview, stopPreview } = usePreview();
  const saveAction = useSaveClip(purpose, () => onClose(null));
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const length = countCodePoints(text.trim());
  const field = parseSpeechField(text);
  const error = 'error' in field && (isSubmitted || length > 0) ? field.error : undefined;

  function submitText(onValid: (content: SpeechContent) => void): void {
    setIsSubmitted(true);
    if ('value' in field) onValid(field.value);
  }

  return (
    <Sheet title={`Type ${name}`} onClose={() => onClose(length > 0 ? text : null)}>
      <TextField
        label="What should it say?"
        placeholder={exampleText}
        autoFocus
        multiline
        defaultValue={initialText}
        error={error}
        onChangeText={setText}
      />
      <Row justify="space-between" canWrap>
        <AppText variant="caption" color="textTertiary">
          Read aloud in your phone’s voice
        </AppText>
        <AppText variant="caption" color={error ? 'danger' : 'textTertiary'}>
          {length}/{TTS_TEXT_LENGTH_RANGE.max}
        </AppText>
      </Row>
      <FieldRow>
        <PreviewButton
          isPlaying={isPlaying}
          onPress={isPlaying ? stopPreview : () => submitText(togglePreview)}
        />
        <Button label="Save" onPress={() => submitText(saveAction.run)} />
      </FieldRow>
    </Sheet>
  );
}

function parseSpeechField(text: string): ParsedField<SpeechContent> {
  const field = parseRequiredTextField(
    text,
    TTS_TEXT_LENGTH_RANGE.max,
    'Type what you’d like to hear.',
  );
  return 'error' in field ? field : { value: buildSpeechContent(field.value) };
}
