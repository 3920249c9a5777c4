import {
  type AudioPlayer,
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';
import {Platform, Vibration} from 'react-native';

import {SOUND_FILES} from '../../assets/sounds';
import {logEvent} from '../../models/log';
import type {SoundAdapter} from '../background';

/** Milliseconds of pause and vibration in turn. iOS vibrates for a fixed time and takes these as intervals. */
const ALARM_VIBRATION_PATTERN = [0, 700, 500];
const CUE_VIBRATION_MS = 200;
const RESUME_INTERVAL_MS = 3000;

/** On Android, expo-audio is patched to play on the alarm stream. */
export function createSoundAdapter(): SoundAdapter {
  let player: AudioPlayer | null = null;
  let resumeTimer: ReturnType<typeof setInterval> | undefined;

  function releasePlayer(): void {
    Vibration.cancel();
    clearInterval(resumeTimer);
    player?.pause();
    // `remove` alone frees nothing.
    player?.remove();
    player?.release();
    player = null;
  }

  async function startPlayer(): Promise<void> {
    await Promise.all([
      setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        // In the background, iOS activates only a session that mixes with others.
        interruptionMode: 'duckOthers',
      }),
      setIsAudioActiveAsync(true),
    ]);
    player?.play();
  }

  /** A call, another app's audio or unplugged headphones pause a player for good. */
  function resumePlayer(): void {
    if (!player?.playing) {
      startPlayer().catch(error => logEvent('Resuming an alarm failed', error));
    }
  }

  return {
    volume: Platform.OS === 'android' ? 'alarm' : 'media',
    play: async (name, isLooping) => {
      releasePlayer();
      // Unlike haptic feedback, this also works in the background.
      Vibration.vibrate(
        isLooping ? ALARM_VIBRATION_PATTERN : CUE_VIBRATION_MS,
        isLooping,
      );
      // A player that a call has interrupted can stay at half volume, so none is reused.
      player = createAudioPlayer(SOUND_FILES[name], {
        // Otherwise iOS deactivates the session 100 ms after a sound, while the next one loads.
        keepAudioSessionActive: true,
      });
      player.loop = isLooping;
      if (isLooping) {
        resumeTimer = setInterval(resumePlayer, RESUME_INTERVAL_MS);
      }
      await startPlayer();
    },
    stop: () => {
      releasePlayer();
      // This ends the ducking of other apps' audio.
      setIsAudioActiveAsync(false).catch(error =>
        logEvent('Deactivating the audio session failed', error),
      );
    },
  };
}
