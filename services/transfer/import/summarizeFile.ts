import {max, min, sum} from 'd3-array';

import {getSurfaceDepthM} from '../../../models/scan';
import type {DepthUnit} from '../../../models/settings';
import {getDepthScale} from './getDepthScale';
import type {ParsedFile, ParsedTrack} from './parsedFile';
import {countSkippedRows} from './SkipLog';

export interface TrackSummary {
  /** Rows with their own fix. */
  soundingCount: number;
  interpolatedCount: number;
  minDepthM: number | null;
  maxDepthM: number | null;
}

/** A value that the file does not have is null. */
export interface FileSummary extends TrackSummary {
  spotCount: number;
  routeCount: number;
  areaCount: number;
  skippedRowCount: number;
  startedAt: string | null;
  durationS: number | null;
  minTempC: number | null;
  maxTempC: number | null;
  echoFrameCount: number;
  maxRangeM: number | null;
  south: number | null;
  west: number | null;
  north: number | null;
  east: number | null;
}

/** Depths are below the surface, as the stored scans will show them. */
export function summarizeTracks(
  tracks: ParsedTrack[],
  depthUnit: DepthUnit,
): TrackSummary {
  const getDepthM = (track: ParsedTrack, depth: number | null): number | null =>
    getSurfaceDepthM(
      depth && depth * getDepthScale(track, depthUnit),
      track.transducerOffsetM,
    );
  return {
    ...countSoundings(tracks),
    minDepthM: roundReading(
      min(tracks, track => getDepthM(track, track.minDepthM)),
    ),
    maxDepthM: roundReading(
      max(tracks, track => getDepthM(track, track.maxDepthM)),
    ),
  };
}

/** Depths are as the file has them, without a transducer offset. */
export function summarizeFile(file: ParsedFile): FileSummary {
  const {tracks, areas = []} = file;
  const durationsMs = tracks.flatMap(track => track.durationMs ?? []);
  const echoLogs = tracks.flatMap(({echoLog}) =>
    echoLog?.maxRangeM ? echoLog : [],
  );
  return {
    spotCount: file.spots.length,
    routeCount: file.routes.length,
    areaCount: sum(areas, area => 1 + area.holes.length),
    skippedRowCount: countSkippedRows(file.skipped),
    ...countSoundings(tracks),
    minDepthM: roundReading(min(tracks, track => track.minDepthM)),
    maxDepthM: roundReading(max(tracks, track => track.maxDepthM)),
    startedAt: min(tracks, track => track.startedAt) ?? null,
    durationS:
      durationsMs.length > 0 ? roundReading(sum(durationsMs) / 1000) : null,
    minTempC: roundReading(min(tracks, track => track.minTempC)),
    maxTempC: roundReading(max(tracks, track => track.maxTempC)),
    echoFrameCount: sum(echoLogs, log => log.frameCount),
    maxRangeM: roundReading(max(echoLogs, log => log.maxRangeM)),
    south: roundDegrees(min(tracks, track => track.bounds?.south)),
    west: roundDegrees(min(tracks, track => track.bounds?.west)),
    north: roundDegrees(max(tracks, track => track.bounds?.north)),
    east: roundDegrees(max(tracks, track => track.bounds?.east)),
  };
}

function countSoundings(
  tracks: ParsedTrack[],
): Pick<TrackSummary, 'soundingCount' | 'interpolatedCount'> {
  const interpolatedCount = sum(tracks, track => track.interpolatedCount);
  return {
    soundingCount:
      sum(tracks, track => track.soundingCount) - interpolatedCount,
    interpolatedCount,
  };
}

/** Readings are stored as 32-bit floats, which print 0.52 as 0.5199999809. */
function roundReading(value: number | undefined): number | null {
  return value === undefined ? null : Number(value.toFixed(3));
}

function roundDegrees(value: number | undefined): number | null {
  return value === undefined ? null : Number(value.toFixed(7));
}
