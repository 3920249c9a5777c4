import type {DepthSentence} from './sentence';

/** Many sounders report each reading twice, as DBT and as DPT. This follows one of the two, and DBS only without them. */
export class DepthDeduplicator {
  /** Whether DBT or DPT has given a depth. DBS includes the transducer offset, so it cannot be mixed with them. */
  hasTransducerDepth = false;
  private lastAccepted: DepthSentence | null = null;
  private isDuplicateExpected = false;

  /** Call it for every depth sentence, in order. */
  isNewReading(sentence: DepthSentence): boolean {
    if (sentence.source === 'DBS' && this.hasTransducerDepth) {
      return false;
    }
    if (sentence.source !== 'DBS' && sentence.depthM !== null) {
      this.hasTransducerDepth = true;
      this.isDuplicateExpected &&= this.lastAccepted?.source !== 'DBS';
    }
    const isDuplicate =
      this.isDuplicateExpected &&
      sentence.source !== this.lastAccepted?.source &&
      // Some sounders fill in only one of the two.
      (this.lastAccepted?.depthM !== null || sentence.depthM === null);
    this.isDuplicateExpected = !isDuplicate;
    if (!isDuplicate) {
      this.lastAccepted = sentence;
    }
    return !isDuplicate;
  }
}
