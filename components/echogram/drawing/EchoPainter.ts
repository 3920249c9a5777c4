import {
  Skia,
  type SkCanvas,
  type SkRuntimeEffect,
  type SkShader,
} from '@shopify/react-native-skia';

import {TILE_PING_COUNT} from '../../../services/echogram/echoTile';
import type {Palette} from '../../../stylesheets/palettes';
import {HARDNESS_STRIP_HEIGHT} from '../echogramLayout';
import {DrawingScope} from './DrawingScope';
import {COLUMNS_SKSL, SCOPE_SKSL} from './echoShaders';
import {
  getDrawnRange,
  getFocusIndex,
  getSceneX,
  type EchogramScene,
} from './scene';
import {TileTextures} from './TileTextures';

/** Powers of two between the lowest and the highest gain setting. */
const GAIN_OCTAVES = 1.4;
const MAX_NOISE_LEVEL = 0.6;
const SCOPE_PADDING = 2;

function compileEffect(source: string): SkRuntimeEffect {
  const effect = Skia.RuntimeEffect.Make(source);
  if (!effect) {
    throw new Error('Cannot compile an echogram shader');
  }
  return effect;
}

/** In the order of their declaration in the shaders' common part. */
function getCommonUniforms(scene: EchogramScene): number[] {
  const {topM, bottomM} = scene.depthWindow;
  return [
    ...Skia.Color(scene.palette.background),
    scene.isBottomLocked ? topM : topM - scene.transducerOffsetM,
    Number(scene.isBottomLocked),
    (bottomM - topM) / scene.layout.height,
    2 ** ((scene.gain - 0.5) * GAIN_OCTAVES),
    scene.noiseFilter * MAX_NOISE_LEVEL,
  ];
}

/** Draws echo columns and the A-scope. Range, gain and palette are applied on the GPU, so they cost no upload. */
export class EchoPainter {
  private readonly resources = new DrawingScope();
  private readonly textures = this.resources.add(new TileTextures());
  private readonly columnsEffect = this.resources.add(
    compileEffect(COLUMNS_SKSL),
  );
  private readonly scopeEffect = this.resources.add(compileEffect(SCOPE_SKSL));

  private readonly rampScope = this.resources.add(new DrawingScope());
  private ramps: {
    palette: Palette;
    shaders: SkShader[];
  } | null = null;

  drawColumns(
    canvas: SkCanvas,
    scene: EchogramScene,
    scope: DrawingScope,
  ): void {
    const {columnWidth, height} = scene.layout;
    const {startIndex, endIndex} = getDrawnRange(scene);
    const firstTile = Math.floor(startIndex / TILE_PING_COUNT);
    const lastTile = Math.floor((endIndex - 1) / TILE_PING_COUNT);
    const uniforms = [
      ...getCommonUniforms(scene),
      columnWidth,
      height - HARDNESS_STRIP_HEIGHT,
      ...Skia.Color(scene.showsWeed ? scene.palette.weed.fill : 'transparent'),
      ...Skia.Color(scene.palette.weed.edge),
    ];
    const bounds = {x: 0, y: 0, width: TILE_PING_COUNT * columnWidth, height};
    const paint = scope.createPaint({});
    // Antialiased edges would show as seams between the tiles.
    paint.setAntiAlias(false);
    for (let tileIndex = firstTile; tileIndex <= lastTile; tileIndex++) {
      paint.setShader(
        scope.add(
          this.columnsEffect.makeShaderWithChildren(
            uniforms,
            this.getChildren(scene, tileIndex),
          ),
        ),
      );
      canvas.save();
      canvas.translate(getSceneX(scene, tileIndex * TILE_PING_COUNT), 0);
      canvas.drawRect(bounds, paint);
      canvas.restore();
    }
    this.textures.retain(firstTile, lastTile);
  }

  drawScope(canvas: SkCanvas, scene: EchogramScene, scope: DrawingScope): void {
    const {width, plotWidth, height} = scene.layout;
    const halfWidth = (width - plotWidth) / 2;
    const index = Math.max(0, getFocusIndex(scene));
    const shader = scope.add(
      this.scopeEffect.makeShaderWithChildren(
        [
          ...getCommonUniforms(scene),
          halfWidth - SCOPE_PADDING,
          (index % TILE_PING_COUNT) + 1,
        ],
        this.getChildren(scene, Math.floor(index / TILE_PING_COUNT)),
      ),
    );
    canvas.save();
    canvas.translate(plotWidth + halfWidth, 0);
    canvas.drawRect(
      {x: -halfWidth, y: 0, width: 2 * halfWidth, height},
      scope.createPaint({shader}),
    );
    canvas.restore();
  }

  dispose(): void {
    this.resources.dispose();
  }

  private getChildren(
    {pings, palette}: EchogramScene,
    tileIndex: number,
  ): SkShader[] {
    if (this.ramps?.palette !== palette) {
      this.rampScope.dispose();
      const start = {x: 0, y: 0};
      const end = {x: 1, y: 0};
      const shaders = [
        this.rampScope.createGradient(
          start,
          end,
          palette.ramp.map(([, color]) => color),
          palette.ramp.map(([level]) => level),
        ),
        this.rampScope.createGradient(start, end, palette.hardnessRamp),
      ];
      this.ramps = {palette, shaders};
    }
    return [
      ...this.textures.getShaders(pings, tileIndex),
      ...this.ramps.shaders,
    ];
  }
}
