import type {Scan} from '../../../models/scan';
import type {Soundings} from '../../../models/soundings';

const THUMBNAIL_DEPTH_COUNT = 48;

/** The fields of a `Scan` that follow from its soundings. */
export type ScanSummary = Pick<
  Scan,
  'frameCount' | 'minDepthM' | 'maxDepthM' | 'avgDepthM' | 'thumbnailDepthsM'
>;

function roundToMillimetres(depthM: number): number {
  return Math.round(depthM * 1000) / 1000;
}

/** Accumulates a scan's statistics in constant memory. */
export class ScanSummarizer {
  private frameCount = 0;
  private depthCount = 0;
  private depthSumM = 0;
  private minDepthM = Infinity;
  private maxDepthM = -Infinity;
  /** Every `sampleStride`-th depth. */
  private sampledDepthsM: number[] = [];
  private sampleStride = 1;

  add({count, depthM}: Soundings): void {
    this.frameCount += count;
    for (let index = 0; index < count; index++) {
      if (!Number.isNaN(depthM[index])) {
        this.addDepth(depthM[index]);
      }
    }
  }

  getSummary(): ScanSummary {
    const roundStatistic = (depthM: number): number | null =>
      this.depthCount > 0 ? roundToMillimetres(depthM) : null;
    const samples = this.sampledDepthsM;
    const length = Math.min(THUMBNAIL_DEPTH_COUNT, samples.length);
    return {
      frameCount: this.frameCount,
      minDepthM: roundStatistic(this.minDepthM),
      maxDepthM: roundStatistic(this.maxDepthM),
      avgDepthM: roundStatistic(this.depthSumM / this.depthCount),
      thumbnailDepthsM: Array.from({length}, (_, index) =>
        roundToMillimetres(
          samples[Math.floor((index * samples.length) / length)],
        ),
      ),
    };
  }

  private addDepth(depthM: number): void {
    if (this.depthCount % this.sampleStride === 0) {
      this.sampledDepthsM.push(depthM);
    }
    if (this.sampledDepthsM.length === 2 * THUMBNAIL_DEPTH_COUNT) {
      this.sampledDepthsM = this.sampledDepthsM.filter(
        (_, index) => index % 2 === 0,
      );
      this.sampleStride *= 2;
    }
    this.depthCount++;
    this.depthSumM += depthM;
    this.minDepthM = Math.min(this.minDepthM, depthM);
    this.maxDepthM = Math.max(this.maxDepthM, depthM);
  }
}
