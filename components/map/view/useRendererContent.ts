import {useEffect, useRef} from 'react';

import type {MapContentSetters, MapPin} from '../../../adapters/map';
import {NO_SHAPES, type MapContent} from '../../../adapters/mapContent';

export type RendererContent<DepthLayer> = Omit<MapContent<DepthLayer>, 'layer'>;

function arePinsEqual(first: MapPin, second: MapPin | undefined): boolean {
  return (
    first.icon === second?.icon &&
    first.rotationDeg === second.rotationDeg &&
    first.position.lat === second.position.lat &&
    first.position.lon === second.position.lon
  );
}

/** Passes on each part of `content` when it changes, and empties the renderer on unmount. */
export function useRendererContent<DepthLayer>(
  renderer: MapContentSetters<DepthLayer>,
  {depthMap, track, rangeRings, route, pins, boat}: RendererContent<DepthLayer>,
): void {
  useEffect(() => renderer.setDepthMap(depthMap), [renderer, depthMap]);
  useEffect(() => renderer.setTrack(track), [renderer, track]);
  useEffect(() => renderer.setRangeRings(rangeRings), [renderer, rangeRings]);
  useEffect(() => renderer.setRoute(route), [renderer, route]);
  useEffect(() => renderer.setBoat(boat), [renderer, boat]);

  const addedPins = useRef(new Map<string, MapPin>());
  useEffect(() => {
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

  useEffect(
    () => () => {
      renderer.setDepthMap(null);
      renderer.setTrack(NO_SHAPES);
      renderer.setRangeRings(NO_SHAPES);
      renderer.setRoute(NO_SHAPES);
      renderer.setBoat(null);
    },
    [renderer],
  );
}
