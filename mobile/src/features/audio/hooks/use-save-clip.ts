import { showToast } from '@/components/toast';
import type { ClipContent, ClipPurpose } from '@/domain/audio-clip';
import { PURPOSE_DETAILS } from '@/features/audio/clip-purposes';
import { useAction, type Action } from '@/hooks/use-action';
import { useServices, useUiAdapters } from '@/hooks/use-dependencies';

export function useSaveClip(purpose: ClipPurpose, onSaved: () => void): Action<[ClipContent]> {
  const { audio } = useServices();
  const { dialogs } = useUiAdapters();

  /** Asks only if the type changes, where the user may expect both clips to be kept. */
  async function confirmReplacement(content: ClipContent): Promise<boolean> {
    const savedClip = (await audio.listClips()).find((clip) => clip.purpose === purpose);
    if (!savedClip || savedClip.isFileMissing || savedClip.type === content.type) return true;
    return dialogs.requestConfirmation({
      title: `Replace your ${savedClip.type === 'recording' ? 'recording' : 'spoken text'}?`,
      message: 'A reminder has one clip, so the current one will be deleted.',
      confirmLabel: 'Replace',
      cancelLabel: 'Keep',
    });
  }

  return useAction(async (content: ClipContent) => {
    if (!(await confirmReplacement(content))) return;
    await audio.saveClip(purpose, content);
    showToast(`${PURPOSE_DETAILS[purpose].title} saved`);
    onSaved();
  });
}
