import {getDistanceM} from '../../models/geometry';
import {findHazardAhead} from '../../models/hazard';
import {getLakePosition} from '../support/createRecord';

/** The boat travels north at 1.5 m/s from the launch; `edges` holds each obstacle's kind and distance to the north. */
function findHazard(edges, {currentKind = null, homePosition = null} = {}) {
  const chart = {
    isSuspectAt: () => false,
    findObstacleAt: () => currentKind && {kind: currentKind},
    findObstacleAhead: (from, to) =>
      edges
        .map(([kind, northM]) => ({kind, position: getLakePosition(0, northM)}))
        .filter(
          ({position}) => position.lat > from.lat && position.lat <= to.lat,
        )
        .map(hit => ({
          ...hit,
          distanceM: getDistanceM(from, hit.position),
        }))[0] ?? null,
  };
  return findHazardAhead(chart, {
    position: getLakePosition(0, 0),
    previousPositions: [getLakePosition(0, -1.5)],
    speedMps: 1.5,
    homePosition,
  });
}

const NEAR_HOME = {homePosition: getLakePosition(0, 8)};

test('a shallow ahead is a hazard', () => {
  expect(findHazard([['shallow', 12]])).toBe('shallow');
});

test('the shallow margin is none for a boat that leaves the bank', () => {
  expect(findHazard([['shallow', 3]], {currentKind: 'shoreline'})).toBeNull();
});

test('the bank is one for a boat in a shallow', () => {
  expect(findHazard([['shoreline', 3]], {currentKind: 'shallow'})).toBe('land');
});

test('a shallow at Home is none', () => {
  expect(findHazard([['shallow', 5]], NEAR_HOME)).toBeNull();
});

test('a shallow at Home does not hide a line behind it', () => {
  const edges = [
    ['shallow', 5],
    ['exclusionLine', 9],
  ];
  expect(findHazard(edges, NEAR_HOME)).toBe('exclusionLine');
});
