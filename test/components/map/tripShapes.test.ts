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
