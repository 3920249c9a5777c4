import {Group, Path, Picture} from '@shopify/react-native-skia';
import {memo, useEffect, useState, type ReactElement} from 'react';
import {useDerivedValue, type SharedValue} from 'react-native-reanimated';
import {useStore} from 'zustand';

import type {DepthLayer} from '../../../models/depthLayer';
import type {MapCamera} from '../../../models/mapCamera';
import {clamp} from '../../../models/math';
import {useChartSpace} from './chartSpace';
import {DepthDrawing, type TileDrawing} from './DepthDrawing';
import {Hatching} from './Hatching';

const MINOR_CONTOUR_WIDTH_DP = 0.7;
const MAJOR_CONTOUR_WIDTH_DP = 1;
/** Zoomed out beyond this scale, contours get thinner so that they do not cover the bands. */
const FULL_WIDTH_METRES_PER_DP = 1.5;
const MIN_WIDTH_FRACTION = 0.3;

interface Props {
  camera: SharedValue<MapCamera>;
  layer: DepthLayer;
  tiles: TileDrawing[];
}

export function TileGroup({camera, layer, tiles}: Props): ReactElement {
  const {transform, unitsPerDp} = useChartSpace(camera, layer.origin);
  const widthUnit = useDerivedValue(
    () =>
      unitsPerDp.get() *
      clamp(FULL_WIDTH_METRES_PER_DP / unitsPerDp.get(), MIN_WIDTH_FRACTION, 1),
  );
  const minorWidth = useDerivedValue(
    () => widthUnit.get() * MINOR_CONTOUR_WIDTH_DP,
  );
  const majorWidth = useDerivedValue(
    () => widthUnit.get() * MAJOR_CONTOUR_WIDTH_DP,
  );

  return (
    <Group transform={transform}>
      {tiles.map(({key, bandsPicture}) => (
        <Picture key={key} picture={bandsPicture} />
      ))}
      {/* A faded patch would look like a lit hump. */}
      <Group antiAlias={false}>
        <Hatching color={layer.interpolatedColor} unitsPerDp={unitsPerDp} />
        {tiles.map(({key, paths}) => (
          <Path key={key} path={paths.interpolatedArea} />
        ))}
      </Group>
      <Group
        style="stroke"
        strokeJoin="bevel"
        strokeWidth={minorWidth}
        color={layer.minorContourColor}>
        {tiles.map(({key, paths}) => (
          <Path key={key} path={paths.minorContours} />
        ))}
      </Group>
      <Group
        style="stroke"
        strokeJoin="bevel"
        strokeWidth={majorWidth}
        color={layer.majorContourColor}>
        {tiles.map(({key, paths}) => (
          <Path key={key} path={paths.majorContours} />
        ))}
      </Group>
    </Group>
  );
}

export const DepthTiles = memo(function DepthTiles({
  camera,
  depthLayer,
}: {
  camera: SharedValue<MapCamera>;
  depthLayer: DepthLayer | null;
}): ReactElement | null {
  const [drawing] = useState(() => new DepthDrawing());
  useEffect(() => void drawing.update(depthLayer), [drawing, depthLayer]);
  useEffect(() => () => void drawing.update(null), [drawing]);
  const {layer, tiles} = useStore(drawing.store);
  return layer && <TileGroup camera={camera} layer={layer} tiles={tiles} />;
});
