import {ConnectionError} from '../../../models/connectionError';
import {probeAddress} from '../../../services/connection/probeAddress';
import {BOAT_ADDRESS, SONAR_ADDRESS} from './createConnectionFixture';

function startProbe(address, failure = 'unreachable') {
  const connect = jest.fn().mockRejectedValue(new ConnectionError(failure));
  const controller = new AbortController();
  const outcome = probeAddress({connect}, address, {
    signal: controller.signal,
  }).catch(error => error.failure);
  return {connect, controller, outcome};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('connects to a network address that answers on a later attempt', async () => {
  const {connect, outcome} = startProbe(SONAR_ADDRESS);
  connect.mockResolvedValue({id: 'sonar-1'});
  await jest.advanceTimersByTimeAsync(2000);

  expect(await outcome).toEqual({id: 'sonar-1'});
});

it('rejects after 6 s without an answer', async () => {
  const {connect, outcome} = startProbe(SONAR_ADDRESS);
  await jest.advanceTimersByTimeAsync(6000);

  expect(await outcome).toBe('unreachable');
  expect(connect).toHaveBeenCalledTimes(4);
});

it.each([
  ['a Bluetooth address', BOAT_ADDRESS, 'unreachable'],
  ['a device that answered', SONAR_ADDRESS, 'notABoat'],
])('does not retry %s', async (_, address, failure) => {
  const {connect, outcome} = startProbe(address, failure);

  expect(await outcome).toBe(failure);
  expect(connect).toHaveBeenCalledTimes(1);
});

it('stops when the signal aborts', async () => {
  const {connect, controller, outcome} = startProbe(SONAR_ADDRESS);
  await jest.advanceTimersByTimeAsync(1000);
  controller.abort();
  await outcome;

  expect(connect).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});
