import {groups, sum} from 'd3-array';

import {TransferError} from '../TransferError';
import {fitName, getBaseName} from './fitText';
import {
  MAX_OUTLINE_COUNT,
  MAX_RECORD_COUNT,
  MAX_SHAPE_POINT_COUNT,
  MAX_SOUNDING_COUNT,
} from './limits';
import type {ParsedFile} from './parsedFile';
import {MAX_EXAMPLE_COUNT} from './SkipLog';

/** Joins the contents of several files, which together have the limits of one. */
export class MergedContents {
  private readonly parts: {fileName: string; file: ParsedFile}[] = [];
  private recordCount = 0;
  private outlineCount = 0;
  private pointCount = 0;
  private soundingCount = 0;

  get isEmpty(): boolean {
    return this.parts.length === 0;
  }

  /** Throws a `TransferError` beyond a limit. */
  add(fileName: string, file: ParsedFile): void {
    const {spots, routes, tracks, areas = []} = file;
    this.parts.push({fileName, file});
    this.recordCount += spots.length + routes.length + tracks.length;
    const outlines = areas.flatMap(area => [area.corners, ...area.holes]);
    this.outlineCount += outlines.length;
    this.pointCount += sum(
      [...outlines, ...routes.map(route => route.points)],
      points => points.length,
    );
    this.soundingCount += sum(tracks, track => track.soundings.count);
    for (const [reason, count, limit] of [
      ['tooManyRecords', this.recordCount, MAX_RECORD_COUNT],
      ['tooManyAreas', this.outlineCount, MAX_OUTLINE_COUNT],
      ['tooManyPoints', this.pointCount, MAX_SHAPE_POINT_COUNT],
      ['tooManySoundings', this.soundingCount, MAX_SOUNDING_COUNT],
    ] as const) {
      if (count > limit) {
        throw new TransferError({reason, limit});
      }
    }
  }

  toParsedFile(): ParsedFile {
    if (this.parts.length === 1) {
      return this.parts[0].file;
    }
    // One import has one target water, so it could merge two lakes.
    if (this.parts.some(({file}) => file.waterName !== undefined)) {
      throw new TransferError({reason: 'sharedWater', problem: 'notAlone'});
    }
    const files = this.parts.map(({fileName, file}) =>
      applyFileName(file, fileName),
    );
    const skipped = groups(
      files.flatMap(file => file.skipped),
      items => items.reason,
    ).map(([reason, parts]) => ({
      reason,
      count: sum(parts, part => part.count),
      lines: [],
      names: parts.flatMap(part => part.names).slice(0, MAX_EXAMPLE_COUNT),
    }));
    return {
      spots: files.flatMap(file => file.spots),
      routes: files.flatMap(file => file.routes),
      areas: files.flatMap(file => file.areas ?? []),
      tracks: files.flatMap(file => file.tracks),
      skipped: skipped.sort((a, b) => b.count - a.count),
    };
  }
}

/** Among several files, unnamed records and skipped rows are known by the file that they come from. */
function applyFileName(file: ParsedFile, fileName: string): ParsedFile {
  const baseName = getBaseName(fileName);
  const fillNames = <Item extends {name: string}>(items: Item[]): Item[] =>
    items.map((item, index) => {
      const suffix = items.length > 1 ? ` ${index + 1}` : '';
      return item.name ? item : {...item, name: fitName(baseName, suffix)};
    });
  return {
    ...file,
    spots: fillNames(file.spots),
    routes: fillNames(file.routes),
    tracks: fillNames(file.tracks),
    skipped: file.skipped.map(items =>
      items.names.length > 0 ? items : {...items, names: [fileName]},
    ),
  };
}
