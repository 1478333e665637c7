import type { Adapters } from '@/ports/adapters';
import type { Database } from '@/ports/database';

import { AlertLogRepository } from './alert-log-repository';
import { AudioClipRepository } from './audio-clip-repository';
import { createLazyConnection } from './connection';
import { DetectionRepository } from './detection-repository';
import { HistoryRepository } from './history-repository';
import { SessionRepository } from './session-repository';
import { SettingsRepository } from './settings-repository';
import { SpotRepository } from './spot-repository';

export type Repositories = {
  database: Database;
  sessions: SessionRepository;
  history: HistoryRepository;
  alertLogs: AlertLogRepository;
  settings: SettingsRepository;
  spots: SpotRepository;
  detection: DetectionRepository;
  audioClips: AudioClipRepository;
};

export function createRepositories(adapters: Adapters): Repositories {
  const database = createLazyConnection(() => adapters.openDatabase());
  return {
    database,
    sessions: new SessionRepository(database),
    history: new HistoryRepository(database),
    alertLogs: new AlertLogRepository(database),
    settings: new SettingsRepository(database, () => adapters.getLocale().currency),
    spots: new SpotRepository(database),
    detection: new DetectionRepository(database),
    audioClips: new AudioClipRepository(database),
  };
}
