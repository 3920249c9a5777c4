import {type Field, TILE_NODE_COUNT} from '../surface/grid';
import type {Vertex} from '../surface/mergeCells';
import {SMOOTH_NODE_COUNT} from '../surface/smoothField';
import type {TileState} from '../surface/Surface';
import type {SurfaceTile} from '../surface/SurfaceTile';
import {
  type CacheArray,
  type CacheFileReader,
  encodeCacheFile,
  type EncodedFile,
} from './cacheFormat';

const VERTEX_FIELD_COUNT = 6;

export interface TileHeader extends Pick<TileState, 'address' | 'sourceKey'> {
  vertexCount: number;
  smoothed: Omit<SurfaceTile, 'field'> | null;
}

function listArrays({values, coverage, measuredCoverage}: Field): CacheArray[] {
  return [values, coverage, measuredCoverage];
}

function readField(file: CacheFileReader<unknown>, nodeCount: number): Field {
  return {
    values: file.readFloats(nodeCount ** 2),
    coverage: file.readInt8s(nodeCount ** 2),
    measuredCoverage: file.readInt8s(nodeCount ** 2),
  };
}

export function encodeTile(tile: TileState): EncodedFile {
  const {address, sourceKey, vertices, raster} = tile;
  const header: TileHeader = {
    address,
    sourceKey,
    vertexCount: vertices.length,
    smoothed: null,
  };
  const arrays = [
    new Float32Array(
      vertices.flatMap(({x, y, value, depthM, isDetail, isSparse}) => [
        x,
        y,
        value,
        depthM,
        Number(isDetail),
        Number(isSparse),
      ]),
    ),
    ...listArrays(raster),
  ];
  if (tile.smoothed) {
    const {field, ...statistics} = tile.smoothed;
    header.smoothed = statistics;
    arrays.push(...listArrays(field));
  }
  return encodeCacheFile(header, arrays);
}

export function decodeTile(file: CacheFileReader<TileHeader>): TileState {
  const {address, sourceKey, vertexCount, smoothed} = file.header;
  const fields = file.readFloats(vertexCount * VERTEX_FIELD_COUNT);
  const vertices: Vertex[] = [];
  for (let offset = 0; offset < fields.length; offset += VERTEX_FIELD_COUNT) {
    vertices.push({
      x: fields[offset],
      y: fields[offset + 1],
      value: fields[offset + 2],
      depthM: fields[offset + 3],
      isDetail: fields[offset + 4] === 1,
      isSparse: fields[offset + 5] === 1,
    });
  }
  return {
    address,
    sourceKey,
    vertices,
    raster: readField(file, TILE_NODE_COUNT),
    smoothed: smoothed && {
      ...smoothed,
      field: readField(file, SMOOTH_NODE_COUNT),
    },
  };
}
