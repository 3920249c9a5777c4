import type {MapAreaKind} from '../../../models/mapArea';
import type {Ping} from '../../../models/ping';
import type {Position} from '../../../models/position';
import type {BottomType} from '../../../models/spot';
import type {Task} from '../../common/Task';
import type {SonarFrame} from '../../../models/sonarFrame';
import type {TrackExtents} from './ExtentsBuilder';
import type {SkippedItems} from './SkipLog';
import type {Soundings} from '../../../models/soundings';

/** Names and notes are as in the file: they can be empty or over the app's limits. */
export interface ParsedRecord {
  /** Only a shared water has IDs. */
  id?: string;
  name: string;
}

export type ParsedLaunchSite = ParsedRecord & Position;

export interface ParsedSpot extends ParsedRecord, Position {
  notes: string;
  depthM: number | null;
  bottomType: BottomType | null;
  createdAt: string | null;
  /** The file names no depth unit, so the depth was read as metres. */
  isDepthUnitAssumed?: boolean;
}

export interface ParsedRoute extends ParsedRecord {
  notes: string;
  points: Position[];
}

export interface ParsedArea extends ParsedRecord {
  /** Null when the file does not say. */
  kind: MapAreaKind | null;
  corners: Position[];
  holes: Position[][];
}

/** A sonar log's pings, which stay in the source file until the import is committed. */
export interface EchoLog {
  /** The number of frames that `readFrames` delivers. */
  frameCount: number;
  maxRangeM: number;
  /** Passes every ping in order, in small batches; also those without a depth or a position. An absent hardness is estimated. */
  readFrames(
    task: Task,
    onFrames: (frames: (SonarFrame & Partial<Ping>)[]) => Promise<void>,
  ): Promise<void>;
}

export interface ParsedTrack extends TrackExtents {
  name: string;
  /** Each has a position and a positive depth. With an `echoLog` they are an even sample, and can be none. */
  soundings: Soundings;
  soundingCount: number;
  /** Stored instead of `soundings`. */
  echoLog?: EchoLog;
  interpolatedCount: number;
  /** As the sounder reported it; the depths exclude it. */
  transducerOffsetM: number;
  /** Null when the file has no unambiguous date. */
  startedAt: string | null;
  /** Null when the rows have no times, or are not in time order. */
  durationMs: number | null;
  /** Hash of the positions and depths, or the key of a shared scan. */
  importKey: string;
  sharedLevel?: {levelM: number; referenceKey: string};
  /** The app wrote the file, so the track can be a stored scan with rounded values and its offsets applied. */
  isOwnExport?: boolean;
  /** The file names no depth unit, so the depths were read as metres. */
  isDepthUnitAssumed?: boolean;
}

export interface FileContents {
  spots: ParsedSpot[];
  routes: ParsedRoute[];
  /** Absent in a format without polygons. */
  areas?: ParsedArea[];
  tracks: ParsedTrack[];
  /** These two are set by a shared water. */
  waterName?: string;
  launchSites?: ParsedLaunchSite[];
}

export interface ParsedFile extends FileContents {
  skipped: SkippedItems[];
}

/** Receives a file's text in chunks of any size. Both methods can throw `TransferError`. */
export interface FormatParser {
  write(text: string): void;
  finish(task: Task): Promise<FileContents>;
}
