import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Paths } from 'expo-file-system';
import * as Speech from 'expo-speech';

import { createNativeAudioAdapters } from '@/adapters/audio/create-native-audio-adapters';

import { flushPromises } from '../support/test-device';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: (name) => ({ MediaVolume: { isAudible: () => false } })[name],
}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => mockNativePlayer),
  setAudioModeAsync: jest.fn(async () => undefined),
  setIsAudioActiveAsync: jest.fn(async () => undefined),
}));

const mockNativePlayer = {
  play: jest.fn(),
  release: jest.fn(),
  addListener: jest.fn(() => ({ remove: jest.fn() })),
};
const PLAYING_STATUS = { playing: true, isLoaded: true };
const { player } = createNativeAudioAdapters();

let controller;
let request;
let result;

beforeEach(() => {
  controller = new AbortController();
  request = { signal: controller.signal, onStart: jest.fn() };
});

it('reads the volume from the MediaVolume module', () => {
  expect(player.isAudible()).toBe(false);
});

it('does not play if the request was aborted while the audio session opened', async () => {
  result = player.playFile('Audio/clip.m4a', request);

  controller.abort();

  await result;
  expect(mockNativePlayer.play).not.toHaveBeenCalled();
});

describe('playing a file', () => {
  beforeEach(async () => {
    result = player.playFile('Audio/clip.m4a', request);
    await flushPromises();
  });

  function emitStatus(status) {
    mockNativePlayer.addListener.mock.lastCall[1](status);
  }

  it('resolves fileUri against the current document directory', () => {
    expect(createAudioPlayer.mock.lastCall[0]).toEqual({
      uri: `${Paths.document.uri}Audio/clip.m4a`,
    });
  });

  it('uses the speaker, ignores the silent switch and ducks other audio', () => {
    expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({
      allowsRecording: false,
      shouldRouteThroughEarpiece: false,
      playsInSilentMode: true,
      interruptionMode: 'duckOthers',
    });
  });

  it('does not report a start before the file has loaded', () => {
    emitStatus({ playing: true, isLoaded: false });

    expect(request.onStart).not.toHaveBeenCalled();
  });

  it('reports the start once', () => {
    emitStatus(PLAYING_STATUS);
    emitStatus(PLAYING_STATUS);

    expect(request.onStart).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['the file ends', () => emitStatus({ didJustFinish: true })],
    ['the system pauses it', () => emitStatus({ playing: false })],
    ['the request is aborted', () => controller.abort()],
  ])('releases the player and the audio session when %s', async (_name, endPlayback) => {
    emitStatus(PLAYING_STATUS);

    endPlayback();

    await result;
    expect(mockNativePlayer.release).toHaveBeenCalledTimes(1);
    expect(setIsAudioActiveAsync.mock.calls).toEqual([[true], [false]]);
  });

  it('rejects on a player error', async () => {
    emitStatus({ error: 'Cannot decode' });

    await expect(result).rejects.toThrow('Playback failed: Cannot decode');
  });
});

describe('speaking text', () => {
  let callbacks;

  beforeEach(async () => {
    result = player.speakText('Pay now', request);
    await flushPromises();
    callbacks = Speech.speak.mock.lastCall[1];
  });

  it('passes the text unchanged', () => {
    expect(Speech.speak.mock.lastCall[0]).toBe('Pay now');
  });

  it('reports the start when the engine does', () => {
    expect(request.onStart).not.toHaveBeenCalled();

    callbacks.onStart();

    expect(request.onStart).toHaveBeenCalledTimes(1);
  });

  it('releases the audio session when the speech ends', async () => {
    callbacks.onDone();

    await result;
    expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
  });

  it('stops the engine on abort', async () => {
    controller.abort();

    await result;
    expect(Speech.stop).toHaveBeenCalledTimes(1);
  });

  it('stops an engine that starts after the abort', async () => {
    controller.abort();
    await result;

    callbacks.onStart();

    expect(Speech.stop).toHaveBeenCalledTimes(2);
    expect(request.onStart).not.toHaveBeenCalled();
  });

  it('rejects on an engine error', async () => {
    callbacks.onError(new Error('No voice'));

    await expect(result).rejects.toThrow('No voice');
  });
});
