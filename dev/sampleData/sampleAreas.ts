import {range} from 'd3-array';

import type {Point} from '../../models/geometry';
import type {MapAreaFields} from '../../models/mapArea';
import type {Position} from '../../models/position';
import {getBottom, LAKE_PROJECTION, LANDMARKS} from '../simulators/lake/lake';

const SEARCH_STEP_M = 0.5;

/** Where each of `cornerCount` rays from `start` first crosses the waterline. */
function traceWaterline(
  centre: Point,
  startRadiusM: number,
  cornerCount: number,
): Position[] {
  return range(cornerCount).map(index => {
    const angle = (2 * Math.PI * index) / cornerCount;
    const getPosition = (radiusM: number): Position =>
      LAKE_PROJECTION.unproject({
        x: centre.x + radiusM * Math.cos(angle),
        y: centre.y + radiusM * Math.sin(angle),
      });
    const isWater = (radiusM: number): boolean =>
      getBottom(getPosition(radiusM)).depthM > 0;
    let radiusM = startRadiusM;
    while (isWater(radiusM) === isWater(startRadiusM)) {
      radiusM += SEARCH_STEP_M;
    }
    return getPosition(radiusM);
  });
}

function toPositions(...points: [number, number][]): Position[] {
  return points.map(([x, y]) => LAKE_PROJECTION.unproject({x, y}));
}

/** The simulators' lake as an angler would mark it. */
export function createSampleAreas(): Omit<MapAreaFields, 'waterId'>[] {
  const island = LAKE_PROJECTION.project(LANDMARKS.island);
  const tomorrow = new Date(Date.now() + 24 * 3_600_000).toISOString();
  return [
    {
      kind: 'shoreline',
      name: '',
      corners: traceWaterline({x: 0, y: 0}, 130, 90),
      expiresAt: null,
    },
    {
      kind: 'island',
      name: 'Heron island',
      corners: traceWaterline(island, 0, 16),
      expiresAt: null,
    },
    {
      kind: 'exclusionZone',
      name: 'Sunken trees',
      corners: toPositions([-175, 15], [-120, 5], [-95, 55], [-140, 90]),
      expiresAt: null,
    },
    {
      kind: 'exclusionLine',
      name: '',
      corners: toPositions([95, -135], [60, -70]),
      expiresAt: tomorrow,
    },
  ];
}
