import {cross, min} from 'd3-array';

import {createTestChart, listSoundings, planTestTrip} from './support';
import {getClearance, samplePoints} from './trueGeometry';

const FLOOR_DEPTH_M = 2.5;
const SOUTH = {x: -4, y: -50};
const NORTH = {x: 3, y: 50};

/** A bar with a top 2.5 m wide, less than the spacing of the grid's nodes. */
function createBar(topDepthM, endY, offsetM) {
  const spine = [
    {x: -30, y: offsetM - endY},
    {x: 30, y: offsetM + endY},
  ];
  return point =>
    Math.min(
      FLOOR_DEPTH_M,
      topDepthM + 0.6 * Math.max(0, getClearance(point, [spine]) - 1.25),
    );
}

async function planAcross(getDepthM) {
  const soundings = listSoundings({radiusM: 60, spacingM: 10, getDepthM});
  const chart = await createTestChart({soundings});
  const plan = await planTestTrip(chart, SOUTH, [NORTH]);
  return {plan, trueDepthM: min(samplePoints(plan.points, 0.2), getDepthM)};
}

describe.each(cross([0, 8, 25], [0, 1, 2]))(
  'a narrow bar with endY=%d and offsetM=%d',
  (endY, offsetM) => {
    test('is not crossed when it is too shallow', async () => {
      const {trueDepthM} = await planAcross(createBar(0.42, endY, offsetM));

      expect(trueDepthM).toBeGreaterThan(0.5);
    });

    test('gives the least depth when it is crossed', async () => {
      const {plan, trueDepthM} = await planAcross(
        createBar(0.8, endY, offsetM),
      );

      expect(trueDepthM).toBe(0.8);
      expect(Math.abs(plan.leastDepth.depthM - 0.8)).toBeLessThan(0.06);
    });
  },
);
