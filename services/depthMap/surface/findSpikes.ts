import {MIN_FALSE_BOTTOM_DEPTH_M} from '../filters/Run';
import type {Vertex} from './mergeCells';
import {getNextEdge, type Triangulation} from './Triangulation';

const SPIKE_DEPTH_RATIO = 3;

/**
 * Lone false bottoms: vertices far deeper than all their neighbours. The depth
 * filter cannot see them among scattered soundings, which form no track.
 */
export function findSpikes({
  vertices,
  triangles,
  maxDepthM,
}: Triangulation): Set<Vertex> {
  const spikes = new Set<Vertex>();
  if (maxDepthM < MIN_FALSE_BOTTOM_DEPTH_M) {
    return spikes;
  }
  const deepestNeighboursM = new Float64Array(vertices.length);
  triangles.forEach((from, edge) => {
    const {depthM} = vertices[triangles[getNextEdge(edge)]];
    if (depthM > deepestNeighboursM[from]) {
      deepestNeighboursM[from] = depthM;
    }
  });
  vertices.forEach((vertex, index) => {
    const neighbourM = deepestNeighboursM[index];
    if (
      vertex.depthM >= MIN_FALSE_BOTTOM_DEPTH_M &&
      neighbourM > 0 &&
      vertex.depthM > SPIKE_DEPTH_RATIO * neighbourM
    ) {
      spikes.add(vertex);
    }
  });
  return spikes;
}
