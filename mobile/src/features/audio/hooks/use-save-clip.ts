import { showToast } from '@/components/toast';
import type { ClipContent, ClipPurpose } from '@/domain/audio-clip';
import { PURPOSE_DETAILS } from '@/features/audio/clip-purposes';
import { useAction, type Action } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-dependencies';

export function useSaveClip(purpose: ClipPurpose, onSaved: () => void): Action<[ClipContent]> {
  const { audio } = useServices();
  return useAction(async (content: ClipContent) => {
    await audio.saveClip(purpose, content);
    showToast(`${PURPOSE_DETAILS[purpose].title} saved`);
    onSaved();
  });
}
