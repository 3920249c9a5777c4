import {z} from 'zod';

import type {Coordinates} from './depthMap';
import {dateSchema} from './fields';
import {createProjection, findNearestOnSegment} from './geometry';
import {getEdges, getSignedArea, isInsideRing} from './polygon';
import {type Position, positionSchema} from './position';

export const MAP_AREA_KINDS = [
  'shoreline',
  'island',
  'exclusionZone',
  'exclusionLine',
] as const;

export type MapAreaKind = (typeof MAP_AREA_KINDS)[number];

export const mapAreaSchema = z.object({
  id: z.string(),
  waterId: z.string(),
  kind: z.enum(MAP_AREA_KINDS),
  /** Empty for an area that is known by its kind alone. */
  name: z.string(),
  /** In either direction. A closed outline does not repeat its first corner. */
  corners: z.array(positionSchema),
  expiresAt: dateSchema.nullable(),
  createdAt: dateSchema,
});

/** What limits the boat on one water. A water with several shorelines is their union. */
export type MapArea = z.infer<typeof mapAreaSchema>;
export type MapAreaFields = Omit<MapArea, 'id' | 'createdAt'>;
export type AreaOutline = Pick<MapArea, 'kind' | 'corners'>;

export function isClosedKind(kind: MapAreaKind): boolean {
  return kind !== 'exclusionLine';
}

/** Land does not expire, so only the other kinds have an `expiresAt`. */
export function isLandKind(kind: MapAreaKind): boolean {
  return kind === 'shoreline' || kind === 'island';
}

export function isAreaActive(
  {expiresAt}: Pick<MapArea, 'expiresAt'>,
  nowMs: number,
): boolean {
  return expiresAt === null || Date.parse(expiresAt) > nowMs;
}

function toRing(corners: Position[], origin: Position): Coordinates {
  return corners
    .map(createProjection(origin).project)
    .flatMap(({x, y}) => [x, y]);
}

export function getEnclosedAreaM2(corners: Position[]): number {
  return Math.abs(getSignedArea(toRing(corners, corners[0])));
}

export function containsPosition(
  {kind, corners}: AreaOutline,
  position: Position,
): boolean {
  return isClosedKind(kind) && isInsideRing(toRing(corners, position), 0, 0);
}

/** Whether `position` is inside the closed `area`, or within `marginM` of its outline. */
export function isNearArea(
  area: AreaOutline,
  position: Position,
  marginM: number,
): boolean {
  const {project} = createProjection(position);
  return (
    containsPosition(area, position) ||
    getEdges(area.corners.map(project)).some(edge => {
      const {x, y} = findNearestOnSegment({x: 0, y: 0}, ...edge);
      return Math.hypot(x, y) <= marginM;
    })
  );
}
