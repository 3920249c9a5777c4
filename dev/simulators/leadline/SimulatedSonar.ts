import {Emitter, type Unsubscribe} from '../../../models/emitter';
import {toPosition} from '../../../models/position';
import type {SonarFrame} from '../../../models/sonarFrame';
import type {BoatPhysics} from '../BoatPhysics';
import {getReportedPosition} from '../getReportedPosition';
import {EchoSynthesizer} from '../lake/EchoSynthesizer';
import type {SimulationContext} from '../SimulatedDevice';
import type {SonarModel} from './deviceModels';

const REPLAY_STEP_MS = 10;

interface Replay {
  frames: readonly SonarFrame[];
  nextIndex: number;
  elapsedMs: number;
}

/** Pings the lake, or replays a recording, while its device streams. */
export class SimulatedSonar {
  private readonly frames = new Emitter<SonarFrame>();
  private readonly synthesizer: EchoSynthesizer;
  private remainingFrameCount = Infinity;
  private replay: Replay | null = null;

  /** Fires for each frame that the device sends. */
  readonly onFrame = this.frames.subscribe;
  /** Sends a frame of the caller's making. */
  readonly sendFrame = this.frames.emit;

  constructor(
    private readonly model: SonarModel,
    private readonly physics: BoatPhysics,
    private readonly context: SimulationContext,
  ) {
    this.synthesizer = new EchoSynthesizer(model.sampleCount);
  }

  /** Sends exactly `frameCount` more frames. Status messages continue afterwards. */
  start(frameCount = Infinity): void {
    this.remainingFrameCount = frameCount;
  }

  stop(): void {
    this.remainingFrameCount = 0;
  }

  /** Replaces the lake with `frames`, paced by their timestamps. Each connection plays them once from the start. */
  loadRecording(frames: readonly SonarFrame[]): void {
    this.replay = {frames, nextIndex: 0, elapsedMs: 0};
  }

  /** Called by the device for each connection. */
  startStreaming(): Unsubscribe {
    const {clock} = this.context;
    if (this.replay) {
      this.loadRecording(this.replay.frames);
    }
    const cancelPings = clock.scheduleInterval(
      () => this.pingLake(),
      this.model.frameIntervalMs,
    );
    const cancelReplay = clock.scheduleInterval(
      () => this.advanceReplay(),
      REPLAY_STEP_MS,
    );
    return () => {
      cancelPings();
      cancelReplay();
    };
  }

  private pingLake(): void {
    if (!this.replay && this.remainingFrameCount > 0) {
      const {position} = this.physics;
      const {nowMs} = this.context.clock;
      this.emitFrame(this.synthesizer.createFrame(position, nowMs));
    }
  }

  private advanceReplay(): void {
    const {replay} = this;
    if (!replay || this.remainingFrameCount === 0) {
      return;
    }
    replay.elapsedMs += REPLAY_STEP_MS;
    const {frames, elapsedMs} = replay;
    while (
      this.remainingFrameCount > 0 &&
      replay.nextIndex < frames.length &&
      frames[replay.nextIndex].t - frames[0].t <= elapsedMs
    ) {
      const frame = frames[replay.nextIndex++];
      this.physics.position = toPosition(frame) ?? this.physics.position;
      this.emitFrame(frame);
    }
  }

  private emitFrame(frame: SonarFrame): void {
    const failures = this.context.failures.getState();
    const position = failures.gpsLoss ? null : toPosition(frame);
    this.remainingFrameCount--;
    this.sendFrame({
      ...frame,
      ...(position
        ? getReportedPosition(position, failures)
        : {lat: null, lon: null}),
    });
  }
}
