import {getBottom, LANDMARKS} from '../../../dev/simulators/lake/lake';
import {getDistanceM} from '../../../models/geometry';
import {readDeviceSpots} from '../../../services/boat/readDeviceSpots';
import {advanceTime, waitUntilSettled} from '../../support/fakeTimers';
import {ACQUISITION_MS} from '../../support/fixDurations';
import {connectBoat} from './boatHarness';

let harness;

beforeEach(async () => {
  harness = await connectBoat();
});

async function connectSonar() {
  const {address} = harness.simulation.devices.wifiSonar;
  await waitUntilSettled(harness.services.connections.connect(address));
  await advanceTime(ACQUISITION_MS);
}

it("gives the boat's position with the depth under it", () => {
  const spot = readDeviceSpots(harness.services, 'boat')[0];
  expect(spot.source).toBe('boat');
  expect(getDistanceM(spot.position, LANDMARKS.launch)).toBeLessThan(0.1);
  expect(spot.depthM).toBeCloseTo(getBottom(LANDMARKS.launch).depthM, 0);
});

it("gives a standalone sonar's own position", async () => {
  await connectSonar();
  expect(readDeviceSpots(harness.services, 'sonar')[0]).toMatchObject({
    source: 'sonar',
    depthM: expect.any(Number),
  });
});

it("does not attach a distant sonar's depth to the boat's position", async () => {
  await connectSonar();
  expect(readDeviceSpots(harness.services, 'boat')[0]).toMatchObject({
    source: 'boat',
    depthM: null,
  });
});

it('gives nothing from a stale fix', async () => {
  await harness.loseLink();
  expect(readDeviceSpots(harness.services, 'boat')).toEqual([]);
});

it('gives one spot when the sonar rides on the boat', async () => {
  await connectSonar();
  const {connections} = harness.services;
  const {id} = connections.store.getState().sonar.device;
  await connections.updateDevice(id, {positionSource: 'boat'});
  await advanceTime(500);
  expect(readDeviceSpots(harness.services, 'boat')).toMatchObject([
    {source: 'boat', depthM: expect.any(Number)},
  ]);
});
