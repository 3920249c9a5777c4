// Coordinates and decoded fields are `float` (highp): `half` cannot hold a sample index or a 16-bit field on a phone.
// The texture is grey, which passes unchanged through a conversion between sRGB and Display P3.
import {
  GROUND_CM_OFFSET,
  HARDNESS_OFFSET,
  RANGE_CM_OFFSET,
  SAMPLE_COUNT_OFFSET,
  SAMPLES_OFFSET,
  WEED_HEIGHT_OFFSET,
  WEED_STEP_M,
} from '../../../services/echogram/echoTile';

const COMMON_SKSL = `
// One texture, with linear and with nearest filtering: a GPU's linear filter can add part of the next byte.
uniform shader linearTile;
uniform shader nearestTile;
// Both ramps span x from 0 to 1.
uniform shader ramp;
uniform shader hardnessRamp;
uniform float4 background;
// At y = 0: below the transducer, or below the ping's ground when bottomLock is 1.
uniform float topM;
uniform float bottomLock;
uniform float metresPerDp;
uniform float gainFactor;
uniform float noiseLevel;

float readSample(float position, float row) {
  return float(linearTile.eval(float2(${SAMPLES_OFFSET}.0 + position, row + 0.5)).r);
}

float readByte(float offset, float row) {
  return floor(float(nearestTile.eval(float2(offset, row) + 0.5).r) * 255.0 + 0.5);
}

float readUint16(float offset, float row) {
  return readByte(offset, row) * 256.0 + readByte(offset + 1.0, row);
}

float readGroundM(float row) {
  return readUint16(${GROUND_CM_OFFSET}.0, row) * 0.01;
}

// Returns the echo level at y, the coverage (0 outside the ping's own range) and the sample count.
float3 readEcho(float row, float y) {
  float rangeM = readUint16(${RANGE_CM_OFFSET}.0, row) * 0.01;
  float sampleCount = readUint16(${SAMPLE_COUNT_OFFSET}.0, row);
  float originM = bottomLock > 0.5 ? readGroundM(row) : 0.0;
  float fraction = (originM + topM + y * metresPerDp) / max(rangeM, 0.01);
  float position = fraction * sampleCount;
  float last = max(sampleCount - 0.5, 0.5);
  // Two filtered reads average the neighbouring samples, which calms speckle and aliasing.
  float level = 0.5 * (
    readSample(clamp(position - 0.5, 0.5, last), row) +
    readSample(clamp(position + 0.5, 0.5, last), row));
  float coverage = step(0.5, sampleCount) * step(0.0, fraction) * step(fraction, 1.0);
  // Bottom lock cannot position a ping that has no depth.
  coverage *= 1.0 - bottomLock * step(originM, 0.0);
  // The echo fades out over the end of the range instead of stopping at a hard edge.
  return float3(level * (1.0 - 0.75 * smoothstep(0.88, 1.0, fraction)), coverage, sampleCount);
}

float adjustLevel(float level) {
  float passFraction = smoothstep(noiseLevel - 0.1, noiseLevel + 0.1, level);
  return level * gainFactor * mix(0.45, 1.0, passFraction);
}
`;

/** x is 0 at the left edge of the tile's first ping. */
export const COLUMNS_SKSL = `${COMMON_SKSL}
uniform float columnWidth;
uniform float stripTop;
// Its alpha is 0 when weed is not marked.
uniform float4 weedFill;
uniform float4 weedEdge;

// The y of the weed's top and of its base.
float2 readWeed(float row) {
  float heightM = readByte(${WEED_HEIGHT_OFFSET}.0, row) * ${WEED_STEP_M};
  float baseM = (1.0 - bottomLock) * readGroundM(row) - topM;
  return float2(baseM - heightM, baseM) / metresPerDp;
}

// A tint with stems and an edge, so that weed shows without its colour. The stems' period divides the width of a tile.
half4 markWeed(half4 color, float2 point, float row, float blend) {
  float2 previous = readWeed(row);
  float2 current = readWeed(row + 1.0);
  float2 weed = mix(previous, current, blend);
  float slope = (current.x - previous.x) / columnWidth;
  float below = point.y - weed.x;
  float coverage = clamp(below + 0.5, 0.0, 1.0) * clamp(weed.y - point.y - 0.5, 0.0, 1.0);
  float sway = 1.2 * sin((weed.y - point.y) * 0.22);
  float stem = 1.0 - smoothstep(0.3, 1.0, abs(mod(point.x + sway, 6.0) - 3.0));
  float edge = 1.0 - smoothstep(1.0, 2.0, below / length(float2(1.0, slope)));
  half3 tinted = mix(color.rgb, half3(weedFill.rgb), 0.78);
  half3 marked = mix(tinted, half3(weedEdge.rgb), half(max(edge, 0.4 * stem)));
  return half4(mix(color.rgb, marked, half(coverage)), color.a);
}

half4 main(float2 point) {
  float column = point.x / columnWidth;
  float row = floor(column);
  if (point.y >= stripTop) {
    float hardness = readByte(${HARDNESS_OFFSET}.0, row + 1.0);
    return hardness < 0.5 || point.y < stripTop + 1.0
      ? half4(background)
      : hardnessRamp.eval(float2((hardness - 1.0) / 254.0, 0.0));
  }
  // Each of the two pings is placed by its own range before they are blended.
  float3 previous = readEcho(row, point.y);
  float3 current = readEcho(row + 1.0, point.y);
  float2 weights = float2(previous.y, current.y) * float2(1.0 - fract(column), fract(column));
  float coverage = weights.x + weights.y;
  float level = dot(float2(previous.x, current.x), weights) / max(coverage, 0.001);
  // Interference lasts one ping, so the noise filter leans towards the weaker of the two.
  float rejection = min(1.0, 3.0 * noiseLevel) * previous.y * current.y;
  level = mix(level, min(previous.x, current.x), rejection);
  half4 color = ramp.eval(float2(adjustLevel(level), 0.0));
  if (weedFill.a > 0.0) {
    color = markWeed(color, point, row, fract(column));
  }
  // Hatching marks what the sonar did not measure. Its period divides the width of a tile.
  float hatch = 1.0 - smoothstep(0.4, 1.0, abs(mod(point.x + point.y, 8.0) - 4.0));
  float isPinged = step(0.5, current.z);
  half4 blank = mix(half4(background), ramp.eval(float2(0.3, 0.0)), half(0.3 * hatch * isPinged));
  return mix(blank, color, half(coverage));
}
`;

/** One ping, as wide at each depth as its echo is strong. x is 0 at the centre line. */
export const SCOPE_SKSL = `${COMMON_SKSL}
uniform float halfWidth;
uniform float pingRow;

half4 main(float2 point) {
  float3 echo = readEcho(pingRow, point.y);
  float level = adjustLevel(echo.x);
  float extent = smoothstep(0.1, 0.75, level) * halfWidth;
  float coverage = echo.y * clamp(extent - abs(point.x) + 0.5, 0.0, 1.0);
  return mix(half4(background), ramp.eval(float2(level, 0.0)), half(coverage));
}
`;
