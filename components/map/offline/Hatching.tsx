import {Shader, Skia} from '@shopify/react-native-skia';
import {useState, type ReactElement} from 'react';
import {useDerivedValue, type SharedValue} from 'react-native-reanimated';

/** Measured along either axis. */
export const HATCH_PERIOD_DP = 7;
export const HATCH_WIDTH_DP = 1;

// A repeating gradient would have too little precision on a phone's GPU, far from the origin.
const SOURCE = `
uniform float4 color;
uniform float unitsPerDp;

const float PERIOD_DP = ${HATCH_PERIOD_DP.toFixed(1)};
const float WIDTH_DP = ${HATCH_WIDTH_DP.toFixed(1)};
// A dark edge shows each line on the palest bands too.
const float EDGE_ALPHA = 0.1;

float getLineCoverage(float offsetDp) {
  return saturate(0.5 + WIDTH_DP - 2.0 * abs(offsetDp));
}

half4 main(float2 point) {
  float phase = fract((point.x + point.y) / (unitsPerDp * PERIOD_DP));
  float offsetDp = (phase - 0.3) * PERIOD_DP / sqrt(2.0);
  float alpha = color.a * getLineCoverage(offsetDp);
  float edgeAlpha = EDGE_ALPHA * getLineCoverage(offsetDp - WIDTH_DP);
  return half4(color.rgb * alpha, alpha + edgeAlpha);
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
