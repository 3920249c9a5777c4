import {screen} from '@testing-library/react-native';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {LANDMARKS} from '../../../dev/simulators/lake/lake';
import {createProjection, getDistanceM} from '../../../models/geometry';
import {advanceTime} from '../../support/fakeTimers';
import {
  fillField,
  LANDSCAPE,
  press,
  renderApp,
  runInApp,
  setWindowSize,
  waitForText,
} from '../../support/renderApp';
import {activateMarker, dragMarker, openMap} from '../map/mapDriver';

const {unproject} = createProjection(LANDMARKS.launch);
/** 20 wraps east of the phone. */
const SPOT_POSITION = unproject({x: 73.152, y: 0});
const FIRST_FIX_MS = 7000;

let app, spot;

async function openSpotCard({isDenied = false} = {}) {
  app = await renderApp();
  app.simulation.setFailure('permissionDenied', isDenied);
  spot = await runInApp(() =>
    app.services.records.spots.create({
      ...SPOT_POSITION,
      name: 'Bar',
      depthM: 2,
      bottomType: null,
      notes: '',
      waterId: null,
    }),
  );
  await openMap();
  await advanceTime(FIRST_FIX_MS);
  await activateMarker(/^Bar/);
}

async function setCompass(state) {
  await runInApp(() => app.compass.store.setState(state));
  await advanceTime(2000);
}

test("a spot's card measures from the phone without a boat", async () => {
  await openSpotCard();
  for (const label of ['From here: 73 m', 'Wraps: 20.0', 'Bearing: 90°']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test("a spot's card measures from the chosen swim", async () => {
  await openSpotCard();
  await runInApp(async () => {
    await app.services.currentWater.create('Mill Pond', LANDMARKS.launch);
    const {launchSites} = app.services;
    await launchSites.select(
      await launchSites.create('Peg 3', unproject({x: 73.152, y: 40})),
    );
  });
  expect(await screen.findByLabelText('From swim: 40 m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bearing: 180°')).toBeOnTheScreen();
});

test.each([
  ['at this water', 40, 'From Home: 40 m'],
  ['at another water', 20_000, 'From here: 73 m'],
])("a spot's card with a Home %s", async (_, northM, expectedLabel) => {
  await openSpotCard();
  await runInApp(async () => {
    const position = unproject({x: 73.152, y: northM});
    await app.services.currentWater.create('Mill Pond', LANDMARKS.launch);
    await app.services.home.mergeHomes([
      {deviceId: 'boat', position, setAtMs: Date.now(), trail: []},
    ]);
  });
  await advanceTime(FIRST_FIX_MS);
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

describe('Aim', () => {
  it('leads the angler onto the bearing', async () => {
    await openSpotCard();
    await press('Aim');
    expect(await screen.findByText('Turn right 90°')).toBeOnTheScreen();
    await setCompass({headingDeg: 110});
    expect(screen.getByText('Turn left 20°')).toBeOnTheScreen();
    await setCompass({headingDeg: 1, screenRotationDeg: 90});
    expect(screen.getByText('On target')).toBeOnTheScreen();
  });

  it.each([
    ['missing', /no compass reading/],
    ['uncalibrated', /figure of eight/],
  ])('is north up with a %s compass', async (mode, notice) => {
    await openSpotCard();
    await setCompass({mode, headingDeg: 90});
    await press('Aim');
    await waitForText(notice);
    expect(screen.getByText('North is up')).toBeOnTheScreen();
  });

  it('leads to the system settings when location is denied', async () => {
    await openSpotCard({isDenied: true});
    await press('Aim');
    await press('Allow location');
    expect(app.phone.openedSettings).toEqual(['app']);

    app.simulation.setFailure('permissionDenied', false);
    await waitForText('Turn right 90°');
  });
});

describe('a spot by wraps', () => {
  async function submitCast(wraps, bearing) {
    await openSpotCard();
    await press('Close');
    await press('By wraps');
    await fillField('Wraps', wraps);
    await fillField('Bearing', bearing);
    await fillField('Depth (m), if you know it', '2,4');
    await setWindowSize(LANDSCAPE);
    await press('Next');
  }

  it('is saved at the end of the cast, with its bottom type', async () => {
    await submitCast('12,5', '270');
    await press('Gravel', 'radio');
    await press('Save');
    const [saved] = await runInApp(() => app.services.records.spots.list());
    expect(saved).toMatchObject({depthM: 2.4, bottomType: 'gravel'});
    expect(getDistanceM(saved, unproject({x: -45.72, y: 0}))).toBeLessThan(
      0.01,
    );
  });

  it('refuses values out of range', async () => {
    await submitCast('0', '361');
    expect(screen.getByText('Enter more than 0, up to 273.')).toBeOnTheScreen();
    expect(
      screen.getByText('Enter a value from 0° to 360°.'),
    ).toBeOnTheScreen();
  });
});

describe('a spot', () => {
  const destination = unproject({x: 73, y: 15});
  const readSpot = () =>
    runInApp(() => app.services.records.spots.get(spot.id));

  beforeEach(() => openSpotCard());

  it('cannot be dragged before Move spot', () => {
    expect(() => getByGestureTestId('map-drag/movedSpot')).toThrow();
  });

  it.each([
    ['Save', destination],
    ['Cancel', SPOT_POSITION],
  ])(
    'that was dragged has its position decided by %s',
    async (action, expected) => {
      await press('Move spot');
      await dragMarker('movedSpot', SPOT_POSITION, destination);
      await press(action);
      expect(getDistanceM(await readSpot(), expected)).toBeLessThan(0.01);
    },
  );
});
