import {advanceTime} from '../../support/fakeTimers';
import {connectBoat} from './boatHarness';

test.each([
  [0.25, [{limitM: 0.25, severity: 'warning'}]],
  [7, []],
])(
  'a depth limit of %d m at the launch raises %j',
  async (limitM, expected) => {
    const harness = await connectBoat('mavlink');
    harness.boat.device.rover.parameters.setAll({RNGFND1_MAX: limitM});
    await advanceTime(2000);

    expect(
      harness.getAlerts().filter(({kind}) => kind === 'depthLimit'),
    ).toMatchObject(expected);
  },
);
