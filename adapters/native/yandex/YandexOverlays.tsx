import {memo, type ReactElement} from 'react';
import {PixelRatio} from 'react-native';
import {Marker, Polygon, Polyline} from 'react-native-yamap-plus';
import {useStore} from 'zustand';

import {type MapPin, type MapShapes, SHAPE_LAYER_NAMES} from '../../map';
import {type MapContentProps, NO_SHAPES} from '../../mapContent';

const LAYERS = [...SHAPE_LAYER_NAMES, 'pins', 'boat'] as const;
type LayerName = (typeof LAYERS)[number];

/** More than any layer holds, and small enough for exact 32-bit floats. */
const Z_INDEXES_PER_LAYER = 100_000;
const FIRST_LINE_Z_INDEX = Z_INDEXES_PER_LAYER / 2;

/** Never 0, which the iOS views take for "unchanged". */
function getZIndex(layer: LayerName, index: number): number {
  return (LAYERS.indexOf(layer) + 1) * Z_INDEXES_PER_LAYER + index;
}

// `handled={false}` passes taps on to the map, because the app does its own hit testing.

const Shapes = memo(function Shapes({
  layer,
  shapes: {polygons, lines},
}: {
  layer: LayerName;
  shapes: MapShapes;
}): ReactElement {
  return (
    <>
      {polygons.map(({id, points, holes, color, zIndex}, index) => (
        <Polygon
          key={id}
          points={points}
          innerRings={holes}
          fillColor={color}
          strokeWidth={0}
          zIndex={getZIndex(layer, zIndex ?? index)}
          handled={false}
        />
      ))}
      {lines
        .filter(line => line.points.length > 1)
        .map(({id, points, color, widthDp, dashDp, zIndex}, index) => (
          <Polyline
            // iOS ignores a change of the dashes back to 0.
            key={`${id}:${dashDp}`}
            points={points}
            strokeColor={color}
            strokeWidth={widthDp}
            dashLength={dashDp}
            gapLength={dashDp}
            zIndex={getZIndex(layer, FIRST_LINE_Z_INDEX + (zIndex ?? index))}
            handled={false}
          />
        ))}
    </>
  );
});

const Pin = memo(function Pin({
  layer,
  pin: {position, icon, rotationDeg, zIndex},
}: {
  layer: LayerName;
  pin: MapPin;
}): ReactElement {
  return (
    <Marker
      point={position}
      source={{uri: icon.uri}}
      // MapKit draws one image pixel per screen pixel.
      scale={(icon.sizeDp * PixelRatio.get()) / icon.sizePx}
      anchor={icon.anchor}
      rotated={rotationDeg !== null}
      heading={rotationDeg ?? 0}
      zIndex={getZIndex(layer, zIndex)}
      handled={false}
    />
  );
});

/** Renders no wrapper view, because the native map accepts shapes only as its direct children. */
export const YandexOverlays = memo(function YandexOverlays({
  store,
}: MapContentProps): ReactElement {
  const {shapeLayers, pins, boat} = useStore(store);
  return (
    <>
      {SHAPE_LAYER_NAMES.map(name => (
        <Shapes
          key={name}
          layer={name}
          shapes={shapeLayers[name] ?? NO_SHAPES}
        />
      ))}
      {pins.map(pin => (
        <Pin key={pin.id} layer="pins" pin={pin} />
      ))}
      {boat && <Pin layer="boat" pin={boat} />}
    </>
  );
});
