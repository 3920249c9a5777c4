import {max, min, sum} from 'd3-array';

import type {ParsedFile} from '../../services/transfer/import/parsedFile';
import type {SkipReason} from '../../services/transfer/import/SkipLog';
import {
  countSoundings,
  roundReading,
  type TrackSummary,
} from '../../services/transfer/import/summarizeTracks';

/** Of single rows and points, as opposed to whole routes and tracks. */
const ROW_REASONS: SkipReason[] = [
  'unreadableValue',
  'extraCells',
  'invalidSentence',
  'damagedPart',
  'positionOutOfRange',
  'noPosition',
  'noDepth',
  'depthOutOfRange',
  'oppositeSign',
  'spotWithoutPosition',
];

/** A value that the file does not have is null. */
interface FileSummary extends TrackSummary {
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
    skippedRowCount: sum(file.skipped, ({reason, count}) =>
      ROW_REASONS.includes(reason) ? count : 0,
    ),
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

function roundDegrees(value: number | undefined): number | null {
  return value === undefined ? null : Number(value.toFixed(7));
}
