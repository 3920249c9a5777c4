import type {Point} from '../../models/geometry';
import type {Task} from '../common/Task';
import type {Terrain} from './buildTerrain';
import {selectVertices} from './selectVertices';
import {getPlaneMatrix, type TerrainView} from './terrainCamera';

/** Every edge runs along an axis or a diagonal, so one drawing order holds for 45° of azimuth. */
const OCTANT_COUNT = 8;

/** Typed arrays, which reach the UI runtime as one copy each. */
export interface TerrainMesh {
  /** `[x0, y0, depth0, x1, ...]` in metres. */
  vertices: Float32Array;
  /** Per octant of the azimuth, the triangles from back to front, because Skia has no depth buffer. */
  indicesByOctant: Uint16Array[];
}

/** The arguments of `Skia.MakeVertices`, which on a phone accepts only plain arrays. */
export interface ProjectedMesh {
  positions: Point[];
  /** In metres from the map's origin. */
  textureCoordinates: Point[];
  indices: number[];
}

/** A binary space partition: a triangle's vertex indices, or its halves and the direction from the second to the first. */
type Partition =
  number[] | {first: Partition; second: Partition; direction: Point};

function partitionSquare(nodes: number[], sideLength: number): Partition {
  const rowLength = sideLength + 1;
  const indexByNode = new Map(nodes.map((node, index) => [node, index]));
  const columns = nodes.map(node => node % rowLength);
  const rows = nodes.map(node => Math.floor(node / rowLength));

  const splitTriangle = (
    start: number,
    end: number,
    apex: number,
  ): Partition => {
    const x = columns[start] - columns[end];
    const y = rows[start] - rows[end];
    const middle =
      x % 2 === 0
        ? indexByNode.get((nodes[start] + nodes[end]) / 2)
        : undefined;
    return middle === undefined
      ? [start, end, apex]
      : {
          first: splitTriangle(apex, start, middle),
          second: splitTriangle(end, apex, middle),
          direction: {x, y},
        };
  };

  // `selectVertices` lists the corners first.
  const [southWest, southEast, northWest, northEast] = [0, 1, 2, 3];
  return {
    first: splitTriangle(southWest, northEast, southEast),
    second: splitTriangle(northEast, southWest, northWest),
    direction: {x: 1, y: -1},
  };
}

function listIndicesBackToFront(root: Partition, octant: number): Uint16Array {
  const azimuth = (2 * Math.PI * (octant + 0.5)) / OCTANT_COUNT;
  const forwardX = Math.sin(azimuth);
  const forwardY = Math.cos(azimuth);
  const indices: number[] = [];
  const visitPartition = (partition: Partition): void => {
    if (Array.isArray(partition)) {
      indices.push(partition[0], partition[1], partition[2]);
      return;
    }
    const {first, second, direction} = partition;
    const isFirstBehind = direction.x * forwardX + direction.y * forwardY > 0;
    visitPartition(isFirstBehind ? first : second);
    visitPartition(isFirstBehind ? second : first);
  };
  visitPartition(root);
  return new Uint16Array(indices);
}

/** A mesh of the whole water that any camera can draw. It is finest where `view` shows uneven bottom. */
export async function buildMesh(
  {field, extrapolatedField}: Terrain,
  view: TerrainView,
  task: Task,
): Promise<TerrainMesh> {
  const sideLength =
    2 ** Math.ceil(Math.log2(Math.max(field.columnCount, field.rowCount)));
  const nodes = [
    ...(await selectVertices(extrapolatedField, view, sideLength, task)),
  ];
  const vertices = new Float32Array(3 * nodes.length);
  await task.forEachIndex(nodes.length, index => {
    const column = nodes[index] % (sideLength + 1);
    const row = Math.floor(nodes[index] / (sideLength + 1));
    vertices[3 * index] = field.minX + column * field.spacingM;
    vertices[3 * index + 1] = field.minY + row * field.spacingM;
    vertices[3 * index + 2] = extrapolatedField.getDepthM(column, row);
  });
  const root = partitionSquare(nodes, sideLength);
  const indicesByOctant: Uint16Array[] = [];
  for (let octant = 0; octant < OCTANT_COUNT; octant++) {
    await task.checkpoint();
    indicesByOctant.push(listIndicesBackToFront(root, octant));
  }
  return {vertices, indicesByOctant};
}

export function projectMesh(
  {vertices, indicesByOctant}: TerrainMesh,
  view: TerrainView,
): ProjectedMesh {
  'worklet';
  const [scaleX, skewX, offsetX, skewY, scaleY, offsetY] = getPlaneMatrix(
    view,
    0,
  );
  const dropDpPerM = view.dropPerM * view.dpPerM;
  const vertexCount = vertices.length / 3;
  const positions = new Array<Point>(vertexCount);
  const textureCoordinates = new Array<Point>(vertexCount);
  for (let index = 0; index < vertexCount; index++) {
    const x = vertices[3 * index];
    const y = vertices[3 * index + 1];
    const dropDp = vertices[3 * index + 2] * dropDpPerM;
    textureCoordinates[index] = {x, y};
    positions[index] = {
      x: scaleX * x + skewX * y + offsetX,
      y: skewY * x + scaleY * y + offsetY + dropDp,
    };
  }
  const octant =
    Math.floor((OCTANT_COUNT * view.camera.azimuthDeg) / 360) % OCTANT_COUNT;
  const order = indicesByOctant[(octant + OCTANT_COUNT) % OCTANT_COUNT];
  const indexCount = order.length;
  const indices = new Array<number>(indexCount);
  for (let index = 0; index < indexCount; index++) {
    indices[index] = order[index];
  }
  return {positions, textureCoordinates, indices};
}
