import type {FileAdapter} from '../../../adapters/storage';
import {isAreaActive} from '../../../models/mapArea';
import type {Position} from '../../../models/position';
import {MAX_ROUTE_WAYPOINT_COUNT} from '../../../models/route';
import {
  fitPathToLimit,
  type SimplifiedPath,
} from '../../../models/simplifyPath';
import {MAX_NAME_LENGTH, MAX_NOTES_LENGTH} from '../../../models/spot';
import type {Task} from '../../common/Task';
import type {Tables} from '../../database/Records';
import {listAll} from '../listAll';
import {
  collapseWhitespace,
  fitName,
  getBaseName,
  truncateText,
} from './fitText';
import {isTrackStored} from './isTrackStored';
import type {
  ParsedArea,
  ParsedFile,
  ParsedRoute,
  ParsedSpot,
  ParsedTrack,
} from './parsedFile';
import {planAreas, type PlannedArea} from './planAreas';
import {ItemLog, SkipLog, type ItemGroup, type SkippedItems} from './SkipLog';
import {splitRoute} from './splitRoute';

export type TextChange =
  | 'spotNameShortened'
  | 'spotNotesShortened'
  | 'nameShortened'
  | 'routeNotesDropped'
  | 'areaSimplified';

export interface PlannedRoute {
  name: string;
  /** One part when the route is within the waypoint limit. */
  parts: Position[][];
  /** Null when the route is within the waypoint limit. */
  simplified: SimplifiedPath | null;
}

/** What an import would add, with text that fits the app's limits and without what is already stored. */
export interface ImportPlan {
  fileName: string;
  spots: ParsedSpot[];
  routes: PlannedRoute[];
  areas: PlannedArea[];
  tracks: ParsedTrack[];
  isDepthUnitAssumed: boolean;
  skipped: SkippedItems[];
  textChanges: ItemGroup<TextChange>[];
}

/** Equal for positions within about 10 cm, which is what survives a trip through other apps. */
export function getPositionKey({lat, lon}: Position): string {
  return `${Math.round(lat * 1e6)},${Math.round(lon * 1e6)}`;
}

export async function planImport(
  {files, records}: {files: FileAdapter; records: Tables},
  file: ParsedFile,
  fileName: string,
  task: Task,
): Promise<ImportPlan> {
  const planner = new ImportPlanner(
    files,
    records,
    getBaseName(fileName),
    task,
  );
  return {
    fileName,
    spots: await planner.planSpots(file.spots),
    routes: await planner.planRoutes(file.routes),
    areas: await planner.planAreas(file.areas ?? []),
    tracks: await planner.planTracks(file.tracks),
    isDepthUnitAssumed: [...file.spots, ...file.tracks].some(
      item => item.isDepthUnitAssumed,
    ),
    skipped: [...planner.skipLog.list(), ...file.skipped],
    textChanges: planner.textChanges.list(),
  };
}

function getPathKey(points: Position[]): string {
  return points.map(getPositionKey).join(' ');
}

class ImportPlanner {
  readonly skipLog = new SkipLog();
  readonly textChanges = new ItemLog<TextChange>();

  constructor(
    private readonly files: FileAdapter,
    private readonly tables: Tables,
    private readonly baseName: string,
    private readonly task: Task,
  ) {}

  /** A spot is a duplicate when its position and name match; an unnamed one matches by position alone. */
  async planSpots(spots: ParsedSpot[]): Promise<ParsedSpot[]> {
    const keys = new Set<string>();
    const getKey = (position: Position, name: string): string =>
      `${getPositionKey(position)} ${name}`;
    const addKeys = (spot: Position & {name: string}): void => {
      keys.add(getKey(spot, '')).add(getKey(spot, spot.name));
    };
    const storedSpots =
      spots.length > 0 ? await listAll(this.tables.spots, this.task) : [];
    await this.task.forEachIndex(storedSpots.length, index =>
      addKeys(storedSpots[index]),
    );

    const plannedSpots: ParsedSpot[] = [];
    await this.task.forEachIndex(spots.length, index => {
      const spot = spots[index];
      const fullName = collapseWhitespace(spot.name);
      if (keys.has(getKey(spot, fitName(fullName)))) {
        this.skipLog.add('duplicateSpot', fitName(fullName));
        return;
      }
      const name = fitName(fullName) || this.getDefaultName(index, spots);
      const plannedSpot = {
        ...spot,
        name,
        notes: this.fitNotes(name, fullName, spot.notes),
      };
      addKeys(plannedSpot);
      plannedSpots.push(plannedSpot);
    });
    return plannedSpots;
  }

  /** A route is a duplicate when its path is stored, whether whole, simplified or split. */
  async planRoutes(routes: ParsedRoute[]): Promise<PlannedRoute[]> {
    const keys = new Set<string>();
    const storedRoutes =
      routes.length > 0 ? await listAll(this.tables.routes, this.task) : [];
    for (const {waypoints} of storedRoutes) {
      await this.task.checkpoint();
      keys.add(getPathKey(waypoints));
    }
    const isStored = (points: Position[]): boolean =>
      keys.has(getPathKey(points));

    const plannedRoutes: PlannedRoute[] = [];
    for (const [index, route] of routes.entries()) {
      await this.task.checkpoint();
      const parts = splitRoute(route.points);
      let simplified: SimplifiedPath | null = null;
      if (parts.length > 1) {
        for (const fit of fitPathToLimit(
          route.points,
          MAX_ROUTE_WAYPOINT_COUNT,
        )) {
          simplified = fit;
          await this.task.checkpoint();
        }
      }
      if (
        parts.every(isStored) ||
        (simplified && isStored(simplified.points))
      ) {
        this.skipLog.add('duplicateRoute', fitName(route.name));
        continue;
      }
      const name = this.getName(index, routes);
      if (route.notes !== '') {
        this.textChanges.add('routeNotesDropped', name);
      }
      plannedRoutes.push({name, parts, simplified});
    }
    return plannedRoutes;
  }

  /** An area is a duplicate when its corners are stored, whatever its kind. */
  async planAreas(areas: ParsedArea[]): Promise<PlannedArea[]> {
    const keys = new Set<string>();
    const storedAreas =
      areas.length > 0 ? await listAll(this.tables.mapAreas, this.task) : [];
    for (const area of storedAreas) {
      await this.task.checkpoint();
      if (isAreaActive(area, Date.now())) {
        keys.add(getPathKey(area.corners));
      }
    }
    return planAreas(areas, {
      isDuplicate: corners => {
        const key = getPathKey(corners);
        const isKnown = keys.has(key);
        keys.add(key);
        return isKnown;
      },
      skipLog: this.skipLog,
      onSimplified: name => this.textChanges.add('areaSimplified', name),
      task: this.task,
    });
  }

  async planTracks(tracks: ParsedTrack[]): Promise<ParsedTrack[]> {
    const keys = new Set<string>();
    const storedScans =
      tracks.length > 0 ? await listAll(this.tables.scans, this.task) : [];
    const plannedTracks: ParsedTrack[] = [];
    for (const [index, track] of tracks.entries()) {
      await this.task.checkpoint();
      if (
        keys.has(track.importKey) ||
        (await isTrackStored(this.files, storedScans, track, this.task))
      ) {
        this.skipLog.add('duplicateScan', fitName(track.name));
      } else {
        keys.add(track.importKey);
        plannedTracks.push({...track, name: this.getName(index, tracks)});
      }
    }
    return plannedTracks;
  }

  /** A name that is too long is kept in full at the start of the notes. */
  private fitNotes(name: string, fullName: string, notes: string): string {
    const isNameCut = fullName.length > MAX_NAME_LENGTH;
    const fullNotes = isNameCut ? `${fullName}\n${notes}`.trim() : notes;
    if (isNameCut) {
      this.textChanges.add('spotNameShortened', name);
    }
    if (fullNotes.length > MAX_NOTES_LENGTH) {
      this.textChanges.add('spotNotesShortened', name);
    }
    return truncateText(fullNotes, MAX_NOTES_LENGTH);
  }

  private getName(index: number, items: {name: string}[]): string {
    const fullName = collapseWhitespace(items[index].name);
    if (fullName.length > MAX_NAME_LENGTH) {
      this.textChanges.add('nameShortened', fitName(fullName));
    }
    return fitName(fullName) || this.getDefaultName(index, items);
  }

  private getDefaultName(index: number, items: unknown[]): string {
    return fitName(this.baseName, items.length > 1 ? ` ${index + 1}` : '');
  }
}
