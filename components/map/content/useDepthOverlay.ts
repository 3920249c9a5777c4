import {useMemo} from 'react';

import {findBandIndex, type DepthLayer} from '../../../models/depthLayer';
import type {DepthMap} from '../../../models/depthMap';
import type {Settings} from '../../../models/settings';
import {useSettings} from '../../generic/useSettings';
import {useMapColors} from '../useMapColors';
import {createDepthScale, createHardnessScale} from './bandScales';

/** The lower limits of the first and last highlighted bands, in metres, which outlive a change of the levels. */
export interface DepthHighlight {
  fromM: number;
  toM: number;
}

export interface DepthOverlay {
  kind: Exclude<Settings['depthOverlay'], 'off'>;
  layer: DepthLayer;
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
    };
    if (selection === 'hardness' && map.hasHardness) {
      const layer = {
        ...base,
        tiles: map.hardnessTiles,
        scale: createHardnessScale(colors),
        majorContourColor: colors.minorContour,
      };
      return {kind: 'hardness', layer};
    }
    const bands = {levels: map.levelsM, interval: map.intervalM};
    const range = highlight && {
      fromIndex: findBandIndex(bands, highlight.fromM),
      toIndex: findBandIndex(bands, highlight.toM),
    };
    const scale = createDepthScale(bands, range, colors);
    return {kind: 'depth', layer: {...base, tiles: map.tiles, scale}};
  }, [map, selection, highlight, colors]);
}
