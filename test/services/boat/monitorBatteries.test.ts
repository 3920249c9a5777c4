import {advanceTime} from '../../support/fakeTimers';
import {collectEvents, connectBoat, shiftWallClock} from './boatHarness';

let harness;
let warnings;

beforeEach(async () => {
  harness = await connectBoat();
  warnings = collectEvents(harness.services.alerts.onRaise);
});

async function holdBatteryPct(batteryPct, durationMs) {
  harness.boat.device.setBattery([null, null], batteryPct);
  await advanceTime(durationMs);
}

it('warns once when the lower pack stays at 15%', async () => {
  await holdBatteryPct([80, 15], 30_000);
  expect(warnings).toMatchObject([{percentage: 15}]);
});

it('does not warn at 16%', async () => {
  await holdBatteryPct([16, 16], 30_000);
  expect(warnings).toEqual([]);
});

it('ignores repeated dips of under 5 s', async () => {
  for (let index = 0; index < 3; index++) {
    await holdBatteryPct([10, 10], 4000);
    await holdBatteryPct([25, 25], 1000);
  }
  expect(warnings).toEqual([]);
});

it('raises no alarm for a status without voltage', async () => {
  await holdBatteryPct([null, null], 30_000);
  expect(warnings).toEqual([]);
});

it('does not warn again after the pack recovers at rest', async () => {
  await holdBatteryPct([12, 12], 10_000);
  await holdBatteryPct([24, 24], 10_000);
  await holdBatteryPct([12, 12], 10_000);
  expect(warnings).toHaveLength(1);
});

it('does not warn again after a reconnection', async () => {
  await holdBatteryPct([12, 12], 10_000);
  await harness.loseLink();
  await harness.restoreLink();
  await advanceTime(10_000);
  expect(warnings).toHaveLength(1);
});

it('warns again after a battery change', async () => {
  await holdBatteryPct([12, 12], 10_000);
  await holdBatteryPct([95, 95], 2000);
  await holdBatteryPct([12, 12], 10_000);
  expect(warnings).toHaveLength(2);
});

it('warns on time when the clock jumps backwards', async () => {
  await holdBatteryPct([12, 12], 2000);
  shiftWallClock(-3_600_000);
  await advanceTime(5000);
  expect(warnings).toHaveLength(1);
});

it('warns when the level alternates between 15% and 16%', async () => {
  for (let index = 0; index < 5; index++) {
    await holdBatteryPct([15, 15], 1000);
    await holdBatteryPct([16, 16], 1000);
  }
  expect(warnings).toHaveLength(1);
});

it('ends the alert after a battery change', async () => {
  await holdBatteryPct([12, 12], 10_000);
  await holdBatteryPct([95, 95], 2000);
  expect(harness.services.alerts.store.getState().alerts).toEqual([]);
});

it('warns again for a half-empty pack that was fitted while the link was down', async () => {
  await holdBatteryPct([12, 12], 10_000);
  await harness.loseLink();
  await holdBatteryPct([45, 45], 0);
  await harness.restoreLink();
  await holdBatteryPct([12, 12], 10_000);
  expect(warnings).toHaveLength(2);
});
