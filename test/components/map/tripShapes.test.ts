import {createTripShapes} from '../../../components/map/content/tripShapes';
import {MAP_COLORS} from '../../../stylesheets/mapColors';
import {getPosition} from '../../models/localPositions';

const [HOME, START, END, SPOT] = [0, 40, 48, 100].map(y => getPosition(0, y));

it('covers the dashes of the way out before drawing those of the way back', () => {
  const {lines} = createTripShapes(
    {
      mission: {kind: 'sendBoat', waypoints: [HOME, SPOT, HOME], turnIndex: 1},
      stretches: [{positions: [START, END]}, {positions: [END, START]}],
    },
    MAP_COLORS.light,
  );

  const [outDashes, cover, backDashes] = lines.slice(-3);
  expect(cover).toMatchObject({
    points: backDashes.points,
    widthDp: outDashes.widthDp,
    color: MAP_COLORS.light.route,
    dashDp: 0,
  });
});
