import {range} from 'd3-array';

import {buildDepthMap} from '../../dev/depthMap/buildDepthMap';
import {toSoundings} from '../../dev/depthMap/soundingRows';
import {createProjection} from '../../models/geometry';
import {Task} from '../../services/common/Task';
import {buildTerrain} from '../../services/terrain/buildTerrain';
import {getInitialCamera} from '../../services/terrain/getInitialCamera';
import {createView} from '../../services/terrain/terrainCamera';

export const TERRAIN_SIZE = {width: 390, height: 700};
export const TERRAIN_PROJECTION = createProjection({lat: 52, lon: 13});

/** 5.1 m deep, with a bar along `y` = 60 that rises to 1.1 m. */
export function getBarDepthM(x, y) {
  return 5.1 - 4 * Math.exp(-(((y - 60) / 8) ** 2));
}

/** The terrain of 120 m squares, sounded every 2 m. */
export async function createTerrain(
  getDepthM = getBarDepthM,
  eastOffsetsM = [0],
) {
  const scans = eastOffsetsM.map(offsetM => ({
    soundings: toSoundings(
      range(0, 121, 2).flatMap(y =>
        range(0, 121, 2).map(x => ({
          ...TERRAIN_PROJECTION.unproject({x: x + offsetM, y}),
          depthM: getDepthM(x, y),
        })),
      ),
    ),
  }));
  const {map, builder} = buildDepthMap(scans);
  const terrain = await buildTerrain(map, builder.listDrawnTiles(), new Task());
  return {
    terrain,
    /** The true bottom at a point of the first square, in the map's metres. */
    getBottomPoint: (x, y) => ({
      ...createProjection(map.origin).project(
        TERRAIN_PROJECTION.unproject({x, y}),
      ),
      depthM: getDepthM(x, y),
    }),
    getView: (camera = {}, size = TERRAIN_SIZE) =>
      createView(
        {...getInitialCamera(terrain, size), ...camera},
        terrain.field,
        size,
      ),
  };
}
