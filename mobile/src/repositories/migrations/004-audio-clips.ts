export const CREATE_AUDIO_CLIPS = `SELECT 1`;
