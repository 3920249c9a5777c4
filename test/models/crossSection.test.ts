import {
  findSegmentFraction,
  listSectionGaps,
  sampleCrossSection,
} from '../../models/crossSection';
import {createProjection} from '../../models/geometry';

const {project, unproject} = createProjection({lat: 52, lon: 13});

function createSegment(lengthM) {
  return {start: unproject({x: 0, y: 0}), end: unproject({x: 0, y: lengthM})};
}

/** Northwards, 20 m each: unsurveyed, clean ground, no echoes, estimated. */
const READER = {
  getDepth: position => {
    const {y} = project(position);
    return y < 20 ? null : {depthM: y / 10, isMeasured: y < 60};
  },
  getHardness: () => 0.7,
  getWeedHeightM: position => (project(position).y < 40 ? 0 : null),
};

test('a cross-section ends on the end of its segment', () => {
  expect(sampleCrossSection(READER, createSegment(33)).at(-1)).toEqual({
    x: expect.closeTo(33),
    depthM: expect.closeTo(3.3),
    isEstimated: false,
    hardness: 0.7,
    weedHeightM: 0,
  });
});

test('unsurveyed water has no bottom values', () => {
  expect(sampleCrossSection(READER, createSegment(80))[0]).toMatchObject({
    depthM: null,
    hardness: null,
    weedHeightM: null,
  });
});

test('the sample count of a long segment is bounded', () => {
  expect(
    sampleCrossSection(READER, createSegment(500_000)).length,
  ).toBeLessThan(200);
});

test('each stretch that is not fully known is a gap', () => {
  const gaps = listSectionGaps(
    sampleCrossSection(READER, createSegment(80)),
    true,
  );

  expect(
    gaps.map(({kind, fromM, toM}) => [
      kind,
      Math.round(fromM / 2) * 2,
      Math.round(toM / 2) * 2,
    ]),
  ).toEqual([
    ['unsurveyed', 0, 20],
    ['noEchoes', 40, 60],
    ['estimated', 60, 80],
  ]);
});

test('echoes that are still being read are not missing', () => {
  const gaps = listSectionGaps(
    sampleCrossSection(READER, createSegment(80)),
    false,
  );

  expect(gaps.map(({kind}) => kind)).toEqual(['unsurveyed', 'estimated']);
});

test.each([
  [80, 20, 0.25],
  [80, -20, 0],
  [80, 100, 1],
  [0, 20, 0],
])(
  'on a segment of %d m, a point %d m along it is at fraction %d',
  (lengthM, y, expectedFraction) => {
    expect(
      findSegmentFraction(createSegment(lengthM), unproject({x: 9, y})),
    ).toBeCloseTo(expectedFraction);
  },
);
