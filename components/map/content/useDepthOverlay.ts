import {useMemo} from 'react';

import {findBandIndex, type DepthLayer} from '../../../models/depthLayer';
import type {DepthMap, MapTile} from '../../../models/depthMap';
import type {Settings} from '../../../models/settings';
import {useSettings} from '../../generic/hooks/useSettings';
import {useMapColors} from '../useMapColors';
import {createDepthScale, createHardnessScale} from './bandScales';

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

const bandTiles = new WeakMap<MapTile, MapTile>();
const contourTiles = new WeakMap<MapTile, MapTile>();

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

/** The layer that the settings select; null with Sonar Mode off. A water without hardness shows its depth. */
export function useDepthOverlay(
  map: DepthMap | null,
  highlight: DepthHighlight | null = null,
): DepthOverlay | null {
  const colors = useMapColors();
  const selection = useSettings(({sonarMode, depthOverlay}) =>
    sonarMode ? depthOverlay : 'off',
  );
  return useMemo(() => {
    if (map === null || selection === 'off') {
      return null;
    }
    const base = {
      origin: map.origin,
      minorContourColor: colors.minorContour,
      majorContourColor: colors.majorContour,
      interpolatedColor: colors.interpolated,
    };
    if (selection === 'hardness' && map.hasHardness) {
      const layer = {
        ...base,
        tiles: listHardnessTiles(map),
        scale: createHardnessScale(colors),
        minorContourColor: colors.minorBareContour,
        majorContourColor: colors.majorBareContour,
      };
      return {kind: 'hardness', layer, levelM: map.levelM};
    }
    const bands = {levels: map.levelsM, interval: map.intervalM};
    const range = highlight && {
      fromIndex: findBandIndex(bands, highlight.fromM),
      toIndex: findBandIndex(bands, highlight.toM),
    };
    const scale = createDepthScale(bands, range, colors);
    return {
      kind: 'depth',
      layer: {...base, tiles: map.tiles, scale},
      levelM: map.levelM,
    };
  }, [map, selection, highlight, colors]);
}
