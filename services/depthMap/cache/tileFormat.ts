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

const VERTEX_FIELD_COUNT = 9;

export interface TileHeader extends Pick<TileState, 'address' | 'sourceKey'> {
  vertexCount: number;
  ridgePointsLength: number;
  gapsLength: number;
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
  const {address, sourceKey, vertices, raster, hazards} = tile;
  const header: TileHeader = {
    address,
    sourceKey,
    vertexCount: vertices.length,
    ridgePointsLength: hazards.ridgePoints.length,
    gapsLength: hazards.gaps.length,
    smoothed: null,
  };
  const arrays = [
    new Float32Array(
      vertices.flatMap(({x, y, value, depthM, isDetail, isSparse, top}) => [
        x,
        y,
        value,
        depthM,
        Number(isDetail),
        Number(isSparse),
        top?.x ?? NaN,
        top?.y ?? NaN,
        top?.depthM ?? NaN,
      ]),
    ),
    ...listArrays(raster),
    hazards.ridgePoints,
    hazards.gaps,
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
      top: Number.isNaN(fields[offset + 6])
        ? undefined
        : {
            x: fields[offset + 6],
            y: fields[offset + 7],
            depthM: fields[offset + 8],
          },
    });
  }
  return {
    address,
    sourceKey,
    vertices,
    raster: readField(file, TILE_NODE_COUNT),
    hazards: {
      ridgePoints: file.readFloats(file.header.ridgePointsLength),
      gaps: file.readFloats(file.header.gapsLength),
    },
    smoothed: smoothed && {
      ...smoothed,
      field: readField(file, SMOOTH_NODE_COUNT),
    },
  };
}
