import type {Rectangle} from '../../../models/depthMap';
import type {Vertex} from '../surface/mergeCells';
import {type Mesh, triangulate} from '../surface/triangulate';
import type {Features} from './FeatureFinder';
import {findLandOnRays} from './landRays';

export function triangulateWithFeatures(
  vertices: Vertex[],
  area: Rectangle,
  {breaklineVertices, uncertainAreas, landRays}: Features,
): Mesh {
  const mesh = triangulate(vertices.concat(breaklineVertices), area);
  return {
    ...mesh,
    land: mesh.land.concat(
      findLandOnRays(mesh.interpolatedTriangles, landRays),
    ),
    // An island between two passes can look like a bar, whose breaklines then fill its gap.
    gaps: (breaklineVertices.length > 0 ? triangulate(vertices, area) : mesh)
      .gaps,
    uncertainAreas,
  };
}
