import {View} from 'react-native';

import {createMapRenderer} from '../../adapters/mapContent';

/** An `OnlineMapAdapter` that records every call as `{name, parameters}`. Its view exposes its props to tests. */
export function createFakeOnlineMap({
  initialize = async () => {},
  hasSatellite = false,
} = {}) {
  const calls = [];
  const {store, MapView, ...setters} = createMapRenderer(props => (
    <View testID="online-map" {...props} />
  ));

  const recordCalls =
    (name, method) =>
    (...parameters) => {
      calls.push({name, parameters});
      return method(...parameters);
    };
  const createRenderer = () => ({
    MapView,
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
