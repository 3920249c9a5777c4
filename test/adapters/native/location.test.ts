/** @jest-environment node */
import {AppState, DeviceEventEmitter, NativeModules} from 'react-native';

const nativeModule = {
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNFusedLocation = nativeModule;
// Required after the native module exists, because the library reads it on import.
const {
  locationAdapter,
  RESTART_DELAY_MS,
} = require('../../../adapters/native/location');

const listener = jest.fn();
let stopWatch;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  stopWatch = locationAdapter.watch(listener);
});

afterEach(() => {
  stopWatch();
  jest.useRealTimers();
});

function emitFix(ageMs) {
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: {latitude: 52.1, longitude: 5.2, accuracy: 4},
    timestamp: Date.now() - ageMs,
  });
}

test('every fix is requested, once a second', () => {
  expect(nativeModule.startObserving).toHaveBeenCalledWith(
    expect.objectContaining({distanceFilter: 0, interval: 1000}),
  );
});

test('a fix is reported with its accuracy', () => {
  emitFix(0);
  expect(listener.mock.calls).toEqual([[{lat: 52.1, lon: 5.2, accuracyM: 4}]]);
});

test('a cached first fix is dropped', () => {
  emitFix(60_000);
  expect(listener).not.toHaveBeenCalled();
});

test('a wrong phone clock hides only the first fix', () => {
  emitFix(3_600_000);
  emitFix(3_600_000);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('the watch restarts after an error', () => {
  DeviceEventEmitter.emit('geolocationError', {code: 2});
  jest.advanceTimersByTime(RESTART_DELAY_MS);
  emitFix(0);
  expect(nativeModule.startObserving).toHaveBeenCalledTimes(2);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('iOS keeps its watch after an error in the background', () => {
  const {currentState} = AppState;
  AppState.currentState = 'background';
  DeviceEventEmitter.emit('geolocationError', {code: 2});
  jest.advanceTimersByTime(RESTART_DELAY_MS);
  AppState.currentState = currentState;
  expect(nativeModule.stopObserving).not.toHaveBeenCalled();
});

test('a watch that recovers from an error is not restarted', () => {
  DeviceEventEmitter.emit('geolocationError', {code: 2});
  emitFix(0);
  jest.advanceTimersByTime(RESTART_DELAY_MS);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(nativeModule.stopObserving).not.toHaveBeenCalled();
});

test('Android uses the location manager, which stops reliably', () => {
  expect(nativeModule.startObserving).toHaveBeenCalledWith(
    expect.objectContaining({forceLocationManager: true}),
  );
});

test('unsubscribing stops the receiver', () => {
  stopWatch();
  expect(nativeModule.stopObserving).toHaveBeenCalledTimes(1);
});

test('unsubscribing cancels a pending restart', () => {
  DeviceEventEmitter.emit('geolocationError', {code: 2});
  stopWatch();
  jest.advanceTimersByTime(RESTART_DELAY_MS);
  expect(nativeModule.startObserving).toHaveBeenCalledTimes(1);
});
