import {DiskFullError} from '../../adapters/storage';
import type {AppStateAdapter} from '../../adapters/system';
import type {Unsubscribe} from '../../models/emitter';
import {logEvent} from '../../models/log';
import type {Ping} from '../../models/ping';
import {MIN_SCAN_FRAME_COUNT, type Scan} from '../../models/scan';
import {
  Recording,
  type RecordingDependencies,
  type SoundingsEvent,
} from './Recording';
import type {SonarService} from './SonarService';
import type {SonarSource} from './sonarSource';

const FLUSH_INTERVAL_MS = 1000;

export type StorageFailure = 'diskFull' | 'writeFailed';

export interface CaptureDependencies extends RecordingDependencies {
  sonar: Pick<SonarService, 'onPing' | 'getReading'>;
  appState: AppStateAdapter;
}

export interface CaptureObserver {
  onTick(): void;
  onSoundings(event: SoundingsEvent): void;
  onFailure(failure: StorageFailure): void;
}

export interface CaptureResult {
  /** `deferred`: the frames are on disk, but their row is completed only at the next launch. */
  outcome: 'saved' | 'discarded' | 'deferred';
  scan: Scan | null;
  failure: StorageFailure | null;
}

/** Pings that are too few for a scan of their own. */
export interface ScanFragment {
  startedAt: string;
  pings: Ping[];
}

/** Feeds the live pings to one scan, and flushes it every second. */
export class ScanCapture {
  readonly recording: Recording;
  /** Everything captured so far; null once that is enough for a scan. */
  fragment: ScanFragment | null;

  private readonly cleanups: Unsubscribe[];
  private lastFlushMs = 0;

  /** The scan opens with the pings of `fragment`. */
  constructor(
    dependencies: CaptureDependencies,
    source: SonarSource,
    fragment: ScanFragment | null,
    private readonly observer: CaptureObserver,
  ) {
    const {sonar, appState} = dependencies;
    const startedAt = fragment?.startedAt ?? new Date().toISOString();
    const {position} = sonar.getReading();
    this.recording = new Recording(dependencies, source, position, startedAt);
    this.fragment = {startedAt, pings: []};
    fragment?.pings.forEach(ping => this.append(ping));

    const timer = setInterval(() => {
      observer.onTick();
      this.flush();
    }, FLUSH_INTERVAL_MS);
    this.cleanups = [
      () => clearInterval(timer),
      sonar.onPing(ping => this.handlePing(ping)),
      appState.onChange(() => this.flush()),
    ];
    this.flush();
  }

  /** Takes no further pings. */
  detach(): void {
    this.cleanups.splice(0).forEach(cleanup => cleanup());
  }

  /** Saves the scan after `detach`. Never rejects. */
  async finish(): Promise<CaptureResult> {
    const failure = await this.writeFrames();
    return this.recording.finish().then(
      scan => ({failure, scan, outcome: scan ? 'saved' : 'discarded'}),
      error => {
        logEvent('Failed to finish the scan', error);
        return {failure, scan: null, outcome: 'deferred'};
      },
    );
  }

  private handlePing(ping: Ping): void {
    this.append(ping);
    // Android suspends timers in the background, where pings can still arrive.
    if (performance.now() - this.lastFlushMs > FLUSH_INTERVAL_MS) {
      this.flush();
    }
  }

  private append(ping: Ping): void {
    this.recording.append(ping);
    this.fragment?.pings.push(ping);
    if (this.fragment?.pings.length === MIN_SCAN_FRAME_COUNT) {
      this.fragment = null;
    }
  }

  private async flush(): Promise<void> {
    this.lastFlushMs = performance.now();
    const failure = await this.writeFrames();
    const isAttached = this.cleanups.length > 0;
    if (failure && isAttached) {
      this.observer.onFailure(failure);
    }
  }

  private async writeFrames(): Promise<StorageFailure | null> {
    let event: SoundingsEvent;
    try {
      event = await this.recording.flush();
    } catch (error) {
      logEvent('Failed to write frames', error);
      return error instanceof DiskFullError ? 'diskFull' : 'writeFailed';
    }
    if (event.soundings.count > 0) {
      this.observer.onSoundings(event);
    }
    return null;
  }
}
