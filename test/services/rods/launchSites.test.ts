import {LANDMARKS} from '../../../dev/simulators/lake/lake';
import {getDistanceM} from '../../../models/geometry';
import {findArrivalSite} from '../../../models/launchSite';
import {getLakePosition} from '../../support/createRecord';
import {
  advanceTime,
  waitUntil,
  waitUntilSettled,
} from '../../support/fakeTimers';
import {sendBoat} from '../../support/startMission';
import {connectBoat, PROTOCOLS, shiftWallClock} from '../boat/boatHarness';

const NEAR_BANK = getLakePosition(0, -6);
const OTHER_BANK = getLakePosition(6, 50);
const DAY_MS = 24 * 3600_000;

let harness;
const getState = () => harness.services.launchSites.store.getState();
const getHomeOffsetM = position =>
  getDistanceM(harness.getHome().homePosition, position);

async function connectOnLake(protocol = 'leadline') {
  harness = await connectBoat(protocol);
  harness.boat.device.sonar?.stop();
  await harness.services.currentWater.create('Heron Lake', LANDMARKS.launch);
}

async function addSite(position) {
  const site = await waitUntilSettled(
    harness.services.launchSites.create('The Point', position),
  );
  await advanceTime(10);
  return site;
}

async function selectNewSite(position) {
  const site = await addSite(position);
  await harness.services.launchSites.select(site);
  await advanceTime(2000);
  return site;
}

async function driveNorth(northM) {
  harness.drive();
  await waitUntil(
    () =>
      getDistanceM(harness.boat.physics.position, LANDMARKS.launch) > northM,
    120_000,
    250,
  );
  harness.services.driving.release();
  await advanceTime(10_000);
}

describe('the selected launch site', () => {
  beforeEach(() => connectOnLake());

  it('survives a restart', async () => {
    const site = await selectNewSite(NEAR_BANK);
    await harness.restartApp();
    expect(getState().selectedSite).toEqual(site);
  });

  it('does not apply at another water', async () => {
    await selectNewSite(NEAR_BANK);
    await harness.services.currentWater.create('Mill Pond', null);
    expect(getState().selectedSite).toBeNull();
  });

  it('makes its water the current one', async () => {
    const {currentWater, launchSites} = harness.services;
    const site = await addSite(NEAR_BANK);
    await currentWater.create('Mill Pond', null);
    await launchSites.select(site);
    expect(currentWater.store.getState().waterId).toBe(site.waterId);
  });

  it('is gone once deleted', async () => {
    const {id} = await selectNewSite(NEAR_BANK);
    await harness.services.records.launchSites.remove(id);
    await advanceTime(10);
    expect(getState().selectedSite).toBeNull();
  });
});

describe('the suggested launch site', () => {
  beforeEach(() => connectOnLake());

  it('is the nearest one', async () => {
    await addSite(getLakePosition(25, -6));
    const site = await addSite(NEAR_BANK);
    expect(getState()).toMatchObject({suggestedSite: site, selectedSite: null});
  });

  it('is not one that the boat is driven to', async () => {
    await addSite(OTHER_BANK);
    await driveNorth(48);
    expect(getState().suggestedSite).toBeNull();
  });

  it('stays dismissed', async () => {
    harness.services.launchSites.dismissSuggestion(await addSite(NEAR_BANK));
    await advanceTime(3000);
    expect(getState().suggestedSite).toBeNull();
  });
});

it('suggests no neighbour that is hardly nearer than the selected launch site', () => {
  const [selectedSite, neighbour] = [-12, 8].map(eastM =>
    getLakePosition(eastM, 0),
  );
  expect(
    findArrivalSite(LANDMARKS.launch, [selectedSite, neighbour], selectedSite),
  ).toBeNull();
});

describe.each(PROTOCOLS)('Home of a %s boat', protocol => {
  beforeEach(() => connectOnLake(protocol));

  it('stays while the boat has not been at the selected launch site', async () => {
    await selectNewSite(OTHER_BANK);
    expect(getHomeOffsetM(LANDMARKS.launch)).toBeLessThan(1);
  });

  it('stays in the water at a launch site on the bank', async () => {
    await selectNewSite(NEAR_BANK);
    expect(getHomeOffsetM(LANDMARKS.launch)).toBeLessThan(1);
  });

  it('moves to where the boat rests at a launch site that was selected before a restart', async () => {
    await selectNewSite(OTHER_BANK);
    await harness.restartApp();
    await harness.connect();
    await driveNorth(48);
    expect(getHomeOffsetM(harness.boat.physics.position)).toBeLessThan(1);
  });

  it('stays when the boat only passes the launch site', async () => {
    await selectNewSite(OTHER_BANK);
    await driveNorth(70);
    expect(getHomeOffsetM(LANDMARKS.launch)).toBeLessThan(1);
  });

  it('stays when the boat rests at a launch site across the water from the phone', async () => {
    jest
      .spyOn(harness.services.location, 'getPosition')
      .mockReturnValue(NEAR_BANK);
    await selectNewSite(OTHER_BANK);
    await driveNorth(48);
    expect(getHomeOffsetM(LANDMARKS.launch)).toBeLessThan(1);
  });

  it('stays when a trip ends in front of the launch site', async () => {
    await selectNewSite(OTHER_BANK);
    const target = getLakePosition(0, 50);
    await waitUntilSettled(sendBoat(harness.services, {target}));
    await advanceTime(70_000);
    expect(harness.getPhase()).toBe('idle');
    expect(getHomeOffsetM(LANDMARKS.launch)).toBeLessThan(1);
  });

  it("stays when the boat is driven to an earlier visit's launch site", async () => {
    await selectNewSite(OTHER_BANK);
    shiftWallClock(DAY_MS);
    await advanceTime(3000);
    await driveNorth(48);
    expect(getHomeOffsetM(LANDMARKS.launch)).toBeLessThan(1);
  });

  it('stays where the angler moved it afterwards', async () => {
    await selectNewSite(NEAR_BANK);
    const position = getLakePosition(0, 15);
    harness.services.home.move(position);
    await advanceTime(3000);
    expect(getHomeOffsetM(position)).toBe(0);
  });

  it('needs no question the next day at the same launch site', async () => {
    await selectNewSite(NEAR_BANK);
    harness.services.home.move(getLakePosition(5, 0));
    await harness.restartApp(() => shiftWallClock(DAY_MS));
    await harness.connect();
    expect(harness.getHome().isConfirmed).toBe(true);
    expect(getHomeOffsetM(harness.boat.physics.position)).toBeLessThan(1);
  });
});
