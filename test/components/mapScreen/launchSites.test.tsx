import {screen} from '@testing-library/react-native';

import {LANDMARKS} from '../../../dev/simulators/lake/lake';
import {getDistanceM} from '../../../models/geometry';
import {ARRIVAL_RADIUS_M} from '../../../models/launchSite';
import {getLakePosition} from '../../support/createRecord';
import {advanceTime} from '../../support/fakeTimers';
import {fillField, press, renderApp, runInApp} from '../../support/renderApp';
import {openLive, pushJoystick} from '../live/liveHelpers';
import {activateMarker, openMap, tapMap} from '../map/mapDriver';

describe('a swim that was created on the map', () => {
  let services;
  const listSites = async () => {
    await advanceTime(100);
    return runInApp(() => services.records.launchSites.list());
  };

  beforeEach(async () => {
    ({services} = await renderApp());
    await runInApp(() =>
      services.currentWater.create('Heron Lake', LANDMARKS.launch),
    );
    await openMap();
    await press('Choose a swim');
    await press('New swim');
    await press('Set here');
    await fillField('Name', 'The Point');
    await press('Save');
  });

  it('is the chosen one', async () => {
    expect(
      await screen.findByRole('button', {name: /^Fishing from The Point/}),
    ).toBeOnTheScreen();
  });

  it('can be renamed', async () => {
    await activateMarker('Swim The Point');
    await press('Rename swim');
    await fillField('Name', 'Willows');
    await press('Save');
    expect(await listSites()).toMatchObject([{name: 'Willows'}]);
  });

  it('can be moved', async () => {
    const position = getLakePosition(20, -5);
    await activateMarker('Swim The Point');
    await press('Move');
    await tapMap(position);
    await press('Set here');
    const [site] = await listSites();
    expect(getDistanceM(site, position)).toBeLessThan(1);
  });

  it('can be deleted', async () => {
    await activateMarker('Swim The Point');
    await press('Delete swim');
    await press('Delete');
    expect(await listSites()).toEqual([]);
  });
});

it('offers the launch site on Live when the boat is connected there', async () => {
  const {launchSites} = (await openLive('fullBoat')).services;
  const site = await runInApp(() =>
    launchSites.create('Dam', LANDMARKS.launch),
  );
  await advanceTime(100);
  await press('Fish from Dam');
  expect(launchSites.store.getState().selectedSite).toEqual(site);
});

it('offers the choice of launch sites on the map once the offer is declined', async () => {
  const {launchSites} = (await openLive('fullBoat')).services;
  await runInApp(() => launchSites.create('Dam', LANDMARKS.launch));
  await openMap();
  expect(screen.queryByRole('button', {name: 'Choose a swim'})).toBeNull();

  await press('Not this swim');

  expect(screen.getByRole('button', {name: 'Choose a swim'})).toBeOnTheScreen();
});

it('withdraws the offer from Live while the boat is out', async () => {
  const app = await openLive('fullBoat');
  app.device.sonar.stop();
  await runInApp(() =>
    app.services.launchSites.create('Dam', LANDMARKS.launch),
  );
  await advanceTime(100);
  expect(screen.getByText('Fish from Dam')).toBeOnTheScreen();

  await pushJoystick();
  await advanceTime(45_000);

  expect(
    getDistanceM(app.device.boat.physics.position, LANDMARKS.launch),
  ).toBeGreaterThan(ARRIVAL_RADIUS_M);
  expect(screen.queryByText('Fish from Dam')).toBeNull();
});
