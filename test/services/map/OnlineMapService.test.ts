import {INITIALIZATION_TIMEOUT_MS} from '../../../services/map/OnlineMapService';
import {createFakeOnlineMap} from '../../fakes/createFakeOnlineMap';
import {createTestServices} from '../../support/createTestServices';

async function createService(initialize) {
  const adapters = {onlineMap: createFakeOnlineMap({initialize})};
  const {services, simulation} = await createTestServices({adapters});
  await services.settings.update({onlineMap: 'allowed'});
  jest.useFakeTimers();
  const getStatus = async (elapsedMs = 0) => {
    await jest.advanceTimersByTimeAsync(elapsedMs);
    return services.onlineMap.store.getState().status;
  };
  return {...services, simulation, getStatus};
}

afterEach(() => jest.useRealTimers());

test('the SDK does not start before a map is shown', async () => {
  const initialize = jest.fn(async () => {});

  await createService(initialize);

  expect(initialize).not.toHaveBeenCalled();
});

test('the SDK starts once for several maps', async () => {
  const initialize = jest.fn(async () => {});
  const {onlineMap, getStatus} = await createService(initialize);

  onlineMap.acquire();
  onlineMap.acquire();

  expect(await getStatus()).toBe('ready');
  expect(initialize).toHaveBeenCalledTimes(1);
});

test('a start that finishes after the timeout is still used', async () => {
  const {onlineMap, getStatus} = await createService(
    () =>
      new Promise(resolve =>
        setTimeout(resolve, 2 * INITIALIZATION_TIMEOUT_MS),
      ),
  );

  onlineMap.acquire();

  expect(await getStatus(INITIALIZATION_TIMEOUT_MS)).toBe('failed');
  expect(await getStatus(INITIALIZATION_TIMEOUT_MS)).toBe('ready');
});

test('a failed start is retried when the network returns', async () => {
  const initialize = jest
    .fn(async () => {})
    .mockRejectedValueOnce(new Error('MapKit failed'));
  const {onlineMap, simulation, getStatus} = await createService(initialize);
  onlineMap.acquire();
  expect(await getStatus()).toBe('failed');

  simulation.setFailure('offline', true);
  simulation.setFailure('offline', false);

  expect(await getStatus()).toBe('ready');
});

test('withdrawing consent ends the use of a running SDK', async () => {
  const {onlineMap, settings, getStatus} = await createService(async () => {});
  onlineMap.acquire();
  await getStatus();

  await settings.update({onlineMap: 'declined'});

  expect(await getStatus()).toBe('declined');
});
