import { SECOND_MS } from '@/domain/time';
import { formatCount } from '@/lib/format-text';
import type { StoredClip } from '@/services/audio/audio-service';

export function formatClipDuration(durationMs: number): string {
  return formatCount(Math.round(durationMs / SECOND_MS), 'second');
}

export function describeClip(clip: StoredClip): { title: string; subtitle: string } {
  if (clip.type === 'tts') return { title: 'Spoken text', subtitle: `“${clip.ttsText}”` };
  if (clip.isFileMissing) {
    return {
      title: 'Recording missing',
      subtitle: 'Record it again. Until then you’ll hear the notification sound.',
    };
  }
  return { title: 'Your recording', subtitle: formatClipDuration(clip.durationMs) };
}
