import type { FakeDevice } from '@fivetill/dev/fakes/fake-device';

import type { Services } from '@/services/create-services';

import { flushPromises } from '../support/test-device';

type App = { device: FakeDevice; services: Services };

/** Starts a recording and lets it run for `durationMs`. `result` settles when it ends. */
export async function startRecording({ device, services }: App, durationMs = 3000) {
  const result = services.audio.recordDraft(() => undefined);
  await flushPromises();
  device.clock.advanceBy(durationMs);
  return { result };
}

export async function recordDraft(app: App) {
  const { result } = await startRecording(app);
  app.services.audio.stopRecording();
  return (await result).draft;
}

/** Saves a 3-second pay alert and returns its `fileUri`. */
export async function saveRecording(app: App) {
  const draft = await recordDraft(app);
  await app.services.audio.saveClip('pay_alert', draft);
  return draft.fileUri;
}
