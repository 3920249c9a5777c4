import type {DepthSentence} from './sentence';

/** Many sounders report each reading twice, as DBT and as DPT. This follows one of the two. */
export class DepthDeduplicator {
  private lastAccepted: DepthSentence | null = null;
  private isDuplicateExpected = false;

  /** Call it for every depth sentence, in order. */
  isNewReading(sentence: DepthSentence): boolean {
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
