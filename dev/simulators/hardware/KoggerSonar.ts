import {
  createKoggerDecoder,
  encodeFrame,
  FRAME_ID,
  FRAME_TYPE,
  type KoggerFrame,
} from '../../../protocols/kogger/codec';
import {KOGGER_BRIDGE_ENDPOINT} from '../../../protocols/kogger/endpoints';
import {
  CHART_HEADER_BYTE_COUNT,
  VERSION_QUERY,
} from '../../../protocols/kogger/messages';
import {PHYSICS_STEP_MS} from '../BoatPhysics';
import {EchoSynthesizer} from '../lake/EchoSynthesizer';
import type {SimulationContext} from '../SimulatedDevice';
import {HardwareDevice} from './HardwareDevice';
import type {SonarCarrier} from './SonarCarrier';

const SONAR_ROUTE = 0;
const BRIDGE_ROUTE = 88;
const BASIC_2D_BOARD_ID = 12;
const SERIAL_NUMBER = 20417;
const FIRMWARE_PAYLOAD = Uint8Array.of(
  0,
  0,
  BASIC_2D_BOARD_ID,
  0,
  1,
  0,
  0,
  14,
  2,
);
/** Divides each of the synthesizer's ranges into whole millimetres. */
const SAMPLE_COUNT = 400;
const FRAGMENT_SAMPLE_COUNT = 100;

function createPayload(
  byteCount: number,
  writeFields: (view: DataView) => void,
): Uint8Array {
  const payload = new Uint8Array(byteCount);
  writeFields(new DataView(payload.buffer));
  return payload;
}

function encodeContent(
  id: number,
  payload: Uint8Array,
  version = 0,
  route = SONAR_ROUTE,
): Uint8Array {
  return encodeFrame({type: FRAME_TYPE.CONTENT, id, payload, version, route});
}

function encodeHardwareVersion(
  route: number,
  boardId: number,
  serialNumber: number,
): Uint8Array {
  const payload = createPayload(34, view => {
    view.setUint8(1, boardId);
    view.setUint32(14, serialNumber, true);
  });
  return encodeContent(
    FRAME_ID.VERSION,
    payload,
    VERSION_QUERY.hardware,
    route,
  );
}

/** A Kogger sonar behind its Wi-Fi bridge. It pings at a fixed rate once asked. */
export class KoggerSonar extends HardwareDevice {
  /** False makes it silent, so that a test can `write` its own frames. */
  isAutomatic = true;
  isStreaming = false;

  private readonly synthesizer = new EchoSynthesizer(SAMPLE_COUNT);

  constructor(
    readonly carrier: SonarCarrier,
    context: SimulationContext,
  ) {
    super('kogger', [KOGGER_BRIDGE_ENDPOINT], context);
  }

  protected startSession(): (bytes: Uint8Array) => void {
    const decoder = createKoggerDecoder();
    this.isStreaming = false;
    this.scheduleInterval(() => this.sendPing(), PHYSICS_STEP_MS);
    return bytes =>
      decoder.push(bytes).forEach(frame => this.handleFrame(frame));
  }

  private handleFrame({type, id, version, payload}: KoggerFrame): void {
    if (type === FRAME_TYPE.SETTING && id === FRAME_ID.DATASET) {
      this.isStreaming = payload
        .subarray(1, 5)
        .some(periodByte => periodByte > 0);
    } else if (id === FRAME_ID.VERSION && version === VERSION_QUERY.hardware) {
      this.write(encodeHardwareVersion(BRIDGE_ROUTE, 0, 1));
      this.write(
        encodeHardwareVersion(SONAR_ROUTE, BASIC_2D_BOARD_ID, SERIAL_NUMBER),
      );
    } else if (id === FRAME_ID.VERSION) {
      this.write(encodeContent(id, FIRMWARE_PAYLOAD, version));
    }
  }

  private sendPing(): void {
    this.carrier.step(PHYSICS_STEP_MS);
    if (!this.isStreaming || !this.isAutomatic) {
      return;
    }
    const {depthM, tempC, echo, rangeM} = this.synthesizer.createFrame(
      this.carrier.physics.position,
      this.context.clock.nowMs,
    );
    const frames = [
      encodeContent(
        FRAME_ID.DISTANCE,
        createPayload(4, view =>
          view.setUint32(0, Math.round((depthM ?? 0) * 1000), true),
        ),
      ),
      encodeContent(
        FRAME_ID.TEMPERATURE,
        createPayload(2, view =>
          view.setInt16(0, Math.round((tempC ?? 0) * 100), true),
        ),
      ),
    ];
    for (let start = 0; start < SAMPLE_COUNT; start += FRAGMENT_SAMPLE_COUNT) {
      const payload = createPayload(
        CHART_HEADER_BYTE_COUNT + FRAGMENT_SAMPLE_COUNT,
        view => {
          view.setUint16(0, start, true);
          view.setUint16(2, (rangeM * 1000) / SAMPLE_COUNT, true);
        },
      );
      payload.set(
        echo.subarray(start, start + FRAGMENT_SAMPLE_COUNT),
        CHART_HEADER_BYTE_COUNT,
      );
      frames.push(encodeContent(FRAME_ID.CHART, payload));
    }
    this.writeTelemetry(frames);
  }
}
