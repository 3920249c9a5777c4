import {YamapInstance} from 'react-native-yamap-plus';

import type {MapRenderer, OnlineMapAdapter} from '../../map';
import {createMapContent} from '../../mapContent';
import type {YandexSettings} from '../buildSettings';
import {YandexMapView} from './YandexMapView';

function createRenderer(): MapRenderer {
  const {store, setters} = createMapContent();
  return {
    ...setters,
    MapView: props => <YandexMapView {...props} store={store} />,
  };
}

export function createYandexAdapter({
  apiKey,
  hasSatellite,
}: YandexSettings): OnlineMapAdapter {
  let initialization: Promise<void> | null = null;
  return {
    hasSatellite,
    createRenderer,
    initialize: () => {
      // MapKit throws when its key is set twice, so only a failed attempt is repeated.
      initialization ??= YamapInstance.init(apiKey).catch(error => {
        initialization = null;
        throw error;
      });
      return initialization;
    },
  };
}
