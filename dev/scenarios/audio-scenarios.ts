import { buildSpeechContent, type RecordingContent } from '@/domain/audio-clip';
import { SECOND_MS } from '@/domain/time';

import { setDevice, setPermission } from './actions';
import type { Scenario, ScenarioAction } from './scenario';

const RECORDING: RecordingContent = {
  type: 'recording',
  fileUri: 'Audio/sample.m4a',
  ttsText: null,
  durationMs: 4 * SECOND_MS,
};
const TOO_LONG_TEXT =
  'The next hour starts in five minutes, so finish your coffee, pay at the machine by the elevator and walk back to the car right now.';

const OPEN_PAGE = ['Settings', 'Reminder audio'];
const OPEN_RECORDER = [...OPEN_PAGE, 'Record pay alert'];
const START_RECORDING = [...OPEN_RECORDER, 'Start recording'];
const OPEN_SPEECH = [...OPEN_PAGE, 'Type text for pay alert'];

const addClips: ScenarioAction = async ({ device, services }) => {
  device.audio.files.writeFile(RECORDING.fileUri, RECORDING.durationMs);
  await services.audio.saveClip('park_prompt', RECORDING);
  await services.audio.saveClip('pay_alert', buildSpeechContent('Five minutes left. Time to go!'));
};

function advanceSeconds(seconds: number): ScenarioAction {
  return ({ device }) => device.clock.advanceBy(seconds * SECOND_MS);
}

/** Also captured on a small phone and with large text. */
const MAIN_STATES: Scenario[] = [
  { name: 'audio-clips', setup: [addClips], steps: OPEN_PAGE },
  { name: 'audio-recording', steps: [...START_RECORDING, advanceSeconds(4)] },
  { name: 'audio-time-limit', steps: [...START_RECORDING, advanceSeconds(10)] },
  {
    name: 'audio-text-limit',
    steps: [...OPEN_SPEECH, { fill: 'What should it say?', text: TOO_LONG_TEXT }],
  },
];

export const AUDIO_SCENARIOS: Scenario[] = [
  { name: 'audio-empty', steps: OPEN_PAGE },
  ...MAIN_STATES,
  {
    name: 'audio-microphone-denied',
    setup: [setPermission('microphone', 'undetermined'), setDevice({ promptResult: 'denied' })],
    steps: OPEN_RECORDER,
  },
  { name: 'audio-ready', steps: OPEN_RECORDER },
  { name: 'audio-recorded', steps: [...START_RECORDING, advanceSeconds(6), 'Stop recording'] },
  {
    name: 'audio-interrupted',
    steps: [...START_RECORDING, ({ device }) => device.audio.recorder.interruptRecording()],
  },
  { name: 'audio-playing', setup: [addClips], steps: [...OPEN_PAGE, 'Play park prompt'] },
  { name: 'audio-text-empty', steps: OPEN_SPEECH },
  {
    name: 'audio-file-missing',
    setup: [addClips, ({ device }) => device.audio.files.deleteFile(RECORDING.fileUri)],
    steps: OPEN_PAGE,
  },
  {
    name: 'audio-storage-error',
    steps: ['Settings', setDevice({ isStorageFailing: true }), 'Reminder audio'],
  },
  ...(['small', 'large-text'] as const).flatMap((display) =>
    MAIN_STATES.map((scenario) => ({ ...scenario, name: `${display}-${scenario.name}`, display })),
  ),
];
