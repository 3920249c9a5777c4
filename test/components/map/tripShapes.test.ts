import {createTripShapes} from '../../../components/map/content/tripShapes';
import {MAP_COLORS} from '../../../stylesheets/mapColors';
import {getPosition} from '../../models/localPositions';

const [HOME, START, END, SPOT] = [0, 40, 48, 100].map(y => getPosition(0, y));

it('starts the dashes of the way out and the way back at the same end', () => {
  const {lines} = createTripShapes(
    {
      mission: {kind: 'sendBoat', waypoints: [HOME, SPOT, HOME], turnIndex: 1},
      stretches: [{positions: [START, END]}, {positions: [END, START]}],
    },
    MAP_COLORS.light,
  );

  const [outDashes, backDashes] = lines.filter(({dashDp}) => dashDp > 0);
  expect(backDashes.points).toEqual(outDashes.points);
});

it.each(['light', 'dark', 'night'])(
  'marks a stretch with a solid band over twice as wide as the path in the %s theme',
  themeName => {
    const colors = MAP_COLORS[themeName];
    const {lines} = createTripShapes(
      {
        mission: {kind: 'sendBoat', waypoints: [HOME, SPOT]},
        stretches: [{positions: [START, END]}],
      },
      colors,
    );

    const path = lines.find(({color}) => color === colors.route);
    const band = lines.find(({color}) => color === colors.caution);
    expect(band).toMatchObject({points: [START, END], dashDp: 0});
    expect(band.widthDp).toBeGreaterThan(2 * path.widthDp);
  },
);

it.each([
  [8, true],
  [90, false],
])(
  'a survey of 100 m with %d m unsurveyed has a band: %s',
  (lengthM, hasBand) => {
    const {lines} = createTripShapes(
      {
        mission: {kind: 'survey', waypoints: [HOME, SPOT]},
        outboundLengthM: 100,
        stretches: [{positions: [HOME, getPosition(0, lengthM)], lengthM}],
      },
      MAP_COLORS.light,
    );

    expect(lines.some(({color}) => color === MAP_COLORS.light.caution)).toBe(
      hasBand,
    );
  },
);
