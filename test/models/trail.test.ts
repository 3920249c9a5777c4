import fc from 'fast-check';

import {getPathLengthM} from '../../models/geometry';
import {
  extendTrail,
  MAX_TRAIL_POINT_COUNT,
  planReturnPath,
} from '../../models/trail';
import {getDistanceToPathM, getPosition, samplePath} from './localPositions';

const HOME = getPosition(0, 0);
const DETOUR = [
  HOME,
  getPosition(40, 0),
  getPosition(40, 60),
  getPosition(0, 60),
];

function recordTrail(fixes) {
  return fixes.reduce(extendTrail, []);
}

function planReturn(fixes, options = {}) {
  return planReturnPath({
    trail: recordTrail(fixes),
    boatPosition: fixes.at(-1),
    homePosition: HOME,
    maxWaypointCount: 100,
    ...options,
  });
}

describe('extendTrail', () => {
  it('ignores the drift of a stationary boat', () => {
    const trail = [HOME];
    expect(extendTrail(trail, getPosition(0.4, 0.4))).toBe(trail);
  });

  it('cuts an excursion that comes back to the trail', () => {
    const path = [
      HOME,
      getPosition(50, 0),
      getPosition(20, 0),
      getPosition(20, 10),
    ];
    const trail = recordTrail(samplePath(path, 1.2));
    expect(getPathLengthM(trail)).toBeLessThan(33);
  });

  it('drops the oldest point at its size limit', () => {
    const trail = Array.from({length: MAX_TRAIL_POINT_COUNT}, (_, index) =>
      getPosition(2 * index, 0),
    );
    const position = getPosition(0, 50);
    expect(extendTrail(trail, position)).toEqual([...trail.slice(1), position]);
  });
});

describe('planReturnPath', () => {
  it('retraces a detour from the boat to Home', () => {
    const plan = planReturn(samplePath(DETOUR, 1.2));
    expect(plan.warning).toBeNull();
    expect(plan.path.length).toBeLessThanOrEqual(6);
    expect(plan.path.at(-1)).toEqual(HOME);
    expect(Math.abs(plan.lengthM - 140)).toBeLessThan(2);
  });

  it('warns when fixes are missing from the trail', () => {
    const fixes = samplePath(DETOUR, 1.2);
    fixes.splice(25, 20);
    expect(planReturn(fixes).warning).toBe('gaps');
  });

  it('warns when there is no trail', () => {
    const plan = planReturn([getPosition(0, 60)], {trail: []});
    expect(plan).toMatchObject({
      warning: 'gaps',
      path: [getPosition(0, 60), HOME],
    });
  });

  it('warns when the path had to be simplified to fit the waypoint limit', () => {
    const plan = planReturn(samplePath(DETOUR, 1.2), {maxWaypointCount: 3});
    expect(plan.warning).toBe('simplified');
    expect(plan.path.length).toBeLessThanOrEqual(3);
  });

  it('ends at a Home that was moved along the trail', () => {
    const plan = planReturn(samplePath(DETOUR, 1.2), {
      homePosition: getPosition(40, 30),
    });
    expect(plan.warning).toBeNull();
    expect(Math.abs(plan.lengthM - 70)).toBeLessThan(2);
  });

  it('warns when Home was moved away from the trail', () => {
    const plan = planReturn(samplePath(DETOUR, 1.2), {
      homePosition: getPosition(-30, 0),
    });
    expect(plan.warning).toBe('gaps');
  });

  it('stays within 2 m of any travelled path', () => {
    const coordinate = fc.integer({min: -40, max: 40});
    const corners = fc.array(fc.tuple(coordinate, coordinate), {
      minLength: 1,
      maxLength: 8,
    });
    fc.assert(
      fc.property(corners, points => {
        const travelledPath = [
          HOME,
          ...points.map(([x, y]) => getPosition(x, y)),
        ];
        const {path} = planReturn(samplePath(travelledPath, 1.3));
        const distancesM = samplePath(path, 0.5).map(position =>
          getDistanceToPathM(position, travelledPath),
        );
        expect(Math.max(...distancesM)).toBeLessThanOrEqual(2);
      }),
      {seed: 4, numRuns: 200},
    );
  });
});
