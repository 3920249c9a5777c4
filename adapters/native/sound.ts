import {
  type AudioPlayer,
  createAudioPlayer,
  setAudioModeAsync,
} from 'expo-audio';
import {Platform, Vibration} from 'react-native';

import {SOUND_FILES} from '../../assets/sounds';
import type {SoundAdapter} from '../background';

/** Milliseconds of pause and vibration in turn. iOS vibrates for a fixed time and takes these as intervals. */
const ALARM_VIBRATION_PATTERN = [0, 700, 500];
const CUE_VIBRATION_MS = 200;

/** On Android, expo-audio is patched to play on the alarm stream. */
export function createSoundAdapter(): SoundAdapter {
  let player: AudioPlayer | null = null;

  function stop(): void {
    Vibration.cancel();
    // Pausing ends the ducking of other apps' audio, and `remove` alone frees nothing.
    player?.pause();
    player?.remove();
    player?.release();
    player = null;
  }

  return {
    volume: Platform.OS === 'android' ? 'alarm' : 'media',
    play: async (name, isLooping) => {
      stop();
      // Unlike haptic feedback, this also works in the background.
      Vibration.vibrate(
        isLooping ? ALARM_VIBRATION_PATTERN : CUE_VIBRATION_MS,
        isLooping,
      );
      // A player that a call has interrupted can stay at half volume, so none is reused.
      const newPlayer = createAudioPlayer(SOUND_FILES[name]);
      newPlayer.loop = isLooping;
      player = newPlayer;
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        // In the background, iOS activates only a session that mixes with others.
        interruptionMode: 'duckOthers',
      });
      if (player === newPlayer) {
        newPlayer.play();
      }
    },
    stop,
  };
}
