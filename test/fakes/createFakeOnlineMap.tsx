import {View} from 'react-native';

import {createMapContent} from '../../adapters/mapContent';

/** An `OnlineMapAdapter` that records every call as `{name, parameter}`. Its view exposes its props to tests. */
export function createFakeOnlineMap({
  initialize = async () => {},
  hasSatellite = false,
} = {}) {
  const calls = [];
  const {store, setters} = createMapContent();

  const recordCalls = (name, method) => parameter => {
    calls.push({name, parameter});
    return method(parameter);
  };
  const createRenderer = () => ({
    MapView: props => <View testID="online-map" {...props} />,
    ...Object.fromEntries(
      Object.entries(setters).map(([name, setter]) => [
        name,
        recordCalls(name, setter),
      ]),
    ),
  });

  return {
    hasSatellite,
    initialize: recordCalls('initialize', initialize),
    createRenderer: recordCalls('createRenderer', createRenderer),
    calls,
    getContent: store.getState,
  };
}
