import {MIN_FALSE_BOTTOM_DEPTH_M} from '../filters/DepthFilter';
import type {Cell} from './CellStore';
import {getNextEdge, type Triangulation} from './Triangulation';

const SPIKE_DEPTH_RATIO = 3;

/**
 * Lone false bottoms: cells far deeper than all their neighbours. The depth
 * filter cannot see them among scattered soundings, which form no track.
 */
export function findSpikes({vertices, triangles}: Triangulation): Set<Cell> {
  const isDeep = (cell: Cell): boolean =>
    cell.depthM >= MIN_FALSE_BOTTOM_DEPTH_M;
  const spikes = new Set<Cell>();
  if (!vertices.some(isDeep)) {
    return spikes;
  }
  const deepestNeighboursM = new Float64Array(vertices.length);
  triangles.forEach((from, edge) => {
    const {depthM} = vertices[triangles[getNextEdge(edge)]];
    if (depthM > deepestNeighboursM[from]) {
      deepestNeighboursM[from] = depthM;
    }
  });
  vertices.forEach((cell, index) => {
    const neighbourM = deepestNeighboursM[index];
    if (
      isDeep(cell) &&
      neighbourM > 0 &&
      cell.depthM > SPIKE_DEPTH_RATIO * neighbourM
    ) {
      spikes.add(cell);
    }
  });
  return spikes;
}
