import {Watchdog} from '../../../services/connection/Watchdog';
import {advanceTime, installFakeTimers} from '../../support/fakeTimers';

function startWatchdog() {
  installFakeTimers();
  const onTimeout = jest.fn();
  const watchdog = new Watchdog(1000, onTimeout);
  watchdog.restart();
  return {watchdog, onTimeout};
}

test('the timeout counts from the last restart', async () => {
  const {watchdog, onTimeout} = startWatchdog();
  await advanceTime(600);
  watchdog.restart();
  await advanceTime(999);
  expect(onTimeout).not.toHaveBeenCalled();
  await advanceTime(1);
  expect(onTimeout).toHaveBeenCalledTimes(1);
});

test('a restart after a timeout starts another', async () => {
  const {watchdog, onTimeout} = startWatchdog();
  await advanceTime(5000);
  watchdog.restart();
  await advanceTime(1000);
  expect(onTimeout).toHaveBeenCalledTimes(2);
});

test('stop cancels a timeout that a restart has postponed', async () => {
  const {watchdog, onTimeout} = startWatchdog();
  await advanceTime(600);
  watchdog.restart();
  await advanceTime(600);
  watchdog.stop();
  await advanceTime(5000);
  expect(onTimeout).not.toHaveBeenCalled();
});
