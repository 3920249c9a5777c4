import {strFromU8} from 'fflate';

import {parseSentence, type NmeaSentence} from './sentence';

/** The standard allows 82 characters, but real devices exceed that. */
export const MAX_LINE_LENGTH = 512;

/** Splits a byte stream into sentences. */
export class NmeaDecoder {
  private partialLine = '';

  get bufferedByteCount(): number {
    return this.partialLine.length;
  }

  push(bytes: Uint8Array): NmeaSentence[] {
    const lines = (this.partialLine + strFromU8(bytes, true)).split(/[\r\n]/);
    // One extra character is kept, so that an overlong line is still recognised.
    this.partialLine = (lines.pop() ?? '').slice(0, MAX_LINE_LENGTH + 1);
    return lines
      .filter(line => line.length > MAX_LINE_LENGTH || line.trim() !== '')
      .map(line =>
        line.length > MAX_LINE_LENGTH ? {type: 'invalid'} : parseSentence(line),
      );
  }

  /** Ends the current line, as the end of a file does. */
  flush(): NmeaSentence[] {
    return this.push(Uint8Array.of(0x0a));
  }
}
