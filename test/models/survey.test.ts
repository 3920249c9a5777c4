import {getDistanceM} from '../../models/geometry';
import {planSurvey} from '../../models/survey';
import {getDistanceToPathM, getPosition} from './localPositions';

function createArea(...corners) {
  return corners.map(([x, y]) => getPosition(x, y));
}

const RECTANGLE = createArea([0, 0], [100, 0], [100, 40], [0, 40]);

describe('planSurvey', () => {
  it('runs the passes along the long side', () => {
    const {plan} = planSurvey(RECTANGLE, 10, 100);
    expect(plan.passes).toHaveLength(4);
    expect(getDistanceM(plan.waypoints[0], plan.waypoints[1])).toBeCloseTo(
      100,
      1,
    );
  });

  it('alternates the direction, one spacing apart', () => {
    const {waypoints} = planSurvey(RECTANGLE, 10, 100).plan;
    expect(getDistanceM(waypoints[1], waypoints[2])).toBeCloseTo(10, 1);
    expect(getDistanceM(waypoints[3], waypoints[4])).toBeCloseTo(10, 1);
  });

  it('passes within half a spacing of every point of a rotated area', () => {
    const area = createArea([0, 0], [60, 80], [28, 104], [-32, 24]);
    const {waypoints} = planSurvey(area, 5, 100).plan;
    for (const position of [...area, getPosition(14, 52)]) {
      expect(getDistanceToPathM(position, waypoints)).toBeLessThan(2.51);
    }
  });

  it('ends at the start of the first pass in a convex area', () => {
    const {waypoints} = planSurvey(RECTANGLE, 10, 100).plan;
    expect(waypoints.at(-1)).toEqual(waypoints[0]);
  });

  it('ends at the last pass in an L-shaped area', () => {
    const area = createArea(
      [0, 0],
      [60, 0],
      [60, 20],
      [20, 20],
      [20, 60],
      [0, 60],
    );
    const {plan} = planSurvey(area, 10, 100);
    expect(plan.waypoints).toHaveLength(2 * plan.passes.length);
  });

  it('reports the closest spacing that fits the waypoint limit', () => {
    const result = planSurvey(RECTANGLE, 3, 12);
    expect(result).toEqual({
      problem: 'tooManyWaypoints',
      plan: null,
      minSpacingM: 8,
    });
    expect(planSurvey(RECTANGLE, 7, 12).plan).toBeNull();
    expect(planSurvey(RECTANGLE, 8, 12).plan.waypoints).toHaveLength(11);
  });

  it.each([
    ['two corners', createArea([0, 0], [50, 0])],
    ['identical corners', createArea([0, 0], [0, 0], [0, 0])],
    ['a 2 m square', createArea([0, 0], [2, 0], [2, 2], [0, 2])],
  ])('refuses %s as too small', (_, area) => {
    expect(planSurvey(area, 5, 100).problem).toBe('tooSmall');
  });

  it('refuses an area that every pass direction would leave', () => {
    const notchedSquare = createArea(
      [0, 0],
      [100, 0],
      [100, 40],
      [70, 40],
      [70, 60],
      [100, 60],
      [100, 100],
      [50, 100],
      [50, 70],
      [30, 70],
      [30, 100],
      [0, 100],
    );
    expect(planSurvey(notchedSquare, 5, 100).problem).toBe('irregular');
  });
});
