import {useEffect} from 'react';

import type {MapRenderer} from '../../../adapters/map';
import {NO_SHAPES} from '../../../adapters/mapContent';
import {ignoreCancellation} from '../../../models/cancellation';
import type {DepthLayer} from '../../../models/depthLayer';
import {Task} from '../../../services/common/Task';
import {
  simplifyDepthLayer,
  type VisibleArea,
} from '../../../services/map/simplifyShapes';

/** Gives `renderer` the part of `layer` in `area`. The previous shapes stay until the new ones are ready. */
export function useDepthShapes(
  renderer: MapRenderer,
  layer: DepthLayer | null,
  area: VisibleArea,
): void {
  useEffect(() => {
    if (!layer) {
      renderer.setShapes('depthMap', NO_SHAPES);
      return;
    }
    const task = new Task();
    simplifyDepthLayer(layer, area, task).then(
      shapes => renderer.setShapes('depthMap', shapes),
      ignoreCancellation,
    );
    return () => task.cancel();
  }, [renderer, layer, area]);
}
