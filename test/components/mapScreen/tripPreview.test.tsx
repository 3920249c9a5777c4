import {screen} from '@testing-library/react-native';

import {getDistanceM} from '../../../models/geometry';
import {connectDevice} from '../../support/connectDevice';
import {createSpot, getLakePosition} from '../../support/createRecord';
import {advanceTime} from '../../support/fakeTimers';
import {press, renderApp, runInApp} from '../../support/renderApp';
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
