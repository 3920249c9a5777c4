/** @jest-environment node */
import {watchHeadingAsync} from 'expo-location';

import {compassAdapter} from '../../../adapters/native/compass';

jest.mock('expo-location', () => ({watchHeadingAsync: jest.fn()}));

function startWatcher() {
  const remove = jest.fn();
  const listener = jest.fn();
  watchHeadingAsync.mockResolvedValue({remove});
  const stop = compassAdapter.watch(listener);
  return {
    emitHeading: watchHeadingAsync.mock.lastCall[0],
    listener,
    remove,
    stop,
  };
}

test.each([
  ['true, not magnetic', 95, 95],
  ['unknown before a fix', -1, null],
  ['positive with a westerly declination', -4.5, 355.5],
])('the heading is %s', (_, trueHeading, headingDeg) => {
  const {emitHeading, listener} = startWatcher();
  emitHeading({trueHeading, magHeading: 3, accuracy: 3});
  expect(listener).toHaveBeenCalledWith({headingDeg, isCalibrated: true});
});

test('a low accuracy is uncalibrated', () => {
  const {emitHeading, listener} = startWatcher();
  emitHeading({trueHeading: 95, magHeading: 90, accuracy: 1});
  expect(listener.mock.lastCall[0].isCalibrated).toBe(false);
});

test('a watcher that is stopped while it starts is removed', async () => {
  const {emitHeading, listener, remove, stop} = startWatcher();
  stop();
  emitHeading({trueHeading: 95, magHeading: 90, accuracy: 3});
  await new Promise(resolve => setTimeout(resolve));
  expect(remove).toHaveBeenCalledTimes(1);
  expect(listener).not.toHaveBeenCalled();
});
