import type {MapAreaKind} from '../../../models/mapArea';
import type {Position} from '../../../models/position';
import type {BottomType} from '../../../models/spot';
import type {Task} from '../../common/Task';
import type {SkippedItems} from './SkipLog';
import type {TrackColumns} from './trackColumns';

export type FileFormat = 'gpx' | 'kml' | 'geojson' | 'csv' | 'nmea';

/** Names and notes are as in the file: they can be empty or over the app's limits. */
export interface ParsedSpot extends Position {
  name: string;
  notes: string;
  depthM: number | null;
  bottomType: BottomType | null;
  createdAt: string | null;
}

export interface ParsedRoute {
  name: string;
  notes: string;
  points: Position[];
}

export interface ParsedArea {
  name: string;
  /** Null when the file does not say. */
  kind: MapAreaKind | null;
  corners: Position[];
  holes: Position[][];
}

export interface ParsedTrack {
  name: string;
  /** At least one; each has a position and a positive depth. */
  soundings: TrackColumns;
  interpolatedCount: number;
  minDepthM: number;
  maxDepthM: number;
  /** As the sounder reported it; the depths exclude it. */
  transducerOffsetM: number;
  /** Null when the file has no unambiguous date. */
  startedAt: string | null;
  /** Hash of the positions and depths. */
  importKey: string;
}

export interface FileContents {
  spots: ParsedSpot[];
  routes: ParsedRoute[];
  /** Absent in a format without polygons. */
  areas?: ParsedArea[];
  tracks: ParsedTrack[];
  /** The file names no depth unit, so its depths were read as metres. */
  isDepthUnitAssumed: boolean;
}

export interface ParsedFile extends FileContents {
  format: FileFormat;
  skipped: SkippedItems[];
}

/** Receives a file's text in chunks of any size. Both methods can throw `TransferError`. */
export interface FormatParser {
  write(text: string): void;
  finish(task: Task): Promise<FileContents>;
}
