import {createStore, type StoreApi} from 'zustand/vanilla';

import type {
  MapBoat,
  MapContentSetters,
  MapLayer,
  MapPin,
  MapShapes,
} from './map';

export const NO_SHAPES: MapShapes = {polygons: [], lines: []};

export interface MapContent<DepthLayer = MapShapes> {
  layer: MapLayer;
  depthMap: DepthLayer | null;
  track: MapShapes;
  rangeRings: MapShapes;
  route: MapShapes;
  pins: MapPin[];
  boat: MapBoat | null;
}

/** Collects a renderer's setter calls in a store that its `MapView` draws. */
export function createMapContent<DepthLayer = MapShapes>(): {
  store: StoreApi<MapContent<DepthLayer>>;
  setters: MapContentSetters<DepthLayer>;
} {
  const store = createStore<MapContent<DepthLayer>>(() => ({
    layer: 'map',
    depthMap: null,
    track: NO_SHAPES,
    rangeRings: NO_SHAPES,
    route: NO_SHAPES,
    pins: [],
    boat: null,
  }));
  const getOtherPins = (id: string): MapPin[] =>
    store.getState().pins.filter(pin => pin.id !== id);

  return {
    store,
    setters: {
      addPin: pin => store.setState({pins: [...getOtherPins(pin.id), pin]}),
      removePin: id => store.setState({pins: getOtherPins(id)}),
      setTrack: track => store.setState({track}),
      setBoat: boat => store.setState({boat}),
      setLayer: layer => store.setState({layer}),
      setRangeRings: rangeRings => store.setState({rangeRings}),
      setRoute: route => store.setState({route}),
      setDepthMap: depthMap => store.setState({depthMap}),
    },
  };
}
