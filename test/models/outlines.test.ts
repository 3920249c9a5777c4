import {range} from 'd3-array';

import {findInsertionIndex, reduceOutline} from '../../models/editOutline';
import {getDistanceM} from '../../models/geometry';
import {getEnclosedAreaM2} from '../../models/mapArea';
import {findOutlineProblem} from '../../models/outlineProblem';
import {createRandom} from '../../dev/depthMap/simulateSurvey';
import {getLakePosition, getLakeRectangle} from '../support/createRecord';

function createOutline(points, kind = 'shoreline') {
  return {kind, corners: points.map(([x, y]) => getLakePosition(x, y))};
}

function completeReduction(outline) {
  const steps = reduceOutline(outline, 1);
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return {...outline, corners: step.value};
}

const BOW_TIE = [
  [0, 0],
  [100, 100],
  [100, 0],
  [0, 100],
];

test('a self-crossing outline is refused with the position of the crossing', () => {
  const {reason, position} = findOutlineProblem(createOutline(BOW_TIE));
  expect(reason).toBe('selfCrossing');
  expect(getDistanceM(position, getLakePosition(50, 50))).toBeLessThan(0.01);
});

test.each([
  [
    'two corners',
    'tooFewCorners',
    [
      [0, 0],
      [9, 0],
    ],
  ],
  [
    'a repeated corner',
    'tooFewCorners',
    [
      [0, 0],
      [9, 0],
      [9, 0],
    ],
  ],
  [
    'corners in a row',
    'tooSmall',
    [
      [0, 0],
      [9, 0],
      [20, 0],
    ],
  ],
])('an outline of %s is refused as %s', (_, reason, points) => {
  expect(findOutlineProblem(createOutline(points))).toEqual({reason});
});

test('a concave outline is accepted', () => {
  const points = [
    [0, 0],
    [90, 0],
    [90, 90],
    [45, 10],
    [0, 90],
  ];
  expect(findOutlineProblem(createOutline(points))).toBeNull();
});

test('a line may cross itself', () => {
  expect(
    findOutlineProblem(createOutline(BOW_TIE, 'exclusionLine')),
  ).toBeNull();
});

test.each([
  ['island', [50, -5], 1],
  ['island', [-5, 50], 4],
  ['exclusionLine', [-20, -5], 0],
  ['exclusionLine', [-20, 105], 4],
])('in an %s, a corner at %j gets index %d', (kind, [x, y], index) => {
  const corners = getLakeRectangle(0, 0, 100, 100);
  expect(findInsertionIndex({kind, corners}, getLakePosition(x, y))).toBe(
    index,
  );
});

test.each(range(20))(
  'a noisy walk past its own start gives a valid outline (seed %d)',
  seed => {
    const random = createRandom(seed + 1);
    const points = range(0, 2 * Math.PI + 0.15, 0.03).map(angle => [
      100 * Math.cos(angle) + 5 * (random() - 0.5),
      100 * Math.sin(angle) + 5 * (random() - 0.5),
    ]);
    const outline = completeReduction(createOutline(points));
    expect(findOutlineProblem(outline)).toBeNull();
    expect(
      getEnclosedAreaM2(outline.corners) / (Math.PI * 100 ** 2),
    ).toBeCloseTo(1, 1);
  },
);

test('a large loop is left for the user to correct', () => {
  expect(
    findOutlineProblem(completeReduction(createOutline(BOW_TIE))).reason,
  ).toBe('selfCrossing');
});
