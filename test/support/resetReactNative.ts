// The first import registers the library's cleanup hook, which must be outside the `describe` of any batched file.
import '@testing-library/react-native';

import {DeviceEventEmitter, Dimensions} from 'react-native';

const INITIAL_DIMENSIONS = {
  window: Dimensions.get('window'),
  screen: Dimensions.get('screen'),
};

// React Native keeps these in module state, which outlives a test.
afterEach(() => {
  DeviceEventEmitter.emit('keyboardDidHide', {});
  Dimensions.set(INITIAL_DIMENSIONS);
});
