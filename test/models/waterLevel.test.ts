import {findTodayLevelM, groupByLevel} from '../../models/waterLevel';

const HOUR_MS = 3_600_000;

function createScan(startHour, fields = {}) {
  return {
    id: String(startHour),
    deviceId: 'sonar',
    startedAt: new Date(startHour * HOUR_MS).toISOString(),
    endedAt: new Date((startHour + 1) * HOUR_MS).toISOString(),
    frameCount: 500,
    ...fields,
  };
}

describe('groupByLevel', () => {
  const imported = {deviceId: null};
  const untimed = {deviceId: null, frameCount: HOUR_MS / 100 + 1};

  test.each([
    ['recordings a few hours apart', 1, createScan(0), createScan(6)],
    ['recordings a night apart', 2, createScan(0), createScan(12)],
    ['two sonars', 2, createScan(0), createScan(2, {deviceId: 'boat'})],
    [
      'consecutive imports',
      1,
      createScan(0, imported),
      createScan(2, imported),
    ],
    [
      'simultaneous imports',
      2,
      createScan(0, imported),
      createScan(0.5, imported),
    ],
    [
      'imports without times',
      2,
      createScan(0, untimed),
      createScan(2, untimed),
    ],
  ])('counts %s as %d', (_, groupCount, ...scans) => {
    expect(groupByLevel(scans)).toHaveLength(groupCount);
  });
});

describe('findTodayLevelM', () => {
  const scans = [createScan(0), createScan(100), createScan(102)];
  const levels = {
    0: {levelM: 0, source: 'reference'},
    100: {levelM: -0.3, source: 'estimated'},
    102: {levelM: 0, source: 'unknown'},
  };

  test('takes the newest level that is known', () => {
    expect(findTodayLevelM(scans, levels, 104 * HOUR_MS)).toBe(-0.3);
  });

  test('has none a day after the last scan', () => {
    expect(findTodayLevelM(scans, levels, 130 * HOUR_MS)).toBeNull();
  });
});
