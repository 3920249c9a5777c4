import {useEffect, useState} from 'react';

import type {Insets} from '../../../models/mapCamera';
import type {Bounds, Position} from '../../../models/position';
import {MapViewport} from './MapViewport';

interface Options {
  initialFocus: 'content' | 'boat';
  contentBounds: Bounds | null;
  /** For a map whose controls never move. */
  insets?: Insets;
  boatPosition?: Position | null;
  /** The heading that points up. Null is north up, and undefined keeps the last one. */
  headingDeg?: number | null;
}

export function useMapViewport({
  initialFocus,
  contentBounds,
  insets,
  boatPosition = null,
  headingDeg,
}: Options): MapViewport {
  const [viewport] = useState(
    () => new MapViewport({type: initialFocus}, insets),
  );
  useEffect(() => {
    viewport.setLayout('boatPosition', boatPosition);
    if (headingDeg !== undefined) {
      viewport.setLayout('headingDeg', headingDeg);
    }
    viewport.setLayout('contentBounds', contentBounds);
  }, [viewport, boatPosition, headingDeg, contentBounds]);
  return viewport;
}
