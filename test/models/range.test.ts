import {range} from 'd3-array';

import {ConsumptionMeter} from '../../models/consumptionMeter';
import {
  estimateConsumption,
  estimateRangeM,
  estimateTripBattery,
  trimSamples,
} from '../../models/range';
import {getLakePosition} from '../support/createRecord';

const PCT_PER_KM = 20;

/** A boat that reports once a second and travels at 1 m/s. */
function createBoat({stepPct = 1, sagPct = 0} = {}) {
  const meter = new ConsumptionMeter();
  const samples = [];
  const boat = {chargePct: 95, northM: 0, nowMs: 0, currentSagPct: 0};

  function simulatePeriod(
    durationS,
    {speedMps = 0, isPowered = false, drainPct = 0, isLinked = true} = {},
  ) {
    for (let second = 0; second < durationS; second++) {
      boat.nowMs += 1000;
      boat.northM += speedMps;
      boat.chargePct -= drainPct / durationS;
      boat.currentSagPct = isPowered ? sagPct : boat.currentSagPct * 0.9;
      const levelPct = boat.chargePct - boat.currentSagPct;
      if (isLinked) {
        samples.push(
          meter.add({
            nowMs: boat.nowMs,
            position: getLakePosition(0, boat.northM),
            speedMps,
            batteryPct: Math.round(levelPct / stepPct) * stepPct,
            isPowered,
            remainingM: null,
          }),
        );
      }
    }
  }

  function driveDistance(distanceM, options) {
    const drainPct = (PCT_PER_KM * distanceM) / 1000;
    simulatePeriod(distanceM, {
      speedMps: 1,
      isPowered: true,
      drainPct,
      ...options,
    });
  }

  simulatePeriod(10);
  return Object.assign(boat, {
    simulatePeriod,
    driveDistance,
    makeTrip(distanceM) {
      driveDistance(distanceM);
      simulatePeriod(90);
    },
    getConsumption: () =>
      estimateConsumption(
        trimSamples([...samples, meter.openSample].filter(Boolean)),
      ),
  });
}

function expectTrueRate(boat, tolerance = 0.1) {
  const {pctPerKm, minPctPerKm} = boat.getConsumption();
  expect(Math.abs(pctPerKm / PCT_PER_KM - 1)).toBeLessThan(tolerance);
  expect(minPctPerKm).toBeLessThan(PCT_PER_KM);
}

describe('the consumption', () => {
  it('is unknown after a short trip', () => {
    const boat = createBoat();
    boat.makeTrip(100);
    expect(boat.getConsumption()).toBeNull();
  });

  it('adds up trips that each use less than one step', () => {
    const boat = createBoat();
    range(30).forEach(() => boat.makeTrip(30));
    expectTrueRate(boat);
  });

  it('excludes voltage sag', () => {
    const boat = createBoat({sagPct: 15});
    range(2).forEach(() => boat.makeTrip(400));
    expectTrueRate(boat);
  });

  it('is unknown after one step of a coarse level', () => {
    const boat = createBoat({stepPct: 25});
    boat.makeTrip(500);
    expect(boat.getConsumption()).toBeNull();
  });

  it('follows from several steps of a coarse level', () => {
    const boat = createBoat({stepPct: 10});
    range(8).forEach(() => boat.makeTrip(400));
    expectTrueRate(boat, 0.2);
  });

  it.each([
    ['idling', boat => boat.simulatePeriod(3600, {drainPct: 20})],
    [
      'holding a position',
      boat => boat.simulatePeriod(900, {isPowered: true, drainPct: 20}),
    ],
    ['being carried', boat => boat.simulatePeriod(600, {speedMps: 1.2})],
    [
      'a trip with a link gap',
      boat => {
        boat.driveDistance(20);
        boat.driveDistance(200, {isLinked: false, speedMps: 0, drainPct: 15});
        boat.driveDistance(20);
      },
    ],
    [
      'a fuller pack straight after a trip',
      boat => {
        boat.driveDistance(400);
        boat.simulatePeriod(10);
        boat.chargePct = 100;
      },
    ],
    [
      'an emptier pack after a link gap',
      boat => {
        boat.driveDistance(400);
        boat.simulatePeriod(10);
        boat.simulatePeriod(20, {isLinked: false, drainPct: 30});
      },
    ],
  ])('is not distorted by %s', (_, disturb) => {
    const boat = createBoat();
    boat.makeTrip(400);
    disturb(boat);
    boat.simulatePeriod(90);
    boat.makeTrip(400);
    expectTrueRate(boat);
  });

  it('forgets an earlier pack', () => {
    const boat = createBoat();
    boat.driveDistance(1000, {drainPct: 60});
    range(2).forEach(() => {
      boat.simulatePeriod(90);
      boat.chargePct = 100;
      boat.simulatePeriod(10);
      boat.makeTrip(3000);
    });
    expectTrueRate(boat);
  });
});

describe('with a known consumption', () => {
  const CONSUMPTION = {pctPerKm: 20, minPctPerKm: 15};

  it('the range keeps a reserve', () => {
    expect(estimateRangeM(CONSUMPTION, 40)).toBe(1500);
  });

  it.each([
    [{lengthM: 1800, returnLengthM: 0}, 36, false],
    [{lengthM: 1100, returnLengthM: 1100}, 44, true],
  ])('the trip %j needs %i points', (lengths, neededPct, isOutOfRange) => {
    expect(estimateTripBattery(CONSUMPTION, 40, lengths)).toEqual({
      neededPct,
      isOutOfRange,
    });
  });
});
