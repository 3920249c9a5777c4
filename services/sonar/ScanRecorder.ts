import {createStore} from 'zustand/vanilla';

import {Emitter, type Unsubscribe} from '../../models/emitter';
import type {Scan} from '../../models/scan';
import type {SharedResource} from '../common/SharedResource';
import type {SettingsService} from '../core/SettingsService';
import type {SoundingsEvent} from './Recording';
import {
  ScanCapture,
  type CaptureDependencies,
  type CaptureResult,
  type ScanFragment,
  type StorageFailure,
} from './ScanCapture';
import type {SonarService} from './SonarService';
import {isSourceLive, type SonarSource} from './sonarSource';

/** Ends the recording. `disconnected`: the angler disconnected the last sonar. */
type EndReason = 'user' | 'disconnected' | StorageFailure;
/** Ends only the scan. */
type InterruptionReason = 'linkLost' | 'sourceChanged' | 'sonarModeOff';
export type StopReason = EndReason | InterruptionReason;

export interface RecordingStopEvent {
  reason: StopReason;
  /** Of the frames since the last saved scan. `none`: there are none, or the next scan will open with them. */
  outcome: CaptureResult['outcome'] | 'none';
  /** The last scan that this recording has saved. */
  scan: Scan | null;
  savedScanCount: number;
}

interface RecorderState {
  /** The intent to record, from `start` until the recording ends. It outlives scans. */
  isActive: boolean;
  /** Non-null while frames are being written. */
  scanId: string | null;
  /** Of all scans since `start`. */
  elapsedMs: number;
}

interface Dependencies extends CaptureDependencies {
  sonar: SonarService;
  settings: Pick<SettingsService, 'store'>;
  keepAwake: Pick<SharedResource, 'acquire'>;
}

/** What lasts from `start` until the recording ends. */
interface RecordingIntent {
  subscriptions: Unsubscribe[];
  /** True from switching Sonar Mode off, which hides the Record button, until it is on again. */
  isSuspended: boolean;
  /** Kept across a lost link, so that a slow sounder on a flapping link still fills a scan. */
  fragment: ScanFragment | null;
  savedScans: Scan[];
}

const IDLE_STATE: RecorderState = {isActive: false, scanId: null, elapsedMs: 0};

/** While the intent to record lasts, writes one scan for each period in which a sonar is live. */
export class ScanRecorder {
  readonly store = createStore<RecorderState>(() => IDLE_STATE);

  private readonly soundings = new Emitter<SoundingsEvent>();
  private readonly stops = new Emitter<RecordingStopEvent>();
  /** Fires after each flush that wrote frames. */
  readonly onSoundings = this.soundings.subscribe;
  /** Fires for each interruption and for the end of a recording, once its scan is saved. */
  readonly onStop = this.stops.subscribe;

  private intent: RecordingIntent | null = null;
  private capture: ScanCapture | null = null;
  private releaseKeepAwake: Unsubscribe | null = null;
  private saving: Promise<void> = Promise.resolve();

  constructor(private readonly dependencies: Dependencies) {}

  /** Records now, or as soon as a sonar is live, also with Sonar Mode off. A failure arrives through `onStop`. */
  start(): void {
    this.intent ??= this.createIntent();
    this.intent.isSuspended = false;
    this.updateCapture();
  }

  /** Resolves when no scan is being written any more; it never rejects. */
  stop(reason: EndReason = 'user'): Promise<void> {
    const {intent} = this;
    if (intent) {
      this.intent = null;
      intent.subscriptions.forEach(unsubscribe => unsubscribe());
      this.endScan(intent, reason);
      this.setKeepAwake(false);
      this.store.setState(IDLE_STATE);
    }
    return this.saving;
  }

  /** Resolves when the scans that have ended so far are saved. */
  waitUntilSaved(): Promise<void> {
    return this.saving;
  }

  private createIntent(): RecordingIntent {
    const {sonar, settings} = this.dependencies;
    const intent: RecordingIntent = {
      isSuspended: false,
      fragment: null,
      savedScans: [],
      subscriptions: [
        sonar.store.subscribe(({source}, previous) => {
          if (source !== previous.source) {
            this.handleSource(intent, source, previous.source);
          }
        }),
        settings.store.subscribe(({sonarMode}, previous) => {
          if (sonarMode !== previous.sonarMode) {
            this.handleSonarMode(intent, sonarMode);
          }
        }),
      ],
    };
    return intent;
  }

  private handleSource(
    intent: RecordingIntent,
    source: SonarSource | null,
    previous: SonarSource | null,
  ): void {
    if (previous?.access === 'active') {
      if (source?.access !== 'active') {
        this.stop('disconnected');
      } else if (source.deviceId !== previous.deviceId && !intent.isSuspended) {
        this.endScan(intent, 'sourceChanged');
      } else if (isSourceLive(source)) {
        this.capture?.recording.updateSource(source);
      } else if (this.capture) {
        this.endScan(intent, 'linkLost');
      } else if (source.state === 'disconnected') {
        // The next connection may be hours away.
        intent.fragment = null;
      }
    }
    this.updateCapture();
  }

  private handleSonarMode(intent: RecordingIntent, sonarMode: boolean): void {
    intent.isSuspended = !sonarMode;
    if (intent.isSuspended) {
      this.endScan(intent, 'sonarModeOff');
    }
    this.updateCapture();
  }

  /** Starts a scan if one is due, and publishes the state. */
  private updateCapture(): void {
    const {intent} = this;
    if (!intent) {
      return;
    }
    const source = intent.isSuspended
      ? null
      : this.dependencies.sonar.store.getState().source;
    if (source && isSourceLive(source)) {
      this.capture ??= this.createCapture(intent, source);
    }
    this.setKeepAwake(this.capture !== null || source?.state === 'lost');
    this.store.setState({
      isActive: true,
      scanId: this.capture?.recording.scanId ?? null,
    });
  }

  private createCapture(
    intent: RecordingIntent,
    source: SonarSource,
  ): ScanCapture {
    const {fragment} = intent;
    intent.fragment = null;
    const originMs = performance.now() - this.store.getState().elapsedMs;
    return new ScanCapture(this.dependencies, source, fragment, {
      onTick: () =>
        this.store.setState({elapsedMs: performance.now() - originMs}),
      onSoundings: this.soundings.emit,
      onFailure: failure => this.stop(failure),
    });
  }

  private endScan(intent: RecordingIntent, reason: StopReason): void {
    const {capture} = this;
    const hasDroppedFragment = Boolean(intent.fragment?.pings.length);
    const fragment = reason === 'linkLost' ? capture?.fragment : null;
    intent.fragment = fragment ?? null;
    this.capture = null;
    capture?.detach();

    this.saving = this.saving.then(async () => {
      const result = await capture?.finish();
      if (result?.scan) {
        intent.savedScans.push(result.scan);
      }
      const outcome =
        result?.outcome ?? (hasDroppedFragment ? 'discarded' : 'none');
      if (result?.failure && this.intent === intent) {
        this.stop(result.failure);
      }
      this.stops.emit({
        reason: result?.failure ?? reason,
        outcome: fragment ? 'none' : outcome,
        scan: intent.savedScans.at(-1) ?? null,
        savedScanCount: intent.savedScans.length,
      });
    });
  }

  private setKeepAwake(isNeeded: boolean): void {
    if (isNeeded) {
      this.releaseKeepAwake ??= this.dependencies.keepAwake.acquire();
    } else {
      this.releaseKeepAwake?.();
      this.releaseKeepAwake = null;
    }
  }
}
