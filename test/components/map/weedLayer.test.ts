import {range} from 'd3-array';

import {createWeedScale} from '../../../components/map/content/bandScales';
import {listWeedTiles} from '../../../components/map/content/useDepthOverlay';
import {WEED_SCALE} from '../../../models/depthMap';
import {Task} from '../../../services/common/Task';
import {simplifyDepthLayer} from '../../../services/map/simplifyShapes';
import {MAP_COLORS} from '../../../stylesheets/mapColors';
import {createDepthLayer, createTile} from '../../fakes/createDepthLayer';

const SCALE = createWeedScale(MAP_COLORS.light);
const AREA = {
  bounds: {south: 51, north: 53, west: 12, east: 14},
  metresPerDp: 1,
};

function createWeedTile(column) {
  const tile = createTile(column, 0, 7);
  const bands = tile.bands.map(band => ({
    ...band,
    level: band.level * WEED_SCALE.interval,
  }));
  return {...tile, bands};
}

/** The colours that the online map gets for the first tile, from bottom to top. */
async function listOnlineColors(tileCount, weedTiles) {
  const map = {tiles: range(tileCount).map(column => createTile(column, 0, 3))};
  const layer = {
    ...createDepthLayer(listWeedTiles(map, weedTiles)),
    scale: SCALE,
  };
  const {polygons} = await simplifyDepthLayer(layer, AREA, new Task());
  return polygons
    .filter(({id}) => id.startsWith('0,0/'))
    .map(({color}) => color);
}

test('a tile without echoes is not painted as clean ground', async () => {
  expect(await listOnlineColors(2, [createWeedTile(1)])).toEqual([
    MAP_COLORS.light.noEchoes,
  ]);
});

test('the online map gets every weed band of a small water', async () => {
  expect(await listOnlineColors(1, [createWeedTile(0)])).toEqual(SCALE.colors);
});

test('merged bands keep clean ground apart from the lowest weed', async () => {
  const colors = await listOnlineColors(140, range(140).map(createWeedTile));

  expect(colors.length).toBeLessThan(SCALE.colors.length);
  expect(colors.slice(0, 3)).toEqual(SCALE.colors.slice(0, 3));
});
