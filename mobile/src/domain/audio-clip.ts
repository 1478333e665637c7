import { countCodePoints } from '@fivetill/contract';

import { assertIntegerInRange, type Range } from './range';
import { SECOND_MS } from './time';

export const CLIP_PURPOSES = ['park_prompt', 'pay_alert'] as const;
export const RECORDING_DURATION_MS_RANGE: Range = { min: SECOND_MS / 2, max: 10 * SECOND_MS };
export const TTS_TEXT_LENGTH_RANGE: Range = { min: 1, max: 120 };

/** About 150 words a minute. */
const SPEECH_MS_PER_CHARACTER = 70;

export type ClipPurpose = (typeof CLIP_PURPOSES)[number];

export type RecordingContent = {
  type: 'recording';
  /** Relative to the document directory, whose absolute path can change with an iOS app update. */
  fileUri: string;
  ttsText: null;
  durationMs: number;
};

export type SpeechContent = {
  type: 'tts';
  fileUri: null;
  ttsText: string;
  /** An estimate: the phone synthesizes the speech each time that it plays. */
  durationMs: number;
};

export type ClipContent = RecordingContent | SpeechContent;

export type AudioClip = ClipContent & { id: string; purpose: ClipPurpose };

export function estimateSpeechDurationMs(text: string): number {
  return countCodePoints(text) * SPEECH_MS_PER_CHARACTER;
}

export function buildSpeechContent(text: string): SpeechContent {
  const ttsText = text.trim();
  return { type: 'tts', fileUri: null, ttsText, durationMs: estimateSpeechDurationMs(ttsText) };
}

export function assertValidClipContent(content: ClipContent): void {
  if (content.type === 'recording') {
    assertIntegerInRange('durationMs', content.durationMs, RECORDING_DURATION_MS_RANGE);
  } else {
    assertIntegerInRange('ttsText length', countCodePoints(content.ttsText), TTS_TEXT_LENGTH_RANGE);
  }
}
