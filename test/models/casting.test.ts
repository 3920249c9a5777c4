import {getCastTarget, measureCast} from '../../models/casting';

const ORIGIN = {lat: 60, lon: 10};

test('a thousandth of a degree west at 60° north is 55.6 m on 270°', () => {
  const cast = measureCast(ORIGIN, {lat: 60, lon: 9.999});
  expect(cast.distanceM).toBeCloseTo(55.6, 1);
  expect(cast.bearingDeg).toBeCloseTo(270);
});

test.each([0, 37, 180, 359])(
  'a target placed on %i° measures the same',
  bearingDeg => {
    const cast = measureCast(ORIGIN, getCastTarget(ORIGIN, 120, bearingDeg));
    expect(cast.distanceM).toBeCloseTo(120, 1);
    expect(cast.bearingDeg).toBeCloseTo(bearingDeg);
  },
);

test('a target at the origin has no bearing', () => {
  expect(measureCast(ORIGIN, ORIGIN).bearingDeg).toBeNull();
});

test('a target on another lake has no line length', () => {
  expect(measureCast(ORIGIN, {lat: 61, lon: 10}).lineLengthM).toBeNull();
});
