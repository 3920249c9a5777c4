import {useMemo} from 'react';

import {findBandIndex, type DepthLayer} from '../../../models/depthLayer';
import type {DepthMap, MapTile} from '../../../models/depthMap';
import type {Settings} from '../../../models/settings';
import type {MapColors} from '../../../stylesheets/mapColors';
import {useSettings} from '../../generic/hooks/useSettings';
import {useDepthMap, type DepthMapView} from '../../queries/useDepthMap';
import {useMapColors} from '../useMapColors';
import {
  createDepthScale,
  createHardnessScale,
  createWeedScale,
  NO_ECHOES_LEVEL,
} from './bandScales';

/** The lower limits of the first and last highlighted bands, in metres, which stay valid when the levels change. */
export interface DepthHighlight {
  fromM: number;
  toM: number;
}

export interface DepthOverlay {
  kind: Exclude<Settings['depthOverlay'], 'off'>;
  layer: DepthLayer;
  /** The water level that its depths are below, above the reference level. */
  levelM: number;
}

const WEED_QUANTITIES = ['weed'] as const;

const bandTiles = new WeakMap<MapTile, MapTile>();
const contourTiles = new WeakMap<MapTile, MapTile>();
const weedLayerTiles = new WeakMap<
  MapTile,
  {weedTile: MapTile | undefined; tile: MapTile}
>();

/** A derived tile keeps its identity as long as its source, so that it is converted once. */
function deriveTile(
  cache: WeakMap<MapTile, MapTile>,
  tile: MapTile,
  changes: Partial<MapTile>,
): MapTile {
  const derived = cache.get(tile) ?? {...tile, ...changes};
  cache.set(tile, derived);
  return derived;
}

/** Hardness bands under the depth contours, which show where on the lake bed they lie. */
function listHardnessTiles({hardnessTiles, tiles}: DepthMap): MapTile[] {
  return [
    ...hardnessTiles.map(tile =>
      deriveTile(bandTiles, tile, {
        key: `hardness:${tile.key}`,
        contours: [],
        outlines: [],
        labels: [],
      }),
    ),
    ...tiles.map(tile =>
      deriveTile(contourTiles, tile, {bands: [], interpolatedAreas: []}),
    ),
  ];
}

/** Weed bands under the depth contours, on a band that shows wherever the survey has no echoes. */
export function listWeedTiles(
  {tiles}: DepthMap,
  weedTiles: MapTile[],
): MapTile[] {
  const weedTilesByKey = new Map(weedTiles.map(tile => [tile.key, tile]));
  return tiles.map(depthTile => {
    const weedTile = weedTilesByKey.get(depthTile.key);
    let entry = weedLayerTiles.get(depthTile);
    if (!entry || entry.weedTile !== weedTile) {
      const bands = [
        {...depthTile.bands[0], level: NO_ECHOES_LEVEL},
        ...(weedTile?.bands ?? []),
      ];
      entry = {weedTile, tile: {...depthTile, bands, interpolatedAreas: []}};
      weedLayerTiles.set(depthTile, entry);
    }
    return entry.tile;
  });
}

/** The depth bands in shaded relief. */
export function createDepthLayer(
  map: DepthMap,
  colors: MapColors,
  highlight: DepthHighlight | null = null,
): DepthLayer {
  const bands = {levels: map.levelsM, interval: map.intervalM};
  const range = highlight && {
    fromIndex: findBandIndex(bands, highlight.fromM),
    toIndex: findBandIndex(bands, highlight.toM),
  };
  return {
    origin: map.origin,
    tiles: map.tiles,
    scale: createDepthScale(bands, range, colors),
    minorContourColor: colors.minorContour,
    majorContourColor: colors.majorContour,
    interpolatedColor: colors.interpolated,
    reliefColors: colors.relief,
  };
}

/** The layer that the settings select; null with Sonar Mode off. It is the depth while there is no hardness or weed to show. */
export function useDepthOverlay(
  {waterId, map, hasEchoes}: DepthMapView,
  highlight: DepthHighlight | null = null,
): DepthOverlay | null {
  const colors = useMapColors();
  const selection = useSettings(({sonarMode, depthOverlay}) =>
    sonarMode ? depthOverlay : 'off',
  );
  const hasRelief = useSettings(settings => settings.shadedRelief);
  const weedTiles = useDepthMap(
    selection === 'weed' && hasEchoes ? waterId : null,
    WEED_QUANTITIES,
  ).weed.tiles;
  return useMemo(() => {
    if (map === null || selection === 'off') {
      return null;
    }
    const {levelM} = map;
    const shadedLayer = createDepthLayer(map, colors, highlight);
    const flatLayer = {...shadedLayer, reliefColors: undefined};
    const bottomLayer = {
      ...flatLayer,
      minorContourColor: colors.minorBareContour,
      majorContourColor: colors.majorBareContour,
    };
    if (selection === 'hardness' && map.hasHardness) {
      const layer = {
        ...bottomLayer,
        tiles: listHardnessTiles(map),
        scale: createHardnessScale(colors),
      };
      return {kind: 'hardness', layer, levelM};
    }
    if (weedTiles) {
      const layer = {
        ...bottomLayer,
        tiles: listWeedTiles(map, weedTiles),
        scale: createWeedScale(colors),
      };
      return {kind: 'weed', layer, levelM};
    }
    return {kind: 'depth', layer: hasRelief ? shadedLayer : flatLayer, levelM};
  }, [map, weedTiles, selection, hasRelief, highlight, colors]);
}
