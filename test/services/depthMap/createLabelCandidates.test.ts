import {createLabelCandidates} from '../../../services/depthMap/contours/createLabelCandidates';

/** Eight vertices along the x axis, which get one label. */
function createLine(y) {
  return Array.from({length: 8}, (_, x) => [x, y]).flat();
}

test.each([
  ['another level', 9, 3],
  ['the edge of the map', 2, 2],
])(
  'clearance is the distance to %s when that is nearer',
  (_, outlineY, expectedM) => {
    const contours = [
      {level: 1, isMajor: true, lines: [createLine(0), createLine(-1)]},
      {level: 2, isMajor: false, lines: [createLine(3)]},
    ];
    const [label] = createLabelCandidates(contours, [createLine(outlineY)]);
    expect(label).toEqual({
      x: 4,
      y: 0,
      level: 1,
      isMajor: true,
      clearanceM: expectedM,
    });
  },
);
