import {
  BlendMode,
  ClipOp,
  FilterMode,
  MipmapMode,
  Skia,
  VertexMode,
  type SkCanvas,
  type SkPath,
} from '@shopify/react-native-skia';

import {
  getPlaneMatrix,
  type TerrainView,
} from '../../../services/terrain/terrainCamera';
import {
  projectMesh,
  type TerrainMesh,
} from '../../../services/terrain/terrainMesh';
import {listViewUniforms} from './bottomShader';
import type {TerrainScene} from './createScene';

function drawFloor(
  canvas: SkCanvas,
  {grid, footprint, paints}: TerrainScene,
  view: TerrainView,
): void {
  'worklet';
  const {minX, minY, spacingM, maxDepthM} = view.field;
  canvas.save();
  canvas.concat(getPlaneMatrix(view, maxDepthM));
  canvas.drawPath(grid, paints.grid);
  canvas.translate(minX, minY);
  canvas.scale(spacingM, spacingM);
  canvas.drawImageOptions(
    footprint,
    -0.5,
    -0.5,
    FilterMode.Linear,
    MipmapMode.None,
    paints.footprint,
  );
  canvas.restore();
}

function drawBottom(
  canvas: SkCanvas,
  scene: TerrainScene,
  view: TerrainView,
  mesh: TerrainMesh,
): void {
  'worklet';
  const {positions, textureCoordinates, indices} = projectMesh(mesh, view);
  const vertices = Skia.MakeVertices(
    VertexMode.Triangles,
    positions,
    textureCoordinates,
    undefined,
    indices,
  );
  const shader = scene.effect.makeShaderWithChildren(
    listViewUniforms(view).concat(scene.uniforms),
    scene.textures,
  );
  const paint = Skia.Paint();
  paint.setShader(shader);
  canvas.drawVertices(vertices, BlendMode.Src, paint);
  // The picture keeps its own references.
  paint.dispose();
  shader.dispose();
  vertices.dispose();
}

/** Unlike a transformed canvas, this leaves a stroke's width alone. */
function transformPath(path: SkPath, matrix: number[]): SkPath {
  'worklet';
  const builder = Skia.PathBuilder.MakeFromPath(path);
  const result = builder.transform(matrix).detach();
  builder.dispose();
  return result;
}

function drawLand(
  canvas: SkCanvas,
  scene: TerrainScene,
  view: TerrainView,
): void {
  'worklet';
  const {land, bank} = scene.paints;
  const matrix = getPlaneMatrix(view, 0);
  const shorelines = scene.shorelines.map(path => transformPath(path, matrix));
  const islands = scene.islands.map(path => transformPath(path, matrix));
  if (shorelines.length > 0) {
    canvas.save();
    shorelines.forEach(path => canvas.clipPath(path, ClipOp.Difference, false));
    canvas.drawPaint(land);
    canvas.restore();
  }
  islands.forEach(path => canvas.drawPath(path, land));
  for (const path of shorelines.concat(islands)) {
    canvas.drawPath(path, bank);
    path.dispose();
  }
}

/** The land lies at the surface, above all else, so it also covers what `drawUnderwater` draws on the bottom. */
export function drawGround(
  canvas: SkCanvas,
  scene: TerrainScene,
  view: TerrainView,
  mesh: TerrainMesh,
  drawUnderwater: () => void,
): void {
  'worklet';
  if (scene.shorelines.length > 0) {
    canvas.drawPaint(scene.paints.water);
  } else {
    drawFloor(canvas, scene, view);
  }
  drawBottom(canvas, scene, view, mesh);
  drawUnderwater();
  drawLand(canvas, scene, view);
}
