import type {Bounds} from '../../../models/position';
import {createEmptyRectangle, includePoint} from '../../depthMap/surface/grid';

/** Each is null when no sounding has that value. */
export interface TrackExtents {
  minDepthM: number | null;
  maxDepthM: number | null;
  minTempC: number | null;
  maxTempC: number | null;
  bounds: Bounds | null;
}

export class ExtentsBuilder {
  /** Longitude as x, latitude as y. */
  private readonly area = createEmptyRectangle();
  private minDepthM = Infinity;
  private maxDepthM = -Infinity;
  private minTempC = Infinity;
  private maxTempC = -Infinity;

  /** `tempC` can be NaN, which a comparison ignores and `Math.min` would not. */
  add(lat: number, lon: number, depthM: number, tempC: number): void {
    includePoint(this.area, lon, lat);
    if (depthM < this.minDepthM) {
      this.minDepthM = depthM;
    }
    if (depthM > this.maxDepthM) {
      this.maxDepthM = depthM;
    }
    if (tempC < this.minTempC) {
      this.minTempC = tempC;
    }
    if (tempC > this.maxTempC) {
      this.maxTempC = tempC;
    }
  }

  getExtents(): TrackExtents {
    const {minY: south, minX: west, maxY: north, maxX: east} = this.area;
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
