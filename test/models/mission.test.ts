import {computeProgress} from '../../models/mission';
import {getPosition} from './localPositions';

const WAYPOINTS = [getPosition(0, 0), getPosition(60, 0), getPosition(60, 40)];
const MISSION = {waypoints: WAYPOINTS};
const BOAT = {position: getPosition(20, 0), waypointIndex: 1, speedMps: 2};

describe('computeProgress', () => {
  it('measures what is left along the waypoints', () => {
    expect(computeProgress(MISSION, BOAT)).toEqual({
      isComingBack: false,
      waypointIndex: 1,
      remainingM: expect.closeTo(80, 1),
      remainingMs: expect.closeTo(40_000, -2),
      cruiseSpeedMps: 2,
      fraction: expect.closeTo(0.2, 2),
    });
  });

  it.each([
    ['out', 1, getPosition(15, 0), 45, false],
    ['back', 2, getPosition(60, 10), 30, true],
  ])(
    'counts the way %s by itself',
    (_, waypointIndex, position, remainingM, isComingBack) => {
      const boat = {...BOAT, position, waypointIndex};
      expect(computeProgress({...MISSION, turnIndex: 1}, boat)).toMatchObject({
        isComingBack,
        remainingM: expect.closeTo(remainingM, 1),
        fraction: expect.closeTo(0.25, 2),
      });
    },
  );

  it('gives no time for a stationary boat', () => {
    const progress = computeProgress(MISSION, {...BOAT, speedMps: 0});
    expect(progress.remainingMs).toBeNull();
  });

  it('hardly lengthens the time while the boat slows for a turn', () => {
    const cruising = computeProgress(MISSION, BOAT);
    const turning = computeProgress(
      MISSION,
      {...BOAT, speedMps: 0.4},
      cruising,
    );
    expect(turning.remainingMs).toBeLessThan(1.1 * cruising.remainingMs);
  });

  it('follows a speed that stays lower', () => {
    let progress = computeProgress(MISSION, BOAT);
    for (let statusIndex = 0; statusIndex < 120; statusIndex++) {
      progress = computeProgress(MISSION, {...BOAT, speedMps: 1}, progress);
    }
    expect(progress.remainingMs).toBeCloseTo(80_000, -3);
  });

  it.each([
    [0, 1],
    [9, 2],
  ])(
    'maps the reported index %s to waypoint %s',
    (waypointIndex, expectedIndex) => {
      const progress = computeProgress(MISSION, {...BOAT, waypointIndex});
      expect(progress.waypointIndex).toBe(expectedIndex);
    },
  );

  it('returns null when the boat follows no waypoint', () => {
    expect(computeProgress(MISSION, {...BOAT, waypointIndex: null})).toBeNull();
  });

  it('returns null without waypoints', () => {
    expect(computeProgress({waypoints: []}, BOAT)).toBeNull();
  });
});
