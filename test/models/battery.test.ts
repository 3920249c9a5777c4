import {
  getBatteryPacks,
  getLowestBatteryPct,
  getLowVoltageV,
  isBatteryLow,
  isPackTypePlausible,
  usesPackType,
} from '../../models/battery';
import {PACK_TYPES} from '../../models/device';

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

describe('a pack type', () => {
  const ROVER = {model: 'Rover', batteryLayout: 'single'};

  it.each([
    ['leadAcid6V', 6, 71],
    ['leadAcid12V', 12, 71],
    ['lithium2S', 7.5, 50],
    ['lithium3S', 12.6, 100],
    ['lithium4S', 15, 50],
    ['lithium5S', 16.5, 0],
    ['lithium6S', 22.5, 50],
    ['lifepo2S', 6.7, 100],
    ['lifepo4S', 13.05, 50],
  ])('%s at %f V is %i%%', (packType, voltageV, expectedPct) => {
    expect(getPercentages({...ROVER, packType}, [voltageV])).toEqual([
      expectedPct,
    ]);
  });

  it('shows LiFePO4 at its nominal voltage as low', () => {
    const [percentage] = getPercentages(
      {...ROVER, packType: 'lifepo4S'},
      [12.8],
    );
    expect(isBatteryLow(percentage)).toBe(true);
  });

  it("does not replace the device's percentage", () => {
    expect(
      getPercentages({...ROVER, packType: 'lithium3S'}, [12.6], [40]),
    ).toEqual([40]);
  });

  it('gives no percentage for a voltage that it cannot reach', () => {
    expect(getPercentages({...ROVER, packType: 'lithium3S'}, [13.6])).toEqual([
      null,
    ]);
  });

  it('gives neither pack a percentage when one is above its voltage', () => {
    const device = {...ROVER, batteryLayout: 'dual', packType: 'lithium3S'};
    expect(getPercentages(device, [12.4, 13.6])).toEqual([null, null]);
  });

  it('gives 0% for a voltage below its range', () => {
    expect(getPercentages({...ROVER, packType: 'lithium4S'}, [8])).toEqual([0]);
  });

  it.each([
    [[13.4], true],
    [[10.2], true],
    [[], true],
    [[16], false],
    [[7.4], false],
  ])('12 V lead-acid at %j V is plausible: %s', (batteryV, expected) => {
    expect(isPackTypePlausible('leadAcid12V', {batteryV, batteryPct: []})).toBe(
      expected,
    );
  });

  it.each(PACK_TYPES)(
    '%s has its failsafe below the mission limit',
    packType => {
      const [percentage] = getPercentages({...ROVER, packType}, [
        getLowVoltageV(packType),
      ]);
      expect(percentage).toBeLessThan(20);
    },
  );

  it('is not needed for a model in the table', () => {
    expect(usesPackType(SINGLE, {batteryV: [12], batteryPct: []})).toBe(false);
  });
});
