import {createProjection} from '../../models/geometry';
import {
  LivePositionFilter,
  MAX_BOAT_SPEED_MPS,
  MAX_CARRIED_SPEED_MPS,
} from '../../models/positionFilter';

const {unproject} = createProjection({lat: 52.4, lon: 13.6});

/** One fix a second from `startS` to before `endS`; `getEastM` receives the time. */
function createFixes(startS, endS, getEastM = () => 0) {
  return Array.from({length: endS - startS}, (_, index) => ({
    timeS: startS + index,
    x: getEastM(startS + index),
    y: 0,
  }));
}

function getRejectedFixes(fixes, maxSpeedMps = MAX_BOAT_SPEED_MPS) {
  const filter = new LivePositionFilter(maxSpeedMps);
  return fixes.filter(
    fix => filter.filterFix(unproject(fix), fix.timeS * 1000) === null,
  );
}

test('a track is accepted after 5 s', () => {
  const fixes = createFixes(0, 20);
  expect(getRejectedFixes(fixes)).toEqual(fixes.slice(0, 5));
});

describe.each([5000, 60, -60, 25])('a jump of %d m', jumpM => {
  test.each([1, 4, 6])('for %d s on a moving boat is rejected', durationS => {
    const isJump = timeS => timeS >= 10 && timeS < 10 + durationS;
    const fixes = createFixes(0, 30, s => 3 * s + (isJump(s) ? jumpM : 0));
    const rejectedFixes = getRejectedFixes(fixes);
    expect(rejectedFixes).toEqual(
      expect.arrayContaining(fixes.slice(10, 10 + durationS)),
    );
    expect(rejectedFixes).not.toContain(fixes.at(-1));
  });

  test.each([1, 5])('in the first %d fixes is rejected', count => {
    const fixes = createFixes(0, 20, timeS => (timeS < count ? jumpM : 0));
    expect(getRejectedFixes(fixes)).toEqual(fixes.slice(0, count + 5));
  });
});

test.each([5000, 60, -60])(
  'the track continues at once after a jump of %d m',
  jumpM => {
    const fixes = createFixes(
      0,
      30,
      s => 3 * s + (s >= 10 && s < 14 ? jumpM : 0),
    );
    expect(getRejectedFixes(fixes).slice(5)).toEqual(fixes.slice(10, 14));
  },
);

test('a jump that recurs between true fixes is never confirmed', () => {
  const fixes = createFixes(0, 90, timeS => (timeS > 9 && timeS % 4 ? 60 : 0));
  expect(getRejectedFixes(fixes).slice(5)).toEqual(fixes.filter(({x}) => x));
});

test('a jump after a gap is rejected although its speed is plausible', () => {
  const jump = createFixes(30, 34, () => 60);
  const fixes = [...createFixes(0, 10), ...jump, ...createFixes(34, 40)];
  expect(getRejectedFixes(fixes).slice(5)).toEqual(jump);
});

test('two wrong fixes with silence between them are rejected', () => {
  const fixes = [...createFixes(0, 1), ...createFixes(20, 21)];
  expect(getRejectedFixes(fixes)).toEqual(fixes);
});

test('a receiver that restarts with its last known position is rejected', () => {
  const fixes = [...createFixes(0, 10), ...createFixes(600, 603)];
  expect(getRejectedFixes(fixes).slice(5)).toEqual(fixes.slice(10));
});

test('a short gap loses no fix', () => {
  const fixes = createFixes(0, 30, timeS => 3 * timeS).toSpliced(10, 8);
  expect(getRejectedFixes(fixes)).toHaveLength(5);
});

test('a boat that moved on during a long gap is accepted after 5 s', () => {
  const fixes = createFixes(0, 90, timeS => 3 * timeS).toSpliced(10, 60);
  expect(getRejectedFixes(fixes).slice(5)).toEqual(fixes.slice(10, 15));
});

test('a wrong start that persisted is replaced after 15 s', () => {
  const fixes = createFixes(0, 40, timeS => (timeS < 10 ? 5000 : 0));
  expect(getRejectedFixes(fixes).slice(5)).toEqual(fixes.slice(10, 25));
});

test('a link that delivers 3 s in every 10 s acquires a track', () => {
  const fixes = createFixes(0, 30).filter(({timeS}) => timeS % 10 < 3);
  expect(getRejectedFixes(fixes)).not.toContain(fixes.at(-1));
});

test('a clock that restarts needs a new acquisition', () => {
  const fixes = [...createFixes(100, 110), ...createFixes(0, 10)];
  expect(getRejectedFixes(fixes).slice(5)).toEqual(fixes.slice(10, 15));
});

test('a boat at 3 m/s with noise loses no fix of a burst', () => {
  const fixes = createFixes(0, 600).map(({timeS}) => ({
    timeS: timeS < 6 ? timeS : 3 * Math.ceil(timeS / 3),
    x: 3 * timeS + 4 * Math.sin(timeS * 2.3),
    y: 4 * Math.sin(timeS * 1.7),
  }));
  expect(getRejectedFixes(fixes)).toEqual(fixes.slice(0, 5));
});

test('a sonar on a motorboat at 15 m/s loses no fix', () => {
  const fixes = createFixes(0, 60, timeS => 15 * timeS);
  expect(getRejectedFixes(fixes, MAX_CARRIED_SPEED_MPS)).toHaveLength(5);
});
