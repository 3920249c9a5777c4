import 'react-native-get-random-values';

import {registerRootComponent} from 'expo';

import {createNativeAdapters} from './adapters/native/createNativeAdapters';
import {App} from './App';
import {ServiceHost} from './services/ServiceHost';

const host = new ServiceHost(createNativeAdapters());

registerRootComponent(() => <App host={host} />);
