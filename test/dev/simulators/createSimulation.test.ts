import {LANDMARKS} from '../../../dev/simulators/lake/lake';
import {getDistanceM} from '../../../models/geometry';
import {createDeviceLink} from '../../../protocols/createDeviceLink';
import {advanceTime} from '../../support/fakeTimers';
import {getOutcome, setUpSimulation} from './setUpSimulation';

const fixture = setUpSimulation();

async function scanForNames() {
  const names = new Set();
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 1000);
  const link = createDeviceLink('leadline', fixture.simulation.adapters);
  const scan = link.scan(({name}) => names.add(name), controller.signal);
  await Promise.all([scan, advanceTime(1000)]);
  return [...names];
}

test('the three boats advertise', async () => {
  expect(await scanForNames()).toEqual(['BB-2', 'BB-1', 'BB-2 Lite']);
});

test.each([
  ['fullBoat', 'BB-2', 10],
  ['basicBoat', 'BB-1', 0],
  ['lockedBoat', 'BB-2 Lite', 0],
  ['wifiSonar', 'WS-1', 15],
])('%s is a %s with %i frames a second', async (name, model, frameRate) => {
  const {info, frames, statuses} = await fixture.connectDevice(name);
  await advanceTime(2050);
  expect(info.model).toBe(model);
  expect(frames).toHaveLength(2 * frameRate);
  expect(statuses).toHaveLength(3);
});

test('an idle simulation runs no timer', async () => {
  expect(jest.getTimerCount()).toBe(0);
  await scanForNames();
  for (const name of ['fullBoat', 'wifiSonar']) {
    const {link} = await fixture.connectDevice(name);
    await advanceTime(1000);
    link.disconnect();
  }
  expect(jest.getTimerCount()).toBe(0);
});

test('reports the voltages and position that a test sets', async () => {
  const {device, statuses} = await fixture.connectDevice('fullBoat');
  device.setBattery([12, 11]);
  device.setPosition(LANDMARKS.siltBed);
  await advanceTime(1000);
  const status = statuses.at(-1);
  expect(status).toMatchObject({batteryV: [12, 11], batteryPct: [null, null]});
  expect(getDistanceM(status, LANDMARKS.siltBed)).toBeLessThan(0.02);
});

test('the sonar stops after an exact number of frames', async () => {
  const {device, frames} = await fixture.connectDevice('wifiSonar');
  device.sonar.start(100);
  await advanceTime(20_000);
  expect(frames).toHaveLength(100);
});

test('a cruise at a higher time scale crosses the bar and the deep water', async () => {
  const {device, frames} = await fixture.connectDevice('fullBoat');
  device.boat.startCruise();
  fixture.simulation.clock.timeScale = 50;
  await advanceTime(4000);
  const depthsM = frames.map(({depthM}) => depthM);
  expect(frames).toHaveLength(2000);
  expect(Math.min(...depthsM)).toBeLessThan(2);
  expect(Math.max(...depthsM)).toBeGreaterThan(8);
  expect(device.boat.physics.isAground).toBe(false);
});

describe('failure modes', () => {
  test.each([
    ['permissionDenied', 'permissionDenied'],
    ['bluetoothOff', 'bluetoothOff'],
    ['declinedPairing', 'pairingFailed'],
    ['signalLoss', 'unreachable'],
  ])('%s fails a connection with %s', async (name, failure) => {
    fixture.simulation.setFailure(name, true);
    expect(await getOutcome(fixture.connectDevice('fullBoat'))).toBe(failure);
  });

  test.each(['permissionDenied', 'bluetoothOff'])(
    '%s fails a scan',
    async name => {
      fixture.simulation.setFailure(name, true);
      expect(await getOutcome(scanForNames())).toBe(name);
    },
  );

  test('bluetoothOff closes Bluetooth links only', async () => {
    const boat = await fixture.connectDevice('fullBoat');
    const sonar = await fixture.connectDevice('wifiSonar');
    fixture.simulation.setFailure('bluetoothOff', true);
    expect([boat.closeCount, sonar.closeCount]).toEqual([1, 0]);
  });

  test('signalLoss silences a link without closing it', async () => {
    const boat = await fixture.connectDevice('fullBoat');
    fixture.simulation.setFailure('signalLoss', true);
    await advanceTime(5000);
    expect(boat).toMatchObject({frames: [], closeCount: 0});
    expect(boat.statuses).toHaveLength(1);
  });

  test('gpsLoss removes the position from statuses and frames', async () => {
    const {statuses, frames} = await fixture.connectDevice('fullBoat');
    fixture.simulation.setFailure('gpsLoss', true);
    await advanceTime(1000);
    expect([statuses.at(-1).lat, frames.at(-1).lat]).toEqual([null, null]);
  });

  test('refusal refuses every command but abort', async () => {
    const {link} = await fixture.connectDevice('fullBoat');
    fixture.simulation.setFailure('refusal', true);
    const lights = link.send({type: 'setLights', lightsOn: true});
    expect(await getOutcome(lights)).toBe('busy');
    expect(await getOutcome(link.send({type: 'abort'}))).toBe('accepted');
  });

  test('corruptBytes loses some frames and alters none', async () => {
    const {device, frames} = await fixture.connectDevice('fullBoat');
    const sentEchoes = new Map();
    device.sonar.onFrame(({t, echo}) => sentEchoes.set(t, echo.join()));
    fixture.simulation.setFailure('corruptBytes', true);
    await advanceTime(10_000);
    expect(frames.length).toBeGreaterThan(80);
    expect(frames.length).toBeLessThan(sentEchoes.size);
    expect(frames.map(({echo}) => echo.join())).toEqual(
      frames.map(({t}) => sentEchoes.get(t)),
    );
  });
});
