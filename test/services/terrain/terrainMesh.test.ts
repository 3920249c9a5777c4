import {least, range, rollup} from 'd3-array';

import {Task} from '../../../services/common/Task';
import {VERTEX_BUDGET} from '../../../services/terrain/selectVertices';
import {isInViewport} from '../../../services/terrain/terrainCamera';
import {buildMesh, projectMesh} from '../../../services/terrain/terrainMesh';
import {createTerrain} from '../../support/createTerrain';

function getHumpDepthM(x, y) {
  return 4 + 2 * Math.sin(x / 7) * Math.cos(y / 9);
}

async function createMesh(camera = {}, eastOffsetsM = [0]) {
  const {terrain, getView} = await createTerrain(getHumpDepthM, eastOffsetsM);
  return {mesh: await buildMesh(terrain, getView(camera), new Task()), getView};
}

function listTriangles(indices) {
  return range(0, indices.length, 3).map(start => [
    ...indices.slice(start, start + 3),
  ]);
}

/** The depth of each triangle that covers `point`, in drawing order. */
function listDrawnDepthsM(mesh, positions, triangles, point) {
  const getArea = (from, to) =>
    (positions[from].x - point.x) * (positions[to].y - point.y) -
    (positions[to].x - point.x) * (positions[from].y - point.y);
  const getDepthM = index => mesh.vertices[3 * index + 2];
  return triangles
    .filter(
      ([a, b, c]) =>
        getArea(a, b) * getArea(b, c) > 0 && getArea(a, b) * getArea(c, a) > 0,
    )
    .map(
      ([a, b, c]) =>
        (getArea(b, c) * getDepthM(a) +
          getArea(c, a) * getDepthM(b) +
          getArea(a, b) * getDepthM(c)) /
        (getArea(b, c) + getArea(c, a) + getArea(a, b)),
    );
}

test('the nearest ground is drawn last at every azimuth', async () => {
  const {mesh, getView} = await createMesh();
  const points = range(40).map(index => ({
    x: 100.3 + 4.7 * index,
    y: 320.1 + ((index * 17) % 70),
  }));

  const overlaps = range(-50, 400, 11).flatMap(azimuthDeg => {
    const {positions, indices} = projectMesh(
      mesh,
      getView({azimuthDeg, tiltDeg: 78, exaggeration: 12}),
    );
    const triangles = listTriangles(indices);
    return points
      .map(point => listDrawnDepthsM(mesh, positions, triangles, point))
      .filter(depthsM => depthsM.length > 1);
  });

  // A ray descends, so its nearest hit is the shallowest.
  expect(overlaps.filter(depthsM => depthsM.at(-1) !== least(depthsM))).toEqual(
    [],
  );
  expect(overlaps.length).toBeGreaterThan(300);
});

test('the mesh has no cracks', async () => {
  const {mesh} = await createMesh({}, [0, 122, 244]);
  const triangles = listTriangles(mesh.indicesByOctant[0]);

  const edgeUseCounts = rollup(
    triangles.flatMap(([a, b, c]) => [
      [a, b],
      [b, c],
      [c, a],
    ]),
    edges => edges.length,
    edge => edge.sort().join(),
  );

  // Euler's formula for a disc; each crack is a hole.
  expect(mesh.vertices.length / 3 - edgeUseCounts.size + triangles.length).toBe(
    1,
  );
});

test('a water with more nodes than the budget gets about that many vertices', async () => {
  const {mesh} = await createMesh({}, [0, 122, 244]);

  expect(mesh.vertices.length / 3 / VERTEX_BUDGET).toBeCloseTo(1, 1);
});

test('a close view gets more vertices than its part of the overview', async () => {
  const closeCamera = {zoom: 2};
  const countVisibleVertices = ({mesh, getView}) => {
    const view = getView(closeCamera);
    return projectMesh(mesh, view).positions.filter(point =>
      isInViewport(view, point, 0),
    ).length;
  };

  const overview = await createMesh({}, [0, 122, 244]);
  const closeView = await createMesh(closeCamera, [0, 122, 244]);

  expect(countVisibleVertices(closeView)).toBeGreaterThan(
    1.5 * countVisibleVertices(overview),
  );
});
