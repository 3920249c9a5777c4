import 'react-native-get-random-values';

import {registerRootComponent} from 'expo';

import {createNativeAdapters} from './adapters/native/createNativeAdapters';
import {App} from './App';

const adapters = createNativeAdapters();

registerRootComponent(() => <App adapters={adapters} />);
