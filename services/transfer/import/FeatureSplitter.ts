import {TransferError} from '../TransferError';
import {MAX_ELEMENT_LENGTH, MAX_NESTING_DEPTH} from './limits';

/** A string, which the end of the chunk may cut short, or a bracket. */
const TOKEN_PATTERN = /"[^"\\]*(?:\\[^][^"\\]*)*("|\\?$)|[[\]{}]/g;
/** The root object and its `features` array enclose a feature. */
const FEATURE_DEPTH = 2;
const TAIL_LENGTH = 100;

/** Cuts the features out of a collection that arrives in chunks, so that `JSON.parse` never blocks on the whole file. */
export class FeatureSplitter {
  /** The text so far, with `0` in place of each feature. */
  rootText = '';
  /** Its end, kept apart because reading a concatenated string copies all of it. */
  private rootTail = '';
  private featureText: string | null = null;
  private depth = 0;
  private isInFeatures = false;
  /** Puts the next chunk back inside the string in which the last one ended. */
  private stringPrefix = '';

  constructor(private readonly onFeature: (text: string) => void) {}

  write(chunk: string): void {
    const text = this.stringPrefix + chunk;
    let start = this.stringPrefix.length;
    const appendUntil = (end: number): void => {
      this.append(text.slice(start, end));
      start = end;
    };
    this.stringPrefix = '';
    for (const {0: token, 1: ending, index} of text.matchAll(TOKEN_PATTERN)) {
      if (ending !== undefined) {
        this.stringPrefix = ending === '"' ? '' : `"${ending}`;
      } else if (token === '{' || token === '[') {
        if (this.depth <= FEATURE_DEPTH) {
          appendUntil(index);
          this.openContainer();
        }
        if (++this.depth > MAX_NESTING_DEPTH) {
          throw new TransferError({reason: 'tooDeeplyNested'});
        }
      } else if (--this.depth === FEATURE_DEPTH && this.featureText !== null) {
        appendUntil(index + 1);
        this.onFeature(this.featureText);
        this.featureText = null;
      }
    }
    appendUntil(text.length);
  }

  private openContainer(): void {
    if (this.depth < FEATURE_DEPTH) {
      this.isInFeatures = /"features"\s*:\s*$/.test(this.rootTail);
    } else if (this.isInFeatures) {
      this.rootText += '0';
      this.featureText = '';
    }
  }

  private append(text: string): void {
    if (this.featureText === null) {
      this.rootText += text;
      this.rootTail = (this.rootTail + text).slice(-TAIL_LENGTH);
    } else {
      this.featureText += text;
    }
    if ((this.featureText ?? this.rootText).length > MAX_ELEMENT_LENGTH) {
      throw new TransferError({reason: 'elementTooLarge'});
    }
  }
}
