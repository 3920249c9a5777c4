import {fireEvent, screen} from '@testing-library/react-native';
import {getAnimatedStyle} from 'react-native-reanimated';

import {advanceTime} from '../../support/fakeTimers';
import {
  LANDSCAPE,
  openTab,
  press,
  runInApp,
  setWindowSize,
} from '../../support/renderApp';
import {openLive, pushJoystick} from './liveHelpers';

let app;
let physics;

beforeEach(async () => {
  app = await openLive();
  ({physics} = app.device.boat);
});

function getKnobTransform() {
  return getAnimatedStyle(screen.getByTestId('joystickKnob')).transform;
}

describe.each(['sonarAndBoat', 'mapAndBoat'])(
  'while driving in the view %s',
  liveLayout => {
    let finger;

    beforeEach(async () => {
      await runInApp(() => app.services.settings.update({liveLayout}));
      finger = await pushJoystick();
      expect(physics.throttle).toBe(1);
    });

    it('sends zero when the gesture is cancelled', async () => {
      await finger.cancel();
      expect(physics.throttle).toBe(0);
    });

    it('sends zero on leaving Live', async () => {
      await openTab('Records');
      expect(physics.throttle).toBe(0);
    });

    it('ignores the held touch after rotation', async () => {
      await setWindowSize(LANDSCAPE);
      await finger.moveAgain();
      await advanceTime(300);
      expect(physics.throttle).toBe(0);
    });

    it('is centred after rotation', async () => {
      expect(getKnobTransform()[1].translateY).toBeLessThan(0);
      await setWindowSize(LANDSCAPE);
      await advanceTime(300);
      expect(getKnobTransform()).toEqual([{translateX: 0}, {translateY: 0}]);
    });

    it('sends zero when Sonar Mode replaces the panel', async () => {
      await press('Sonar Mode', 'switch');
      expect(physics.throttle).toBe(0);
    });

    it('keeps driving while the lights are switched on', async () => {
      await press('Lights', 'switch');
      await advanceTime(1000);
      expect(app.device.boat.lightsOn).toBe(true);
      expect(physics.throttle).toBe(1);
    });
  },
);

describe('an accessibility action', () => {
  async function runAction(actionName) {
    await runInApp(() =>
      fireEvent(screen.getByLabelText('Joystick'), 'accessibilityAction', {
        nativeEvent: {actionName},
      }),
    );
    await advanceTime(200);
  }

  it('steers', async () => {
    await runAction('left');
    expect(physics.steering).toBeLessThan(0);
  });

  it.each([
    ['increment', 1],
    ['decrement', -1],
  ])('sets the throttle on %s', async (actionName, sign) => {
    await runAction(actionName);
    expect(Math.sign(physics.throttle)).toBe(sign);
  });
});
