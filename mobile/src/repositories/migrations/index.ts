import { CREATE_SESSIONS } from './001-sessions';
import { CREATE_SPOTS } from './002-spots';
import { CREATE_DETECTION_STATE } from './003-detection';
import { CREATE_AUDIO_CLIPS } from './004-audio-clips';

/** Entry N − 1 upgrades the schema to `user_version` N. Append only; never edit a released entry. */
export const MIGRATIONS: readonly string[] = [
  CREATE_SESSIONS,
  CREATE_SPOTS,
  CREATE_DETECTION_STATE,
  CREATE_AUDIO_CLIPS,
];
