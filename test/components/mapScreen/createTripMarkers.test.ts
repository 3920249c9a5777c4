import {createTripMarkers} from '../../../components/mapScreen/overview/createTripMarkers';
import {getDistanceM} from '../../../models/geometry';
import {getPosition} from '../../models/localPositions';

const [HOME, SPOT] = [0, 100].map(y => getPosition(0, y));

function getHandleDistanceM(stretches) {
  const [handle] = createTripMarkers(String, {
    request: {kind: 'sendBoat', spotId: 'spot', target: SPOT},
    plan: {
      status: 'ok',
      mission: {waypoints: [HOME, SPOT]},
      outboundLengthM: 100,
      stretches,
    },
  });
  return getDistanceM(HOME, handle.position);
}

test.each([
  ['a surveyed leg', [], 60],
  ['a leg with a short stretch there', [[58, 62]], 30],
  ['a leg that is all unsurveyed', [[0, 100]], 60],
])('positions the approach handle on %s', (_, ranges, expectedM) => {
  const stretches = ranges.map(range => ({
    positions: range.map(y => getPosition(0, y)),
  }));

  expect(getHandleDistanceM(stretches)).toBeCloseTo(expectedM, 0);
});
