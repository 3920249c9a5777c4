/** @jest-environment node */
import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';
import {Vibration} from 'react-native';

import {createSoundAdapter} from '../../../adapters/native/sound';
import {advanceTime, installFakeTimers} from '../../support/fakeTimers';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  setIsAudioActiveAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  })),
}));

const getPlayer = () => createAudioPlayer.mock.results.at(-1).value;

beforeEach(() => {
  jest.clearAllMocks();
  installFakeTimers();
});

test('an alarm plays on a silenced phone in the background', async () => {
  await createSoundAdapter().play('linkLost', true);
  expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  });
  expect(getPlayer().loop).toBe(true);
  expect(getPlayer().play).toHaveBeenCalled();
});

test('a sound that is stopped while the session starts never plays', async () => {
  const adapter = createSoundAdapter();
  const start = adapter.play('linkLost', true);
  adapter.stop();
  await start;
  expect(getPlayer().play).not.toHaveBeenCalled();
  expect(getPlayer().release).toHaveBeenCalled();
});

test('the phone vibrates when a call blocks the audio session', async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error('Insufficient priority'));
  await expect(createSoundAdapter().play('stuck', true)).rejects.toThrow();
  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
});

test('an alarm that a call has blocked plays after the call', async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error('Insufficient priority'));
  await expect(createSoundAdapter().play('stuck', true)).rejects.toThrow();
  await advanceTime(3000);
  expect(getPlayer().play).toHaveBeenCalled();
});

test('the audio session lasts from one sound into the next', async () => {
  const adapter = createSoundAdapter();
  await adapter.play('lowBattery', true);
  await adapter.play('failsafe', true);
  expect(createAudioPlayer.mock.calls[0][1]).toEqual({
    keepAudioSessionActive: true,
  });
  expect(setIsAudioActiveAsync).not.toHaveBeenCalledWith(false);
});

test('the audio session ends with the last sound', async () => {
  const adapter = createSoundAdapter();
  await adapter.play('failsafe', true);
  adapter.stop();
  await advanceTime(3000);
  expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
});
