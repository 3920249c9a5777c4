import {YamapInstance} from 'react-native-yamap-plus';

import type {MapViewProps, OnlineMapAdapter} from '../../map';
import {createMapRenderer} from '../../mapContent';
import type {YandexSettings} from '../buildSettings';
import {YandexMapView} from './YandexMapView';

export function createYandexAdapter({
  apiKey,
  hasSatellite,
}: YandexSettings): OnlineMapAdapter {
  let initialization: Promise<void> | null = null;
  return {
    hasSatellite,
    createRenderer: () => createMapRenderer<MapViewProps>(YandexMapView),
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
