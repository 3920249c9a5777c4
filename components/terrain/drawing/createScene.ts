import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type ImageInfo,
  type SkImage,
  type SkPaint,
  type SkPath,
  type SkRuntimeEffect,
  type SkShader,
} from '@shopify/react-native-skia';
import {range, tickStep} from 'd3-array';
import {PixelRatio} from 'react-native';

import type {BandScale} from '../../../models/depthLayer';
import type {Coordinates} from '../../../models/depthMap';
import {createProjection} from '../../../models/geometry';
import type {AreaOutline, MapAreaKind} from '../../../models/mapArea';
import type {Terrain} from '../../../services/terrain/buildTerrain';
import type {HeightField} from '../../../services/terrain/heightField';
import type {MapColors} from '../../../stylesheets/mapColors';
import type {DrawingScope} from '../../echogram/drawing/DrawingScope';
import {createPath} from '../../map/offline/skiaResources';
import {BOTTOM_SHADER_SOURCE} from './bottomShader';

/** Along the water's longer side. */
const GRID_CELL_COUNT = 12;
/** How far the grid reaches, in lengths of the water. */
const GRID_REACH = 6;

export interface SceneInput {
  terrain: Terrain;
  scale: BandScale;
  areas: readonly AreaOutline[];
  colors: MapColors;
}

/** The Skia objects that no camera changes. Plain data and host objects only, so that a worklet can capture it. */
export interface TerrainScene {
  effect: SkRuntimeEffect;
  textures: SkShader[];
  /** They follow those of `listViewUniforms`. */
  uniforms: number[];
  /** The painted area, which is drawn on the grid as the bottom's shadow. */
  footprint: SkImage;
  /** The paths are in metres from the map's origin. */
  grid: SkPath;
  shorelines: SkPath[];
  islands: SkPath[];
  paints: Record<
    | 'grid'
    | 'footprint'
    | 'water'
    | 'land'
    | 'bank'
    | 'line'
    | 'lineCasing'
    | 'text'
    | 'textHalo',
    SkPaint
  >;
}

function createImage(
  scope: DrawingScope,
  bytes: Uint8Array,
  info: ImageInfo,
): SkImage {
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImage(info, data, bytes.length / info.height);
  data.dispose();
  if (!image) {
    throw new Error(`Cannot create a ${info.width}×${info.height} image`);
  }
  return scope.add(image);
}

function createTexture(
  scope: DrawingScope,
  rgba: Uint8Array,
  width: number,
): SkShader {
  const image = createImage(scope, rgba, {
    width,
    height: rgba.length / 4 / width,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Opaque,
  });
  return scope.add(
    image.makeShaderOptions(
      TileMode.Clamp,
      TileMode.Clamp,
      FilterMode.Nearest,
      MipmapMode.None,
    ),
  );
}

function listGridLines({
  minX,
  minY,
  columnCount,
  rowCount,
  spacingM,
}: HeightField): Coordinates[] {
  const lengthM = Math.max(columnCount, rowCount) * spacingM;
  const reachM = GRID_REACH * lengthM;
  return range(-reachM, reachM, tickStep(0, lengthM, GRID_CELL_COUNT)).flatMap(
    offsetM => [
      [minX + offsetM, minY - reachM, minX + offsetM, minY + reachM],
      [minX - reachM, minY + offsetM, minX + reachM, minY + offsetM],
    ],
  );
}

/** `scope` owns every object of the result. */
export function createScene(
  scope: DrawingScope,
  {terrain: {field, pixels, map}, scale, areas, colors}: SceneInput,
): TerrainScene {
  const effect = Skia.RuntimeEffect.Make(BOTTOM_SHADER_SOURCE);
  if (!effect) {
    throw new Error('Cannot compile the bottom shader');
  }
  const palette = scale.colors.flatMap(color =>
    Array.from(Skia.Color(color), channel => Math.round(255 * channel)),
  );
  const {project} = createProjection(map.origin);
  const createOutlines = (kind: MapAreaKind): SkPath[] =>
    areas
      .filter(area => area.kind === kind)
      .map(({corners}) =>
        scope.add(Skia.Path.Polygon(corners.map(project), true)),
      );
  return {
    effect: scope.add(effect),
    textures: [
      createTexture(scope, new Uint8Array(pixels.buffer), field.columnCount),
      createTexture(scope, new Uint8Array(palette), scale.colors.length),
    ],
    uniforms: [
      field.minX,
      field.minY,
      field.spacingM,
      field.maxDepthM,
      scale.interval,
      Math.round(scale.levels[0] / scale.interval),
      map.majorStep,
      PixelRatio.get(),
      ...[
        colors.minorContour,
        colors.majorContour,
        colors.interpolated,
        colors.relief.shadow,
      ].flatMap(color => Array.from(Skia.Color(color))),
    ],
    footprint: createImage(scope, field.paintedMask, {
      width: field.columnCount,
      height: field.rowCount,
      colorType: ColorType.Alpha_8,
      alphaType: AlphaType.Premul,
    }),
    grid: scope.add(createPath(listGridLines(field))),
    shorelines: createOutlines('shoreline'),
    islands: createOutlines('island'),
    paints: {
      grid: scope.createPaint({color: colors.majorGridLine, strokeWidth: 0}),
      footprint: scope.createPaint({color: colors.majorGridLine, opacity: 0.8}),
      water: scope.createPaint({color: colors.water}),
      land: scope.createPaint({color: colors.land}),
      bank: scope.createPaint({color: colors.bank, strokeWidth: 1.5}),
      line: scope.createPaint({color: colors.spot, strokeWidth: 1.5}),
      lineCasing: scope.createPaint({color: colors.outline, strokeWidth: 3.5}),
      text: scope.createPaint({color: colors.labelText}),
      textHalo: scope.createPaint({
        color: colors.labelBackground,
        strokeWidth: 3,
      }),
    },
  };
}
