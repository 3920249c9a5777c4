import {screen, within} from '@testing-library/react-native';

import {getDistanceM} from '../../../models/geometry';
import {connectDevice} from '../../support/connectDevice';
import {createSpot, getLakePosition} from '../../support/createRecord';
import {advanceTime} from '../../support/fakeTimers';
import {press, renderApp, runInApp} from '../../support/renderApp';
import {seedConsumption} from '../../support/seedConsumption';
import {runSurvey} from '../../support/startMission';
import {activateMarker, openMap, tapMap} from '../map/mapDriver';

let app;
let boat;
let spot;

beforeEach(async () => {
  app = await renderApp();
  ({boat} = app.simulation.devices.fullBoat);
  spot = await runInApp(async () => {
    const {currentWater, records} = app.services;
    const water = await currentWater.create('Pond', getLakePosition(0, 0));
    return createSpot(records, {...getLakePosition(0, 40), waterId: water.id});
  });
  await connectDevice(app, 'fullBoat');
  app.simulation.devices.fullBoat.sonar.stop();
  await openMap();
});

async function openPreview() {
  await activateMarker(/^Reed bed/);
  await press('Send boat');
  await screen.findByLabelText(/^Time/);
}

function drawArea(kind, northM) {
  const corners = [
    [-8, -6],
    [8, -6],
    [8, 6],
    [-8, 6],
  ].map(([x, y]) => getLakePosition(x, northM + y));
  const {waterId} = spot;
  return runInApp(() =>
    app.services.records.mapAreas.create({
      waterId,
      kind,
      name: '',
      corners,
      expiresAt: null,
    }),
  );
}

const getSendButton = () => screen.getByRole('button', {name: 'Send'});

it('says how much of the way is not surveyed', async () => {
  await openPreview();
  expect(screen.getByText(/^\d+ m not surveyed/)).toBeOnTheScreen();
});

it('says before the trip that a lock would cut the link', async () => {
  await runInApp(() => app.services.connections.disconnect('boat'));
  app.adapters.foregroundService.run = () =>
    Promise.reject(new Error('ForegroundServiceStartNotAllowedException'));
  await connectDevice(app, 'fullBoat');
  await openPreview();
  expect(
    screen.getByText('Keep Leadline on screen during the trip.'),
  ).toBeOnTheScreen();
});

it('refuses a spot on an island, with the reason and the position', async () => {
  await openPreview();
  await drawArea('island', 40);
  expect(await screen.findByText('The marked point is on land.')).toBeTruthy();
  expect(screen.getByLabelText('Where the trip is blocked')).toBeTruthy();
  expect(getSendButton()).toBeDisabled();
});

it('plans again when an area is added', async () => {
  await openPreview();
  await drawArea('exclusionZone', 20);
  await advanceTime(500);
  await press('Send');
  await advanceTime(1000);
  expect(boat.autopilot.waypoints.length).toBeGreaterThan(2);
});

it('withdraws Send while the boat has no fix', async () => {
  await openPreview();
  app.simulation.setFailure('gpsLoss', true);
  await advanceTime(2000);
  expect(getSendButton()).toBeDisabled();
  expect(screen.getByText('The boat has no GPS fix yet.')).toBeOnTheScreen();
});

async function setConsumption(pctPerKm) {
  const {device} = app.services.connections.store.getState().boat;
  await runInApp(() => seedConsumption(app.services, device, pctPerKm));
  await advanceTime(1500);
}

it('shows the battery for the way out and back', async () => {
  await setConsumption(90);
  await openPreview();
  expect(screen.getByLabelText('Battery, with return: 8%')).toBeOnTheScreen();
});

it('withholds Send when the boat could not come back', async () => {
  await setConsumption(90);
  await runInApp(() =>
    app.services.records.spots.update(spot.id, {
      approachPosition: getLakePosition(0, 700),
    }),
  );
  await openPreview();
  expect(getSendButton()).toBeDisabled();
  expect(screen.getByText(/^The battery would not bring/)).toBeOnTheScreen();
});

it('offers to continue an unfinished survey', async () => {
  const corners = [
    [-10, 10],
    [10, 10],
    [10, 30],
    [-10, 30],
  ].map(([x, y]) => getLakePosition(x, y));
  app.simulation.devices.fullBoat.sonar.start(1);
  await advanceTime(2000);
  await runInApp(() => runSurvey(app.services, corners));
  await advanceTime(2000);
  await press('Stop');
  await advanceTime(2000);
  await press('Survey');
  await press('Continue survey');
  await press('Start survey');
  await advanceTime(1000);
  expect(boat.autopilot.state).toBe('running');
});

it('does not offer Send here on land', async () => {
  await drawArea('island', 20);
  await tapMap(getLakePosition(0, 20));
  expect(screen.getByRole('button', {name: 'Save spot'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Send here'})).toBeNull();
});

it("remembers a spot's approach point", async () => {
  const position = getLakePosition(15, 30);
  await openPreview();
  await press('Trip options');
  await tapMap(position);
  await press('Close');
  await openPreview();
  await press('Send');
  await advanceTime(1000);
  expect(getDistanceM(boat.autopilot.waypoints[1], position)).toBeLessThan(1);
});

it('sends the boat to a tapped position with both hoppers', async () => {
  await tapMap(getLakePosition(10, 12));
  await press('Send here');
  await press('Both', 'radio');
  await press('Send');
  await advanceTime(30_000);
  expect(boat.releaseCounts).toEqual([1, 1]);
});

it('keeps the hopper choice outside the scrolling body, like Send', async () => {
  await openPreview();
  let body = screen.getByLabelText(/^Time/);
  while (body.type !== 'RCTScrollView') {
    body = body.parent;
  }
  expect(screen.getByRole('radio', {name: 'Both'})).toBeOnTheScreen();
  expect(within(body).queryByRole('radio')).toBeNull();
});

it('runs a route with a release and the way back', async () => {
  await press('Route');
  await tapMap(getLakePosition(-10, 10));
  await tapMap(getLakePosition(10, 12));
  await press('Waypoint 1', 'radio');
  await press('Bait R', 'radio');
  await press('Waypoint 1', 'radio');
  await press('Save route');
  await press('Save');
  await press('Come back afterwards', 'switch');
  await screen.findByText(/m out, \d+ m back$/);
  await press('Go');
  await advanceTime(60_000);
  expect(boat.releaseCounts).toEqual([0, 1]);
  expect(
    getDistanceM(boat.physics.position, getLakePosition(0, 0)),
  ).toBeLessThan(3);
});
