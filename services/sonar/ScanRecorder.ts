import {createStore} from 'zustand/vanilla';

import {DiskFullError} from '../../adapters/storage';
import type {AppStateAdapter} from '../../adapters/system';
import {Emitter, type Unsubscribe} from '../../models/emitter';
import type {Ping} from '../../models/ping';
import type {Scan} from '../../models/scan';
import type {SettingsService} from '../core/SettingsService';
import type {SharedResource} from '../core/SharedResource';
import {
  Recording,
  type RecordingDependencies,
  type SoundingsEvent,
} from './Recording';
import type {SonarService} from './SonarService';
import {isSourceLive} from './sonarSource';

const FLUSH_INTERVAL_MS = 1000;

export type StopReason = 'user' | 'disconnected' | 'diskFull' | 'writeFailed';

export interface RecordingStopEvent {
  reason: StopReason;
  /** `deferred`: the frames are on disk, but their row is completed only at the next launch. */
  outcome: 'saved' | 'discarded' | 'deferred';
  scan: Scan | null;
}

interface RecorderState {
  /** Null when not recording. */
  scanId: string | null;
  elapsedMs: number;
  /** Why the last recording stopped; null during a recording. */
  stopReason: StopReason | null;
}

interface Dependencies extends RecordingDependencies {
  sonar: SonarService;
  settings: Pick<SettingsService, 'store'>;
  keepAwake: Pick<SharedResource, 'acquire'>;
  appState: AppStateAdapter;
}

function getFailureReason(error: unknown): StopReason {
  return error instanceof DiskFullError ? 'diskFull' : 'writeFailed';
}

/** Decides when a recording starts, is flushed and stops. */
export class ScanRecorder {
  readonly store = createStore<RecorderState>(() => ({
    scanId: null,
    elapsedMs: 0,
    stopReason: null,
  }));

  private readonly soundings = new Emitter<SoundingsEvent>();
  private readonly stops = new Emitter<RecordingStopEvent>();
  /** Fires after each flush that wrote frames. */
  readonly onSoundings = this.soundings.subscribe;
  readonly onStop = this.stops.subscribe;

  private recording: Recording | null = null;
  private cleanups: Unsubscribe[] = [];
  private lastFlushMs = 0;
  private stopping: Promise<void> = Promise.resolve();

  constructor(private readonly dependencies: Dependencies) {}

  /** Does nothing without a live sonar or during a recording. A failure arrives through `onStop`. */
  start(): void {
    const {sonar, settings, keepAwake, appState} = this.dependencies;
    const {source} = sonar.store.getState();
    if (this.recording || !source || !isSourceLive(source)) {
      return;
    }
    const recording = new Recording(
      this.dependencies,
      source,
      sonar.getReading().position,
    );
    const startMs = performance.now();
    const timer = setInterval(() => {
      this.store.setState({elapsedMs: performance.now() - startMs});
      this.flush(recording);
    }, FLUSH_INTERVAL_MS);
    this.recording = recording;
    this.cleanups = [
      () => clearInterval(timer),
      keepAwake.acquire(),
      sonar.onPing(ping => this.append(recording, ping)),
      sonar.store.subscribe(({source: current}) => {
        if (current?.deviceId === source.deviceId && isSourceLive(current)) {
          recording.updateSource(current);
        } else {
          this.stop('disconnected');
        }
      }),
      // Turning Sonar Mode off hides the Record button.
      settings.store.subscribe(({sonarMode}, previous) => {
        if (previous.sonarMode && !sonarMode) {
          this.stop();
        }
      }),
      appState.onChange(() => this.flush(recording)),
    ];
    this.store.setState({
      scanId: recording.scanId,
      elapsedMs: 0,
      stopReason: null,
    });
    this.flush(recording);
  }

  /** Resolves when no recording is being written any more; it never rejects. */
  stop(reason: StopReason = 'user'): Promise<void> {
    const {recording} = this;
    if (recording) {
      this.recording = null;
      this.cleanups.splice(0).forEach(cleanup => cleanup());
      this.stopping = this.stopping.then(() => this.finish(recording, reason));
      this.store.setState({scanId: null, elapsedMs: 0, stopReason: reason});
    }
    return this.stopping;
  }

  /** Resolves when the scans that were stopped so far are saved. */
  waitUntilSaved(): Promise<void> {
    return this.stopping;
  }

  private append(recording: Recording, ping: Ping): void {
    recording.append(ping);
    // Android suspends timers in the background, where pings can still arrive.
    if (performance.now() - this.lastFlushMs > FLUSH_INTERVAL_MS) {
      this.flush(recording);
    }
  }

  private async flush(recording: Recording): Promise<void> {
    this.lastFlushMs = performance.now();
    const failure = await this.writeFrames(recording);
    if (failure && this.recording === recording) {
      this.stop(failure);
    }
  }

  private async writeFrames(recording: Recording): Promise<StopReason | null> {
    let event: SoundingsEvent;
    try {
      event = await recording.flush();
    } catch (error) {
      return getFailureReason(error);
    }
    if (event.soundings.count > 0) {
      this.soundings.emit(event);
    }
    return null;
  }

  private async finish(
    recording: Recording,
    requestedReason: StopReason,
  ): Promise<void> {
    const reason = (await this.writeFrames(recording)) ?? requestedReason;
    this.stops.emit(
      await recording.finish().then(
        scan => ({reason, scan, outcome: scan ? 'saved' : 'discarded'}),
        () => ({reason, scan: null, outcome: 'deferred'}),
      ),
    );
  }
}
