import type {ComponentType} from 'react';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {
  MapLayer,
  MapPin,
  MapRenderer,
  MapShapes,
  ShapeLayers,
} from './map';

export const NO_SHAPES: MapShapes = {polygons: [], lines: []};

export interface MapContent {
  layer: MapLayer;
  shapeLayers: ShapeLayers;
  pins: MapPin[];
  boat: MapPin | null;
}

export interface MapContentProps {
  store: StoreApi<MapContent>;
}

/** A renderer that collects its setter calls in a store, which `View` draws. */
export function createMapRenderer<ViewProps>(
  View: ComponentType<ViewProps & MapContentProps>,
): MapRenderer<ViewProps> & MapContentProps {
  const store = createStore<MapContent>(() => ({
    layer: 'map',
    shapeLayers: {},
    pins: [],
    boat: null,
  }));
  const getOtherPins = (id: string): MapPin[] =>
    store.getState().pins.filter(pin => pin.id !== id);
  const setShapes: MapRenderer['setShapes'] = (layerName, shapes) =>
    store.setState(({shapeLayers}) => ({
      shapeLayers: {...shapeLayers, [layerName]: shapes},
    }));

  return {
    store,
    MapView: props => <View {...props} store={store} />,
    addPin: pin => store.setState({pins: [...getOtherPins(pin.id), pin]}),
    removePin: id => store.setState({pins: getOtherPins(id)}),
    setTrack: track => setShapes('track', track),
    setBoat: boat => store.setState({boat}),
    setLayer: layer => store.setState({layer}),
    setShapes,
  };
}
