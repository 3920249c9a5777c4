import 'react-native-get-random-values';

import {registerRootComponent} from 'expo';

import {createNativeAdapters} from './adapters/native/createNativeAdapters';
import {App} from './App';
import {createNotificationTranslator} from './components/alerts/createNotificationTranslator';
import {ServiceHost} from './services/ServiceHost';

const adapters = createNativeAdapters();
const host = new ServiceHost({
  ...adapters,
  notificationTranslator: createNotificationTranslator(adapters.phone),
});

registerRootComponent(() => <App host={host} />);
