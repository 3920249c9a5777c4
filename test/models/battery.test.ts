import {
  getBatteryPacks,
  getLowestBatteryPct,
  isBatteryLow,
} from '../../models/battery';

const DUAL = {model: 'BB-2', batteryLayout: 'dual'};
const SINGLE = {model: 'BB-1', batteryLayout: 'single'};

function getPercentages(device, batteryV, batteryPct = []) {
  return getBatteryPacks(device, {batteryV, batteryPct}).map(
    pack => pack.percentage,
  );
}

it('computes each pack linearly from the model table', () => {
  expect(getPercentages(DUAL, [12, 11])).toEqual([71, 24]);
});

it('clamps to 0–100', () => {
  expect(getPercentages(DUAL, [13.1, 9])).toEqual([100, 0]);
});

it("prefers the device's percentage, including 0", () => {
  expect(getPercentages(DUAL, [12, 12], [0, null])).toEqual([0, 71]);
});

it('has no percentage for a model outside the table', () => {
  expect(getPercentages({...SINGLE, model: 'Rover'}, [12])).toEqual([null]);
});

it('applies limits to the lower pack', () => {
  const reading = {batteryV: [12, 11], batteryPct: []};
  expect(getLowestBatteryPct(DUAL, reading)).toBe(24);
});

it('treats a missing reading as unknown, not as low', () => {
  const percentage = getLowestBatteryPct(DUAL, {batteryV: [], batteryPct: []});
  expect(percentage).toBeNull();
  expect(isBatteryLow(percentage)).toBe(false);
});

it('is low at 15% and not at 16%', () => {
  expect([15, 16].map(isBatteryLow)).toEqual([true, false]);
});
