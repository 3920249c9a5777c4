import type {FileAdapter} from '../../../adapters/storage';
import {isAreaActive} from '../../../models/mapArea';
import type {Position} from '../../../models/position';
import {hasTwoPositions, MAX_ROUTE_WAYPOINT_COUNT} from '../../../models/route';
import {
  PathSimplifier,
  type SimplifiedPath,
} from '../../../models/simplifyPath';
import {MAX_NAME_LENGTH, MAX_NOTES_LENGTH} from '../../../models/spot';
import type {Task} from '../../common/Task';
import type {Tables} from '../../database/Records';
import {runSteps} from '../../depthMap/steps';
import {listAll} from '../listAll';
import {omitStoredRecords} from '../sharing/omitStoredRecords';
import {
  collapseWhitespace,
  fitName,
  getBaseName,
  truncateText,
} from './fitText';
import type {
  ParsedArea,
  ParsedFile,
  ParsedLaunchSite,
  ParsedRecord,
  ParsedRoute,
  ParsedSpot,
  ParsedTrack,
} from './parsedFile';
import {planAreas, type PlannedArea} from './planAreas';
import {getPathKey, getSpotKey} from './recordKeys';
import {ItemLog, SkipLog, type ItemGroup, type SkippedItems} from './SkipLog';
import {splitRoute} from './splitRoute';
import {StoredScans} from './StoredScans';

export type TextChange =
  | 'spotNameShortened'
  | 'spotNotesShortened'
  | 'nameShortened'
  | 'routeNotesDropped'
  | 'areaSimplified';

export interface PlannedRoute extends ParsedRecord {
  /** One part when the route is within the waypoint limit. */
  parts: Position[][];
  /** Null when the route is within the waypoint limit. */
  simplified: SimplifiedPath | null;
}

/** What an import would add, with text that fits the app's limits and without what is already stored. */
export interface ImportPlan {
  fileName: string;
  spots: ParsedSpot[];
  launchSites: ParsedLaunchSite[];
  routes: PlannedRoute[];
  areas: PlannedArea[];
  tracks: ParsedTrack[];
  isDepthUnitAssumed: boolean;
  skipped: SkippedItems[];
  textChanges: ItemGroup<TextChange>[];
}

export async function planImport(
  {files, records}: {files: FileAdapter; records: Tables},
  parsedFile: ParsedFile,
  fileName: string,
  task: Task,
): Promise<ImportPlan> {
  const planner = new ImportPlanner(
    files,
    records,
    getBaseName(fileName),
    task,
  );
  const file =
    parsedFile.waterName === undefined
      ? parsedFile
      : await omitStoredRecords(records, parsedFile, planner.skipLog, task);
  return {
    fileName,
    spots: await planner.planSpots(file.spots),
    launchSites: await planner.planLaunchSites(file.launchSites ?? []),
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
    const addKeys = (spot: Position & {name: string}): void => {
      keys.add(getSpotKey(spot, '')).add(getSpotKey(spot, spot.name));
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
      if (keys.has(getSpotKey(spot, fitName(fullName)))) {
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

  /** A launch site is a duplicate when its position and name match. */
  async planLaunchSites(
    sites: ParsedLaunchSite[],
  ): Promise<ParsedLaunchSite[]> {
    const storedSites =
      sites.length > 0 ? await listAll(this.tables.launchSites, this.task) : [];
    const keys = new Set(storedSites.map(site => getSpotKey(site, site.name)));
    const plannedSites: ParsedLaunchSite[] = [];
    await this.task.forEachIndex(sites.length, index => {
      const site = {...sites[index], name: this.getName(index, sites)};
      const key = getSpotKey(site, site.name);
      if (keys.has(key)) {
        this.skipLog.add('duplicateLaunchSite', site.name);
      } else {
        keys.add(key);
        plannedSites.push(site);
      }
    });
    return plannedSites;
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
      const allParts = splitRoute(route.points);
      const parts = allParts.filter(hasTwoPositions);
      const simplified =
        allParts.length > 1 ? await this.simplifyRoute(route.points) : null;
      if (
        parts.every(isStored) ||
        (simplified && isStored(simplified.points))
      ) {
        this.skipLog.add('duplicateRoute', fitName(route.name));
        continue;
      }
      parts.forEach(part => keys.add(getPathKey(part)));
      const name = this.getName(index, routes);
      if (route.notes !== '') {
        this.textChanges.add('routeNotesDropped', name);
      }
      plannedRoutes.push({id: route.id, name, parts, simplified});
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
    const scans =
      tracks.length > 0 ? await listAll(this.tables.scans, this.task) : [];
    const storedScans = new StoredScans(this.files, this.task);
    scans.reverse();
    await this.task.forEachIndex(scans.length, index =>
      storedScans.add(scans[index]),
    );
    const plannedTracks: ParsedTrack[] = [];
    for (const [index, track] of tracks.entries()) {
      await this.task.checkpoint();
      if (
        keys.has(track.importKey) ||
        (await storedScans.containsTrack(track))
      ) {
        this.skipLog.add('duplicateScan', fitName(track.name));
      } else {
        keys.add(track.importKey);
        plannedTracks.push({...track, name: this.getName(index, tracks)});
      }
    }
    return plannedTracks;
  }

  private async simplifyRoute(points: Position[]): Promise<SimplifiedPath> {
    const simplifier = new PathSimplifier(points, MAX_ROUTE_WAYPOINT_COUNT);
    await runSteps(simplifier.prepare(), () => this.task.checkpoint());
    return simplifier.fitToLimit();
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
