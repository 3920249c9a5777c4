import {buildDepthMap} from '../../../dev/depthMap/buildDepthMap';
import {toSoundings} from '../../../dev/depthMap/soundingRows';
import {createSurvey, createTrack, getSlopeDepthM} from './surveys';

/** Three passes 20 m apart from `x` eastwards, at a water level of `levelM`. */
function createScan(x, levelM, fields = {}) {
  const corners = [
    [x, 0],
    [x, 100],
    [x + 20, 100],
    [x + 20, 0],
    [x + 40, 0],
    [x + 40, 100],
  ];
  const rows = createTrack(corners, point => getSlopeDepthM(point) + levelM);
  return {soundings: toSoundings(rows), deviceId: 'sonar', ...fields};
}

function listLevels(scans) {
  return Object.values(buildDepthMap(scans).levels).map(({levelM, source}) => [
    levelM,
    source,
  ]);
}

const REFERENCE = [0, 'reference'];

test('applies nothing to a visit without overlap', () => {
  expect(listLevels([createScan(0, 0), createScan(55, 0.4)])).toEqual([
    REFERENCE,
    [0, 'unknown'],
  ]);
});

test('applies nothing to a visit whose overlap disagrees with itself', () => {
  const noisy = createScan(10, 0.4);
  noisy.soundings.depthM = noisy.soundings.depthM.map(
    (depthM, index) => depthM + Math.sin(index / 9),
  );
  expect(listLevels([createScan(0, 0), noisy])[1]).toEqual([0, 'unknown']);
});

test('levels a visit through a later one that overlaps both', () => {
  expect(
    listLevels([createScan(0, 0), createScan(60, 0.4), createScan(30, -0.3)]),
  ).toEqual([REFERENCE, [0.4, 'estimated'], [-0.3, 'estimated']]);
});

test('applies nothing to a visit that only runs along a steep bank', () => {
  const getBankDepthM = ({y}) => 5 - 4.5 * Math.exp(-y / 12);
  const lap = createTrack(
    [
      [0, 0.5],
      [300, 0.5],
    ],
    point => getBankDepthM(point) + 0.4,
  );
  const {levels} = buildDepthMap(
    [createSurvey(300, 20, getBankDepthM), lap].map(rows => ({
      soundings: toSoundings(rows),
    })),
  );
  expect(levels[1].source).toBe('unknown');
});

test('gives all scans of a visit the level of their overlap', () => {
  expect(
    listLevels([
      createScan(0, 0),
      createScan(300, 0.4, {startedAt: '2025-05-01T06:00:00.000Z'}),
      createScan(10, 0.4, {startedAt: '2025-05-01T09:00:00.000Z'}),
    ]),
  ).toEqual([REFERENCE, [0.4, 'estimated'], [0.4, 'estimated']]);
});

test('keeps a typed level that the overlap contradicts', () => {
  expect(
    listLevels([createScan(0, 0), createScan(10, 0.4, {levelOffsetM: 0.1})]),
  ).toEqual([REFERENCE, [0.1, 'typed']]);
});

test('keeps a typed level of 0', () => {
  expect(
    listLevels([
      createScan(0, 0),
      createScan(10, 0.4, {isLevelTyped: true}),
    ])[1],
  ).toEqual([0, 'typed']);
});

test('levels a visit against a typed one', () => {
  expect(
    listLevels([
      createScan(0, 0.5, {levelOffsetM: 0.5}),
      createScan(10, 0.2),
    ])[1],
  ).toEqual([0.2, 'estimated']);
});

test('does not mistake a transducer offset for a level', () => {
  expect(
    listLevels([
      createScan(0, 0),
      createScan(10, -0.3, {transducerOffsetM: 0.3}),
    ])[1],
  ).toEqual([0, 'estimated']);
});
