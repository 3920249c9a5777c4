import {getTurnDeg} from '../../../models/angle';
import {addCleanup} from '../../support/cleanup';
import {createTestServices} from '../../support/createTestServices';
import {advanceTime, installFakeTimers} from '../../support/fakeTimers';

let app, sensor;

beforeEach(async () => {
  app = await createTestServices();
  installFakeTimers();
  sensor = app.compass.store;
});

async function startCompass() {
  const release = app.services.compass.acquire();
  addCleanup(release);
  await advanceTime(100);
  return release;
}

function getState() {
  return app.services.compass.store.getState();
}

test('jitter across north is smoothed to north', async () => {
  await startCompass();
  for (const headingDeg of [350, 10, 350, 10]) {
    sensor.setState({headingDeg});
    await advanceTime(50);
    expect(Math.abs(getTurnDeg(0, getState().headingDeg))).toBeLessThan(4);
  }
});

test('the heading settles on the last reading', async () => {
  await startCompass();
  sensor.setState({headingDeg: 90});
  await advanceTime(1500);
  expect(getState().headingDeg).toBeCloseTo(90, 0);
});

test.each([
  ['missing', 'unavailable'],
  ['uncalibrated', 'uncalibrated'],
  ['noDeclination', 'starting'],
])('a %s sensor is %s, without a heading', async (mode, status) => {
  sensor.setState({mode});
  await startCompass();
  await advanceTime(3000);
  expect(getState()).toEqual({status, headingDeg: null});
});

test('a denied compass starts once the permission is granted', async () => {
  app.simulation.setFailure('permissionDenied', true);
  await startCompass();
  expect(getState().status).toBe('denied');

  app.simulation.setFailure('permissionDenied', false);
  await app.services.location.requestPermission();
  expect(getState().status).toBe('ready');
});

test('the receiver runs, because true north needs a fix', async () => {
  await startCompass();
  expect(app.phone.store.getState().hasLocationSession).toBe(true);
});

test('the sensor is off in the background', async () => {
  await startCompass();
  app.phone.setForeground(false);
  sensor.setState({headingDeg: 90});
  expect(getState().headingDeg).toBeNull();

  app.phone.setForeground(true);
  expect(getState().headingDeg).toBe(90);
});

test('the sensor is off once it is released', async () => {
  const release = await startCompass();
  release();
  sensor.setState({headingDeg: 90});
  expect(getState().headingDeg).toBeNull();
});
