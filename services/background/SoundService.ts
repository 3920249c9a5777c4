import type {SoundAdapter} from '../../adapters/background';
import {logEvent} from '../../models/log';
import {SOUND_DURATION_MS, type SoundName} from '../../models/sound';

/** Long enough to wake the angler. A phone that was left in the bivvy then falls silent. */
export const MAX_ALARM_DURATION_MS = 120_000;

interface Alarm {
  name: SoundName;
  timer: ReturnType<typeof setTimeout>;
}

/** Shares the speaker: the newest alarm repeats, and single sounds play in turn while no alarm does. */
export class SoundService {
  private readonly alarms = new Map<string, Alarm>();
  private playingAlarm: Alarm | undefined;
  /** The first one is playing. */
  private queuedNames: SoundName[] = [];
  private queueTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly adapter: SoundAdapter) {}

  playOnce(name: SoundName): void {
    if (this.playingAlarm || this.queuedNames.includes(name)) {
      return;
    }
    this.queuedNames.push(name);
    if (this.queuedNames.length === 1) {
      this.playQueue();
    }
  }

  /** Repeats the sound until `stopAlarm` with the same `id`, `stopAll` or `MAX_ALARM_DURATION_MS`. */
  startAlarm(id: string, name: SoundName): void {
    this.removeAlarm(id);
    const timer = setTimeout(() => this.stopAlarm(id), MAX_ALARM_DURATION_MS);
    this.alarms.set(id, {name, timer});
    this.playNewestAlarm();
  }

  stopAlarm(id: string): void {
    this.removeAlarm(id);
    this.playNewestAlarm();
  }

  hasAlarm(id: string): boolean {
    return this.alarms.has(id);
  }

  stopAll(): void {
    this.alarms.forEach((_, id) => this.removeAlarm(id));
    if (this.playingAlarm || this.queuedNames.length > 0) {
      this.setPlayingAlarm(undefined);
    }
  }

  private removeAlarm(id: string): void {
    clearTimeout(this.alarms.get(id)?.timer);
    this.alarms.delete(id);
  }

  private playNewestAlarm(): void {
    const alarm = [...this.alarms.values()].at(-1);
    if (alarm !== this.playingAlarm) {
      this.setPlayingAlarm(alarm);
    }
  }

  private setPlayingAlarm(alarm: Alarm | undefined): void {
    this.playingAlarm = alarm;
    clearTimeout(this.queueTimer);
    this.queuedNames = [];
    this.setSound(alarm?.name, true);
  }

  private playQueue(): void {
    const name = this.queuedNames.at(0);
    this.setSound(name, false);
    if (name) {
      this.queueTimer = setTimeout(() => {
        this.queuedNames.shift();
        this.playQueue();
      }, SOUND_DURATION_MS);
    }
  }

  private setSound(name: SoundName | undefined, isLooping: boolean): void {
    if (name) {
      this.adapter
        .play(name, isLooping)
        .catch(error => logEvent(`Playing sound ${name} failed`, error));
    } else {
      this.adapter.stop();
    }
  }
}
