import {MAP_AREA_KINDS, type MapAreaKind} from '../../../models/mapArea';

const ISLAND_PATTERN =
  /island|islet|\bisle\b|insel|[îÎ]l[eo]|isol[ao]|\bisla|eiland/i;

/** Reads one of the app's own kinds, or OpenStreetMap's `place`. */
export function parseAreaKind(text: string): MapAreaKind | null {
  const kind = text === 'islet' ? 'island' : text;
  return MAP_AREA_KINDS.find(candidate => candidate === kind) ?? null;
}

/** For a polygon on a water. The boat avoids both kinds, so a wrong guess changes only the look. */
export function guessInnerKind(name: string): MapAreaKind {
  return ISLAND_PATTERN.test(name) ? 'island' : 'exclusionZone';
}
