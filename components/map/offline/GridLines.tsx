import {Fill, Shader, Skia} from '@shopify/react-native-skia';
import {memo, type ReactElement} from 'react';
import {useDerivedValue, type SharedValue} from 'react-native-reanimated';

import {
  getMetresPerDp,
  getNorthAngle,
  toScreenOffset,
  type MapCamera,
} from '../../../models/mapCamera';
import type {MapColors} from '../../../stylesheets/mapColors';

const CELLS_PER_MAJOR_LINE = 5;

const GRID_EFFECT = Skia.RuntimeEffect.Make(`
uniform float2 origin;
uniform float2 east;
uniform float spacing;
uniform float4 background;
uniform float4 minorColor;
uniform float4 majorColor;

float getCoverage(float2 point, float period) {
  float2 distances = abs(fract(point / period + 0.5) - 0.5) * period;
  float fade = smoothstep(8.0, 24.0, period);
  return fade * (1.0 - smoothstep(0.25, 0.75, min(distances.x, distances.y)));
}

half4 main(float2 position) {
  float2 south = float2(-east.y, east.x);
  float2 point = float2(dot(position, east), dot(position, south)) - origin;
  float4 color = mix(background, minorColor, getCoverage(point, spacing));
  float major = getCoverage(point, spacing * ${CELLS_PER_MAJOR_LINE}.0);
  return half4(mix(color, majorColor, major));
}`);

interface Props {
  camera: SharedValue<MapCamera>;
  spacingM: number;
  colors: MapColors;
}

function toUniform(color: string): number[] {
  return Array.from(Skia.Color(color));
}

/** Memoised, because new colour arrays restart the derived value. */
export const GridLines = memo(function GridLines({
  camera,
  spacingM,
  colors,
}: Props): ReactElement | null {
  const background = toUniform(colors.background);
  const minorColor = toUniform(colors.minorGridLine);
  const majorColor = toUniform(colors.majorGridLine);
  const uniforms = useDerivedValue(() => {
    const {lat, lon, zoom} = camera.get();
    // A fixed anchor nearby keeps the lines at fixed positions while the camera moves.
    const anchor = {lat: Math.round(lat * 4) / 4, lon: Math.round(lon), zoom};
    const spacing = spacingM / getMetresPerDp(anchor);
    const period = spacing * CELLS_PER_MAJOR_LINE;
    const {x, y} = toScreenOffset({lat, lon, zoom}, anchor);
    const origin = [x % period, y % period];
    const angle = getNorthAngle(camera.get());
    const east = [Math.cos(angle), Math.sin(angle)];
    return {origin, east, spacing, background, minorColor, majorColor};
  });
  return (
    GRID_EFFECT && (
      <Fill>
        <Shader source={GRID_EFFECT} uniforms={uniforms} />
      </Fill>
    )
  );
});
