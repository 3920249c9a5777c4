import {Shader, Skia} from '@shopify/react-native-skia';
import {useState, type ReactElement} from 'react';
import {useDerivedValue, type SharedValue} from 'react-native-reanimated';

/** Measured along either axis. */
export const HATCH_PERIOD_DP = 7;
export const HATCH_WIDTH_DP = 1.2;

// A repeating gradient would have too little precision on a phone's GPU, far from the origin.
const SOURCE = `
uniform float4 color;
uniform float unitsPerDp;

half4 main(float2 point) {
  float periodDp = float(${HATCH_PERIOD_DP});
  float phase = fract((point.x + point.y) / (unitsPerDp * periodDp));
  float distanceDp = abs(phase - 0.5) * periodDp / sqrt(2.0);
  float alpha = color.a * saturate(0.5 + 2.0 * (float(${HATCH_WIDTH_DP / 2}) - distanceDp));
  return half4(color.rgb * alpha, alpha);
}`;

interface HatchingProps {
  color: string;
  /** Of the shape's coordinates; by default they are in dp. */
  unitsPerDp?: SharedValue<number>;
}

/** Fills its parent with diagonal lines, which keep their size on screen at any zoom. */
export function Hatching({color, unitsPerDp}: HatchingProps): ReactElement {
  const [effect] = useState(() => Skia.RuntimeEffect.Make(SOURCE));
  const channels = Array.from(Skia.Color(color));
  const uniforms = useDerivedValue(() => ({
    color: channels,
    unitsPerDp: unitsPerDp?.get() ?? 1,
  }));
  if (effect === null) {
    throw new Error('Skia rejected the hatching shader');
  }
  return <Shader source={effect} uniforms={uniforms} />;
}
