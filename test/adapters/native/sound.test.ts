import {createAudioPlayer, setAudioModeAsync} from 'expo-audio';
import {Vibration} from 'react-native';

import {createSoundAdapter} from '../../../adapters/native/sound';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  })),
}));

const getPlayer = () => createAudioPlayer.mock.results.at(-1).value;

beforeEach(() => jest.clearAllMocks());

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
