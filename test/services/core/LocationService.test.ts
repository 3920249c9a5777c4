import {Lifecycle} from '../../../services/core/Lifecycle';
import {LocationService} from '../../../services/core/LocationService';
import {createTestEnvironment} from '../../support/createTestEnvironment';
import {ACQUISITION_MS} from '../../support/fixDurations';

let environment;
let location;

beforeEach(async () => {
  environment = await createTestEnvironment();
  location = new LocationService(
    environment.adapters,
    new Lifecycle(environment.adapters.appState),
  );
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test('requestPosition resolves with the first confirmed fix', async () => {
  const request = location.requestPosition();
  await jest.advanceTimersByTimeAsync(ACQUISITION_MS);
  expect(await request).toEqual(environment.phone.position);
});

test('requestPosition rejects when the permission is denied', async () => {
  environment.simulation.setFailure('permissionDenied', true);
  await expect(location.requestPosition()).rejects.toMatchObject({
    failure: 'permissionDenied',
  });
});

test('requestPosition times out without a fix', async () => {
  environment.phone.position = null;
  const request = location.requestPosition().catch(error => error);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await request).toMatchObject({failure: 'timeout'});
});

test('a fix older than 3 s is dropped', async () => {
  location.acquire();
  await jest.advanceTimersByTimeAsync(ACQUISITION_MS);
  environment.phone.position = null;
  await jest.advanceTimersByTimeAsync(2999);
  expect(location.getPosition()).not.toBeNull();
  await jest.advanceTimersByTimeAsync(1);
  expect(location.getPosition()).toBeNull();
});

test('the receiver stops with the last holder', async () => {
  const releases = [location.acquire(), location.acquire()];
  await jest.advanceTimersByTimeAsync(ACQUISITION_MS);
  releases[0]();
  expect(location.getPosition()).not.toBeNull();
  releases[1]();
  expect(jest.getTimerCount()).toBe(0);
});

test('the receiver stops in the background', async () => {
  location.acquire();
  await jest.advanceTimersByTimeAsync(ACQUISITION_MS);
  environment.phone.setForeground(false);
  expect(jest.getTimerCount()).toBe(0);
});

test('a jump of the phone’s position is ignored', async () => {
  const {position} = environment.phone;
  location.acquire();
  await jest.advanceTimersByTimeAsync(ACQUISITION_MS);
  environment.phone.position = {...position, lat: position.lat + 0.001};
  await jest.advanceTimersByTimeAsync(2000);
  expect(location.getPosition()).toEqual(position);
});
