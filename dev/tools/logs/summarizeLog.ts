import {getDepthReading} from '../../../protocols/mavlink/depth';
import {Telemetry} from '../../../protocols/mavlink/Telemetry';
import {NmeaDecoder} from '../../../protocols/nmea/NmeaDecoder';
import {readTlog} from '../../../protocols/mavlink/TlogDecoder';

export class LogSummary {
  /** Valid messages, including those of types that the app does not use. */
  messageCount = 0;
  invalidMessageCount = 0;
  /** Every depth message, also a duplicate or one without a bottom lock. */
  depthCount = 0;
  minDepthM: number | null = null;
  maxDepthM: number | null = null;
  /** Position messages with a fix. */
  fixCount = 0;

  addDepth(depthM: number | null): void {
    this.depthCount++;
    if (depthM !== null) {
      // A 32-bit float has meaningless digits beyond the millimetre.
      const roundedM = Math.round(depthM * 1000) / 1000;
      this.minDepthM = Math.min(this.minDepthM ?? Infinity, roundedM);
      this.maxDepthM = Math.max(this.maxDepthM ?? 0, roundedM);
    }
  }
}

export function summarizeMavlinkLog(bytes: Uint8Array): LogSummary {
  const summary = new LogSummary();
  const telemetry = new Telemetry();
  for (const {message} of readTlog(bytes)) {
    summary[message ? 'messageCount' : 'invalidMessageCount']++;
    if (message && message.name !== 'UNKNOWN') {
      telemetry.handleMessage(message);
      const reading = getDepthReading(message);
      if (reading) {
        summary.addDepth(reading.depthM);
      } else if (
        message.name === 'GLOBAL_POSITION_INT' &&
        telemetry.getPosition()
      ) {
        summary.fixCount++;
      }
    }
  }
  return summary;
}

export function summarizeNmeaLog(bytes: Uint8Array): LogSummary {
  const summary = new LogSummary();
  const decoder = new NmeaDecoder();
  for (const sentence of [...decoder.push(bytes), ...decoder.flush()]) {
    summary[
      sentence.type === 'invalid' ? 'invalidMessageCount' : 'messageCount'
    ]++;
    if (sentence.type === 'depth') {
      summary.addDepth(sentence.depthM);
    } else if (sentence.type === 'position' && sentence.position) {
      summary.fixCount++;
    }
  }
  return summary;
}
