import {
  MAX_COVERAGE_CODE,
  MAX_DEPTH_CODE,
} from '../../../services/terrain/buildTerrain';
import type {TerrainView} from '../../../services/terrain/terrainCamera';
import {HATCH_PERIOD_DP, HATCH_WIDTH_DP} from '../../map/offline/Hatching';

/**
 * Colours each pixel from the depth texture, so that bands, contours, light and the painted edge
 * keep the grid's detail on a coarse mesh. Its coordinates are metres from the map's origin.
 */
export const BOTTOM_SHADER_SOURCE = `
uniform shader nodes;
uniform shader palette;

uniform float2 forward;
uniform float cosTilt;
uniform float dropPerM;
uniform float exaggeration;
uniform float dpPerM;

uniform float2 firstNode;
uniform float spacingM;
uniform float maxDepthM;
uniform float intervalM;
uniform float firstBand;
uniform float majorStep;
uniform float pxPerDp;
uniform float4 minorColor;
uniform float4 majorColor;
uniform float4 interpolatedColor;
uniform float4 shadeColor;

// In the camera's frame: from the left, a little behind the viewer, and above.
const float3 LIGHT = float3(-0.58, -0.24, 0.78);

// The depth, the painted and the measured coverage, and 1 where there is a depth.
float4 readNode(float2 node) {
  float3 bytes = floor(float3(nodes.eval(node + 0.5).rgb) * 255.0 + 0.5);
  float code = bytes.r + 256.0 * bytes.g;
  float painted = floor((bytes.b + 0.5) / 16.0);
  float2 coverage = float2(painted, bytes.b - 16.0 * painted) - ${MAX_COVERAGE_CODE / 2};
  return float4(max(code - 1.0, 0.0) * maxDepthM / ${MAX_DEPTH_CODE - 1}.0, coverage, min(code, 1.0));
}

float4x4 readRow(float2 node) {
  return float4x4(readNode(node - float2(1, 0)), readNode(node), readNode(node + float2(1, 0)), float4(0));
}

// A quadratic B-spline, whose slope is continuous. The GPU's own filter has too few bits.
float4 getWeights(float t) {
  return float4(0.5 * (0.5 - t) * (0.5 - t), 0.75 - t * t, 0.5 * (0.5 + t) * (0.5 + t), 0);
}

float4 getSlopeWeights(float t) {
  return float4(t - 0.5, -2.0 * t, t + 0.5, 0) / spacingM;
}

float2 toCameraFrame(float east, float north) {
  return float2(east * forward.y - north * forward.x, east * forward.x + north * forward.y);
}

// SkSL has no fwidth, so this derives a value's change per dp from its gradient and the bottom's.
float getChangePerDp(float2 gradient, float2 slope) {
  float facing = max(abs(cosTilt - slope.y * dropPerM), 0.3 * cosTilt);
  float vertical = gradient.y / facing;
  return max(length(float2(gradient.x + vertical * slope.x * dropPerM, vertical)) / dpPerM, 1e-6);
}

float getStepCoverage(float distanceDp) {
  return saturate(0.5 + distanceDp * pxPerDp);
}

// The period is a power of two, so that the lines stay on the ground during a pinch.
float getHatchCoverage(float2 point, float2 slope) {
  float periodM = exp2(floor(0.5 + log2(float(${HATCH_PERIOD_DP}) / (dpPerM * sqrt(cosTilt)))));
  float distanceM = abs(fract((point.x - point.y) / periodM) - 0.5) * periodM;
  float distanceDp = distanceM / getChangePerDp(toCameraFrame(1.0, -1.0), slope);
  return getStepCoverage(float(${HATCH_WIDTH_DP / 2}) - distanceDp);
}

float3 getBandColor(float depthM, float2 slope, float hatch) {
  float level = floor(depthM / intervalM + 0.5);
  float depthPerDp = getChangePerDp(slope, slope);
  float distanceDp = (depthM - level * intervalM) / depthPerDp;
  float3 color = mix(
    palette.eval(float2(level - firstBand - 0.5, 0.5)).rgb,
    palette.eval(float2(level - firstBand + 0.5, 0.5)).rgb,
    getStepCoverage(distanceDp));
  color = mix(color, interpolatedColor.rgb, interpolatedColor.a * hatch);
  bool isMajor = mod(level + 0.5, majorStep) < 1.0;
  float4 line = isMajor ? majorColor : minorColor;
  // Crowded contours fade, or they would cover the bands of a steep bank.
  float opacity = line.a * min(level, 1.0) * smoothstep(0.5, 4.0, intervalM / depthPerDp);
  return mix(color, line.rgb, opacity * getStepCoverage((isMajor ? 0.45 : 0.35) - abs(distanceDp)));
}

// Level ground keeps the map's colour.
float3 applyLight(float3 color, float2 slope) {
  float3 normal = normalize(float3(slope * exaggeration, 1));
  float light = dot(normal, LIGHT) / LIGHT.z - 1.0;
  float underside = smoothstep(0.9, 1.3, slope.y * dropPerM / cosTilt);
  float shade = max(0.5 * saturate(-light), 0.62 * underside);
  return mix(saturate(color * (1.0 + 0.6 * max(light, 0.0))), shadeColor.rgb, shade);
}

half4 main(float2 point) {
  float2 position = (point - firstNode) / spacingM;
  float2 node = floor(position + 0.5);
  if (readNode(node).w == 0.0) {
    return half4(0);
  }
  float2 offset = position - node;
  float4x4 south = readRow(node - float2(0, 1));
  float4x4 middle = readRow(node);
  float4x4 north = readRow(node + float2(0, 1));
  float4 weights = getWeights(offset.x);
  float4 slopeWeights = getSlopeWeights(offset.x);
  float4x4 rows = float4x4(south * weights, middle * weights, north * weights, float4(0));
  float4 value = rows * getWeights(offset.y);
  float4 northward = rows * getSlopeWeights(offset.y);
  float4 eastward =
    float4x4(south * slopeWeights, middle * slopeWeights, north * slopeWeights, float4(0)) * getWeights(offset.y);

  // The division leaves out the nodes without a depth.
  float depthM = value.x / value.w;
  float2 slope = toCameraFrame(eastward.x - depthM * eastward.w, northward.x - depthM * northward.w) / value.w;
  float edgeDp = value.y / getChangePerDp(toCameraFrame(eastward.y, northward.y), slope);
  float measuredDp = (value.z + 1.0) / getChangePerDp(toCameraFrame(eastward.z, northward.z), slope);

  float3 color = getBandColor(depthM, slope, getStepCoverage(-measuredDp) * getHatchCoverage(point, slope));
  color = mix(applyLight(color, slope), majorColor.rgb, majorColor.a * getStepCoverage(0.8 - edgeDp));
  return half4(float4(color, 1) * getStepCoverage(edgeDp));
}
`;

/** The shader's first uniforms, which change with the camera. */
export function listViewUniforms(view: TerrainView): number[] {
  'worklet';
  const {sinAzimuth, cosAzimuth, cosTilt, dropPerM, camera, dpPerM} = view;
  return [
    sinAzimuth,
    cosAzimuth,
    cosTilt,
    dropPerM,
    camera.exaggeration,
    dpPerM,
  ];
}
