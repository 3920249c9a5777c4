jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Each export is a getter that calls `require`, which is slow under Jest, so this reads each one once.
jest.mock('react-native', () => {
  const values = Object.create(null);
  return new Proxy(jest.requireActual('react-native'), {
    get: (reactNative, name) => (values[name] ??= reactNative[name]),
  });
});

// React's development build captures a stack for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

// React keeps the clock that it finds on loading, and captures a stack for the first 10,000 elements of each second.
// A constant clock limits that to the first 10,000 elements, and makes its scheduling independent of the machine's load.
globalThis.performance = {now: () => 0};
require('react-test-renderer');
// Unlike the preset's mock function, this does not record every call.
globalThis.performance = {now: Date.now};
