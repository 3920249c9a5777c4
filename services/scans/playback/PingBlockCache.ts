import type {Ping, PingSequence} from '../../../models/ping';
import {Task} from '../../common/Task';
import {
  type AnalysisOptions,
  EchoAnalyzer,
} from '../../echogram/analysis/EchoAnalyzer';
import type {ScanReader} from '../storage/ScanReader';

const BLOCK_PING_COUNT = 128;
/** After a seek, this many earlier pings are analysed, for the arches that began in them. */
const WARM_UP_PING_COUNT = 96;

/** The part of a scan that is in memory, in whole blocks. */
export class PingBlockCache implements PingSequence {
  private readonly blocks = new Map<number, Ping[]>();
  /** The analysis of the last block, which the one after it continues. */
  private analysis: {analyzer: EchoAnalyzer; endIndex: number} | null = null;

  constructor(
    private readonly reader: ScanReader,
    private readonly options: AnalysisOptions,
  ) {}

  get(index: number): Ping | undefined {
    return this.blocks.get(Math.floor(index / BLOCK_PING_COUNT))?.[
      index % BLOCK_PING_COUNT
    ];
  }

  /** Reads the missing blocks from `startIndex` up to `endIndex`; true when there were any. */
  async load(startIndex: number, endIndex: number): Promise<boolean> {
    const lastIndex = Math.min(endIndex, this.reader.frameCount) - 1;
    const previousSize = this.blocks.size;
    const task = new Task();
    for (
      let block = Math.floor(Math.max(0, startIndex) / BLOCK_PING_COUNT);
      block * BLOCK_PING_COUNT <= lastIndex;
      block++
    ) {
      if (!this.blocks.has(block)) {
        this.blocks.set(
          block,
          await this.readBlock(block * BLOCK_PING_COUNT, task),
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

  private async readBlock(startIndex: number, task: Task): Promise<Ping[]> {
    const analyzer =
      this.analysis?.endIndex === startIndex
        ? this.analysis.analyzer
        : await this.createAnalyzer(startIndex);
    await task.checkpoint();
    const pings = await this.reader.readFrames(startIndex, BLOCK_PING_COUNT);
    this.analysis = {analyzer, endIndex: startIndex + pings.length};
    return pings.map(ping => Object.assign(ping, analyzer.analyze(ping)));
  }

  private async createAnalyzer(startIndex: number): Promise<EchoAnalyzer> {
    const analyzer = new EchoAnalyzer(this.options);
    const count = Math.min(startIndex, WARM_UP_PING_COUNT);
    const pings = await this.reader.readFrames(startIndex - count, count);
    pings.forEach(ping => analyzer.analyze(ping));
    return analyzer;
  }
}
