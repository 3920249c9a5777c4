import type {Bounds} from '../../../models/position';

/** Each is null when no sounding has that value. */
export interface TrackExtents {
  minDepthM: number | null;
  maxDepthM: number | null;
  minTempC: number | null;
  maxTempC: number | null;
  bounds: Bounds | null;
}

export class ExtentsBuilder {
  private south = Infinity;
  private north = -Infinity;
  private west = Infinity;
  private east = -Infinity;
  private minDepthM = Infinity;
  private maxDepthM = -Infinity;
  private minTempC = Infinity;
  private maxTempC = -Infinity;

  /** `tempC` can be NaN, which a comparison ignores and `Math.min` would not. */
  add(lat: number, lon: number, depthM: number, tempC: number): void {
    this.south = lat < this.south ? lat : this.south;
    this.north = lat > this.north ? lat : this.north;
    this.west = lon < this.west ? lon : this.west;
    this.east = lon > this.east ? lon : this.east;
    this.minDepthM = depthM < this.minDepthM ? depthM : this.minDepthM;
    this.maxDepthM = depthM > this.maxDepthM ? depthM : this.maxDepthM;
    this.minTempC = tempC < this.minTempC ? tempC : this.minTempC;
    this.maxTempC = tempC > this.maxTempC ? tempC : this.maxTempC;
  }

  getExtents(): TrackExtents {
    const {south, west, north, east} = this;
    return {
      minDepthM: toFinite(this.minDepthM),
      maxDepthM: toFinite(this.maxDepthM),
      minTempC: toFinite(this.minTempC),
      maxTempC: toFinite(this.maxTempC),
      bounds: south <= north ? {south, west, north, east} : null,
    };
  }
}

function toFinite(value: number): number | null {
  return Number.isFinite(value) ? value : null;
}
