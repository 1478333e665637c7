export const CREATE_AUDIO_CLIPS = `
  CREATE TABLE audioClips (
    id TEXT PRIMARY KEY,
    purpose TEXT NOT NULL UNIQUE,
    type TEXT NOT NULL,
    fileUri TEXT,
    ttsText TEXT,
    durationMs INTEGER NOT NULL,
    CHECK ((type = 'recording' AND fileUri IS NOT NULL) OR (type = 'tts' AND ttsText IS NOT NULL))
  );
`;
