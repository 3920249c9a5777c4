import {max, min, sum} from 'd3-array';

import type {ParsedFile, ParsedTrack} from './parsedFile';
import {countSkippedRows} from './SkipLog';

export interface TrackSummary {
  /** Rows with their own fix. */
  soundingCount: number;
  interpolatedCount: number;
  minDepthM: number | null;
  maxDepthM: number | null;
}

export interface FileSummary extends TrackSummary {
  spotCount: number;
  routeCount: number;
  skippedRowCount: number;
}

export function summarizeTracks(tracks: ParsedTrack[]): TrackSummary {
  const interpolatedCount = sum(tracks, track => track.interpolatedCount);
  return {
    soundingCount:
      sum(tracks, track => track.soundings.count) - interpolatedCount,
    interpolatedCount,
    minDepthM: roundToMillimetres(min(tracks, track => track.minDepthM)),
    maxDepthM: roundToMillimetres(max(tracks, track => track.maxDepthM)),
  };
}

export function summarizeFile(file: ParsedFile): FileSummary {
  return {
    spotCount: file.spots.length,
    routeCount: file.routes.length,
    skippedRowCount: countSkippedRows(file.skipped),
    ...summarizeTracks(file.tracks),
  };
}

/** Depths are stored as 32-bit floats, which print 0.52 as 0.5199999809. */
function roundToMillimetres(depthM: number | undefined): number | null {
  return depthM === undefined ? null : Math.round(depthM * 1000) / 1000;
}
