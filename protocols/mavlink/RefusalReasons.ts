import type {Message} from './messages';

const SEVERITY_NOTICE = 5;
/** The one refusal that ArduPilot explains at the severity of routine chatter. */
export const OUTPUT_REFUSAL_PREFIX = 'ServoRelayEvent';
const MAX_REASON_COUNT = 8;
const MAX_CHUNK_COUNT = 4;

interface Reason {
  id: number;
  text: string;
  receivedAtMs: number;
}

/** A refusal carries only a result code; the boat explains it in separate STATUSTEXT messages. */
export class RefusalReasons {
  private reasons: Reason[] = [];

  add({severity, text, id, chunkSeq}: Message<'STATUSTEXT'>): void {
    const lastReason = this.reasons.at(-1);
    if (chunkSeq > 0) {
      if (lastReason?.id === id && chunkSeq < MAX_CHUNK_COUNT) {
        lastReason.text += text;
      }
    } else if (
      severity <= SEVERITY_NOTICE ||
      text.startsWith(OUTPUT_REFUSAL_PREFIX)
    ) {
      const reason = {id, text, receivedAtMs: performance.now()};
      this.reasons = [...this.reasons, reason].slice(-MAX_REASON_COUNT);
    }
  }

  findFirstSince(startMs: number): string | null {
    return (
      this.reasons.find(reason => reason.receivedAtMs >= startMs)?.text ?? null
    );
  }
}
