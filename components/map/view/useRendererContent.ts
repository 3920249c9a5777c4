import {useEffect, useLayoutEffect, useRef} from 'react';

import {
  SHAPE_LAYER_NAMES,
  type MapPin,
  type MapRenderer,
  type ShapeLayers,
} from '../../../adapters/map';
import {NO_SHAPES, type MapContent} from '../../../adapters/mapContent';

export type RendererContent = Omit<MapContent, 'layer'>;

function arePinsEqual(first: MapPin, second: MapPin | undefined): boolean {
  return (
    first.icon === second?.icon &&
    first.rotationDeg === second.rotationDeg &&
    first.position.lat === second.position.lat &&
    first.position.lon === second.position.lon
  );
}

/** Passes on each part of the content when it changes. */
export function useRendererContent(
  renderer: Omit<MapRenderer, 'MapView'>,
  {shapeLayers, pins, boat}: RendererContent,
): void {
  useEffect(() => renderer.setBoat(boat), [renderer, boat]);

  const previousLayers = useRef<ShapeLayers>({});
  useEffect(() => {
    for (const name of SHAPE_LAYER_NAMES) {
      if (shapeLayers[name] === previousLayers.current[name]) {
        continue;
      }
      const shapes = shapeLayers[name] ?? NO_SHAPES;
      if (name === 'track') {
        renderer.setTrack(shapes);
      } else {
        renderer.setShapes(name, shapes);
      }
    }
    previousLayers.current = shapeLayers;
  }, [renderer, shapeLayers]);

  const addedPins = useRef(new Map<string, MapPin>());
  // Before the paint, because this render already holds the pins' captions.
  useLayoutEffect(() => {
    const previousPins = addedPins.current;
    addedPins.current = new Map(pins.map(pin => [pin.id, pin]));
    for (const id of previousPins.keys()) {
      if (!addedPins.current.has(id)) {
        renderer.removePin(id);
      }
    }
    for (const pin of pins) {
      if (!arePinsEqual(pin, previousPins.get(pin.id))) {
        renderer.addPin(pin);
      }
    }
  }, [renderer, pins]);
}
