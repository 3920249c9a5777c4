import type {Ping, PingSequence} from '../../../models/ping';
import type {ScanReader} from '../storage/ScanReader';

const BLOCK_PING_COUNT = 128;

/** The part of a scan that is in memory, in whole blocks. */
export class PingBlockCache implements PingSequence {
  private readonly blocks = new Map<number, Ping[]>();

  constructor(private readonly reader: ScanReader) {}

  get(index: number): Ping | undefined {
    return this.blocks.get(Math.floor(index / BLOCK_PING_COUNT))?.[
      index % BLOCK_PING_COUNT
    ];
  }

  /** Reads the missing blocks from `startIndex` up to `endIndex`; true when there were any. */
  async load(startIndex: number, endIndex: number): Promise<boolean> {
    const lastIndex = Math.min(endIndex, this.reader.frameCount) - 1;
    const previousSize = this.blocks.size;
    for (
      let block = Math.floor(Math.max(0, startIndex) / BLOCK_PING_COUNT);
      block * BLOCK_PING_COUNT <= lastIndex;
      block++
    ) {
      if (!this.blocks.has(block)) {
        this.blocks.set(
          block,
          await this.reader.readFrames(
            block * BLOCK_PING_COUNT,
            BLOCK_PING_COUNT,
          ),
        );
      }
    }
    return this.blocks.size > previousSize;
  }

  /** Drops the blocks that are over one block away from the given pings. */
  retain(startIndex: number, endIndex: number): void {
    for (const block of this.blocks.keys()) {
      if (
        (block + 2) * BLOCK_PING_COUNT <= startIndex ||
        (block - 1) * BLOCK_PING_COUNT >= endIndex
      ) {
        this.blocks.delete(block);
      }
    }
  }
}
