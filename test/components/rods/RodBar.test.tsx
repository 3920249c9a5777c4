import {fireEvent, screen} from '@testing-library/react-native';

import {LANDMARKS} from '../../../dev/simulators/lake/lake';
import {createBoatProbe} from '../../services/boat/boatHarness';
import {addRod, getRod, planRodTrip} from '../../services/rods/rodActions';
import {connectDevice} from '../../support/connectDevice';
import {getLakePosition} from '../../support/createRecord';
import {advanceTime, waitUntil} from '../../support/fakeTimers';
import {
  openTab,
  press,
  renderApp,
  runInApp,
  setWindowSize,
  waitForText,
} from '../../support/renderApp';
import {holdButton, touchButton} from '../live/liveHelpers';
import {activateMarker, createSurveyedWater, openMap} from '../map/mapDriver';

const SMALL_PHONE = {width: 360, height: 640};
const SMALL_LANDSCAPE = {width: 640, height: 360};
const DEVICE_NAMES = {leadline: 'fullBoat', mavlink: 'ardupilotBoat'};
const TAP_DURATION_MS = 100;

async function renderWithRod() {
  const app = await renderApp({windowSize: SMALL_PHONE});
  await runInApp(async () => {
    await app.services.currentWater.create('Heron Lake', LANDMARKS.launch);
    await addRod(app.services, 1, getLakePosition(0, 8), [0]);
  });
  return app;
}

/** The map, with a boat at Home; an ArduPilot boat is disarmed. */
async function openWithBoat(protocol, {isPathConfirmed = true} = {}) {
  const app = await renderWithRod();
  const {services} = app;
  const boat = createBoatProbe(protocol, app.simulation);
  boat.device.sonar?.stop();
  await connectDevice(app, DEVICE_NAMES[protocol]);
  await runInApp(async () => {
    await boat.prepare(services);
    if (protocol === 'mavlink') {
      await services.boatControls.setArmed(false);
    }
    if (isPathConfirmed) {
      const {mission} = await planRodTrip(services, 1);
      await services.records.rods.update(getRod(services, 1).id, {
        confirmedPath: mission.waypoints,
      });
    }
  });
  await advanceTime(1500);
  await openMap();
  return {...app, boat};
}

function waitForRelease({boat}, releaseCount = 1) {
  return waitUntil(
    () => boat.getReleaseCounts()[0] >= releaseCount,
    30_000,
    1000,
  );
}

describe.each([
  ['leadline', 'Bait rod 1'],
  ['mavlink', 'Arm the motors and bait rod 1'],
])('a known rod on a %s boat', (protocol, buttonName) => {
  it('is baited by one hold', async () => {
    const app = await openWithBoat(protocol);
    await holdButton(buttonName);
    await waitForRelease(app);
    expect(app.boat.getReleaseCounts()).toEqual([1, 0]);
  });

  it('takes one more touch after a restart', async () => {
    const app = await openWithBoat(protocol);
    await runInApp(() =>
      app.services.rods.markCast(getRod(app.services, 1).id),
    );
    await app.restart();
    await advanceTime(10_000);
    await openMap();
    await holdButton(buttonName);
    await waitForRelease(app);
    expect(app.boat.getReleaseCounts()).toEqual([1, 0]);
  });
});

it('says on the button that a hold arms the boat', async () => {
  await openWithBoat('mavlink');
  expect(screen.getByText('Arm +')).toBeOnTheScreen();
});

it('asks before arming a boat that was disarmed during the hold', async () => {
  const {boat, services} = await openWithBoat('mavlink');
  await runInApp(() => services.boatControls.arm());
  await touchButton('Bait rod 1');
  await runInApp(() => services.boatControls.setArmed(false));
  await advanceTime(3000);
  expect(screen.getByText('Arm the motors?')).toBeOnTheScreen();
  expect(boat.device.rover.isArmed).toBe(false);
});

it('offers arming in the preview of a new path', async () => {
  const app = await openWithBoat('mavlink', {isPathConfirmed: false});
  // The preview replaces the button before the finger lifts.
  await touchButton('Arm the motors and bait rod 1');
  await waitForText(/^Next time/);
  await press('Send');
  expect(app.boat.device.rover.isArmed).toBe(false);
  await press('Arm and go');
  await waitForRelease(app);
  expect(app.boat.getReleaseCounts()).toEqual([1, 0]);
});

it('disarms again when the trip of a preview does not start', async () => {
  const {boat} = await openWithBoat('mavlink', {isPathConfirmed: false});
  boat.device.shouldDropMessage = ({name}) =>
    name.startsWith('MISSION_REQUEST');
  await touchButton('Arm the motors and bait rod 1');
  await waitForText(/^Next time/);
  await press('Send');
  await press('Arm and go');
  await waitUntil(() => boat.device.rover.isArmed);
  await advanceTime(15_000);
  expect(boat.device.rover.isArmed).toBe(false);
});

it('opens the rod on a tap instead of sending the boat', async () => {
  const {boat} = await openWithBoat('leadline');
  await holdButton('Bait rod 1', TAP_DURATION_MS);
  await advanceTime(2000);
  expect(screen.getByRole('header', {name: 'Rod 1'})).toBeOnTheScreen();
  expect(boat.getCommandTypes()).not.toContain('uploadRoute');
});

it("sends the boat on a screen reader's long press", async () => {
  const {boat} = await openWithBoat('leadline');
  await runInApp(() =>
    fireEvent(
      screen.getByRole('button', {name: 'Bait rod 1'}),
      'accessibilityAction',
      {
        nativeEvent: {actionName: 'longpress'},
      },
    ),
  );
  await advanceTime(2000);
  expect(boat.isOnAutopilot()).toBe(true);
});

describe('without a boat', () => {
  let services;

  beforeEach(async () => {
    ({services} = await renderWithRod());
    await openMap();
  });

  it('marks a rod as cast only when the angler says so', async () => {
    await holdButton('Rod 1');
    expect(getRod(services, 1).baitedAt).toBeNull();
    await press('Cast by hand');
    await advanceTime(140_000);
    expect(screen.getByText('0h02')).toBeOnTheScreen();
  });

  it('logs a fish in two touches', async () => {
    await holdButton('Fish on rod 1', TAP_DURATION_MS);
    await press(/^Save/);
    expect(await runInApp(() => services.records.catches.list())).toMatchObject(
      [{rodNumber: 1, spotId: getRod(services, 1).spotId}],
    );
  });

  it('logs a fish on one of four rods in two touches', async () => {
    await runInApp(async () => {
      for (const number of [2, 3, 4]) {
        await addRod(services, number, getLakePosition(10 * number, 8));
      }
    });
    await holdButton('Fish', TAP_DURATION_MS);
    await press('Fish on rod 3');
    await waitForText('Add details');
    expect(await runInApp(() => services.records.catches.list())).toMatchObject(
      [{rodNumber: 3, spotId: getRod(services, 3).spotId}],
    );
  });

  it("gives a spot to a rod from the spot's card", async () => {
    await activateMarker('Spot 1, Rod 1');
    await press('Use this spot for rod 3');
    expect(
      await screen.findByRole('button', {name: 'Spot 1, Rod 1, Rod 3'}),
    ).toBeOnTheScreen();
  });

  it("keeps a rod's spot out of the cluster around it", async () => {
    const {spot} = getRod(services, 1);
    await runInApp(async () => {
      await services.records.spots.save({...spot, id: 'a', name: 'A'});
      await services.records.spots.save({...spot, id: 'b', name: 'B'});
    });
    expect(
      await screen.findByRole('button', {name: /^2 spots/}),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Spot 1, Rod 1'}),
    ).toBeOnTheScreen();
  });
});

it('leaves Add spot as the only tool of the map during a trip', async () => {
  await openWithBoat('leadline');
  await holdButton('Bait rod 1');
  await advanceTime(1000);
  expect(screen.getByRole('button', {name: 'Add spot'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Route'})).toBeNull();
});

it('logs a fish on Live during a trip, when a tile replaces the rods', async () => {
  const {services} = await openWithBoat('leadline');
  await holdButton('Bait rod 1');
  await advanceTime(1000);
  await openTab('Live');
  expect(screen.queryByRole('button', {name: 'Fish on rod 1'})).toBeNull();

  await holdButton('Fish', TAP_DURATION_MS);
  await press('Stop');
  await advanceTime(1000);
  await press('Fish on rod 1');
  await waitForText('Add details');
  expect(await runInApp(() => services.records.catches.list())).toMatchObject([
    {rodNumber: 1},
  ]);
});

function reportLayout(testId, layout) {
  return runInApp(() =>
    fireEvent(screen.getByTestId(testId), 'layout', {nativeEvent: {layout}}),
  );
}

it("keeps a rod's sheet open on Live when the phone turns upright", async () => {
  await connectDevice(await renderWithRod(), 'wifiSonar');
  await setWindowSize(SMALL_LANDSCAPE);
  await openTab('Live');
  await reportLayout('liveArea', {width: 640, height: 216});
  await holdButton('Rod 1', TAP_DURATION_MS);

  await setWindowSize(SMALL_PHONE);

  expect(screen.getByText('Remove rod')).toBeOnTheScreen();
});

it('gives the height of the rods to the tiles under a notice', async () => {
  await connectDevice(await renderWithRod(), 'lockedBoat');
  await setWindowSize(SMALL_LANDSCAPE);
  await openTab('Live');
  await reportLayout('liveArea', {width: 640, height: 216});
  expect(screen.getByRole('button', {name: 'Fish on rod 1'})).toBeOnTheScreen();

  await reportLayout('dashboardArea', {width: 452, height: 168});

  expect(screen.queryByRole('button', {name: 'Fish on rod 1'})).toBeNull();
});

it('leaves the legend and the scale bar on a small map with four rods', async () => {
  const app = await renderApp({windowSize: SMALL_LANDSCAPE});
  await createSurveyedWater(app, 30);
  await runInApp(async () => {
    for (const number of [1, 2, 3, 4]) {
      await addRod(app.services, number, getLakePosition(10 * number, 8));
    }
  });
  await openMap();

  await reportLayout('map', {width: 640, height: 264});
  await reportLayout('mapDock', {height: 220});

  expect(screen.getByRole('image', {name: /^Depth/})).toBeOnTheScreen();
  expect(screen.getByRole('image', {name: /cale/})).toBeOnTheScreen();
});
