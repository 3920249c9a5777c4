import {screen} from '@testing-library/react-native';

import {getDistanceM} from '../../../models/geometry';
import {getLakePosition} from '../../support/createRecord';
import {advanceTime, waitUntil} from '../../support/fakeTimers';
import {ACQUISITION_MS} from '../../support/fixDurations';
import {openTab, press, runInApp, waitForText} from '../../support/renderApp';
import {runSurvey} from '../../support/startMission';
import {loseLink, openLive} from '../live/liveHelpers';
import {layOutMaps, openMap} from '../map/mapDriver';
import {openLiveWithoutEcho, sendBoatNorth} from './openTrip';

describe('a trip', () => {
  let app;
  let boat;

  beforeEach(async () => {
    app = await openLiveWithoutEcho();
    ({boat} = app.device);
  });

  async function switchToSecondBoat() {
    const {connections} = app.services;
    const {basicBoat} = app.simulation.devices;
    await runInApp(() => connections.connect(basicBoat.address));
    await advanceTime(2000);
  }

  it('asks before another boat replaces one that has been lost for over a minute', async () => {
    await switchToSecondBoat();
    await runInApp(() => app.services.connections.connect(app.device.address));
    await advanceTime(ACQUISITION_MS);
    await sendBoatNorth(app, 220);
    await loseLink(app);
    await advanceTime(65_000);
    await openTab('Devices');
    await press('Connect BB-1');
    expect(screen.getByText(/^The boat is on autopilot/)).toBeOnTheScreen();
  });

  it('can be stopped while another boat is connected', async () => {
    await sendBoatNorth(app, 220);
    await switchToSecondBoat();
    await press('Stop');
    await waitForText('Autopilot stopped.', 5000);
    expect(boat.autopilot.state).toBe('aborted');
  });

  it('gets a Stop that has been undelivered for over a minute', async () => {
    await sendBoatNorth(app, 220);
    await loseLink(app);
    await press('Stop');
    await advanceTime(65_000);
    app.simulation.setFailure('signalLoss', false);
    await advanceTime(7000);
    expect(boat.autopilot.state).toBe('aborted');
  });

  it('reports the released bait when Stop arrives after the end', async () => {
    await sendBoatNorth(app, 15, {hopperIndexes: [0]});
    await loseLink(app);
    await press('Stop');
    await waitUntil(() => boat.autopilot.state === 'arrived');
    await advanceTime(3000);
    app.simulation.setFailure('signalLoss', false);
    await waitForText(/The bait was released/, 15_000);
    expect(screen.queryByText(/Autopilot stopped/)).toBeNull();
  });

  it('comes back to a Home that was moved off the trail', async () => {
    const homePosition = getLakePosition(20, 5);
    await runInApp(() => app.services.home.move(homePosition));
    await sendBoatNorth(app, 8, {shouldReturn: true});
    await waitForText('The boat is back.', 60_000);
    expect(getDistanceM(boat.physics.position, homePosition)).toBeLessThan(3);
  });

  it('gives the distance when Home moved on the way', async () => {
    await sendBoatNorth(app, 8, {shouldReturn: true});
    await runInApp(() => app.services.home.move(getLakePosition(92, 0)));
    await waitForText(/92 m from Home/, 60_000);
    expect(screen.queryByText('The boat is back.')).toBeNull();
  });

  it('stops the motors of a grounded boat', async () => {
    await sendBoatNorth(app, -40);
    await waitUntil(() => boat.physics.isAground);
    await waitForText(/may be stuck/, 20_000);
    expect(boat.physics.throttle).toBe(0);
  });

  it('shows no time left without a fix', async () => {
    await sendBoatNorth(app, 220);
    await advanceTime(3000);
    app.simulation.setFailure('gpsLoss', true);
    await advanceTime(2000);
    expect(screen.queryByText(/ left$/)).toBeNull();
    expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
  });

  it('keeps the last position on the map without a fix', async () => {
    await sendBoatNorth(app, 220);
    await openMap();
    app.simulation.setFailure('gpsLoss', true);
    await advanceTime(2000);
    expect(screen.getByLabelText('Last boat position')).toBeOnTheScreen();
  });

  it('keeps the last position on the map after a disconnect', async () => {
    await sendBoatNorth(app, 220);
    await advanceTime(5000);
    await openMap();
    await runInApp(() => app.services.connections.disconnect('boat'));
    expect(screen.getByLabelText('Last boat position')).toBeOnTheScreen();
  });

  it('draws no arrow at the last position without a heading', async () => {
    await sendBoatNorth(app, 220);
    await openMap();
    app.simulation.setFailure('gpsLoss', true);
    await advanceTime(2000);
    const [{props}] = screen.UNSAFE_root.findAll(
      node => node.props.marker?.id === 'boat',
    );
    expect(props.marker.kind).toBe('staleBoatWithoutHeading');
  });

  it('says that the boat continues without a link', async () => {
    await sendBoatNorth(app, 220);
    await advanceTime(2000);
    await loseLink(app);
    expect(screen.getByText('It carries on with its trip.')).toBeOnTheScreen();
  });
});

describe('a survey', () => {
  const AREA = [
    getLakePosition(-10, 5),
    getLakePosition(10, 5),
    getLakePosition(10, 20),
    getLakePosition(-10, 20),
  ];
  let app;

  beforeEach(async () => {
    app = await openLive();
    await openTab('Settings');
    await runInApp(() => runSurvey(app.services, AREA));
  });

  async function loseLinkDuringLastPass() {
    const {autopilot} = app.device.boat;
    const {turnIndex} = app.services.autopilot.getMissionState().mission;
    await waitUntil(() => autopilot.waypointIndex === turnIndex, 60_000);
    await loseLink(app);
    await advanceTime(6000);
    app.simulation.setFailure('signalLoss', false);
    await waitForText('1 of 3 passes was not fully recorded.', 60_000);
  }

  it('is finished after Sonar Mode was briefly off', async () => {
    await advanceTime(3000);
    await runInApp(() => app.services.settings.update({sonarMode: false}));
    await runInApp(() => app.services.settings.update({sonarMode: true}));
    await waitForText('Survey finished.', 120_000);
    const scans = await runInApp(() => app.services.records.scans.list());
    expect(Math.max(...scans.map(scan => scan.frameCount))).toBeGreaterThan(
      600,
    );
  });

  it('is finished once its missed pass has been run', async () => {
    await loseLinkDuringLastPass();
    await press('Run again');
    await layOutMaps();
    await press('Start survey');
    await waitForText('Survey finished.', 60_000);
    expect(screen.queryByText(/not fully recorded/)).toBeNull();
  });
});
