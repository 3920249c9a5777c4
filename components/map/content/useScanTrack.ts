import {useMemo} from 'react';

import type {MapShapes} from '../../../adapters/map';
import type {BandScale} from '../../../models/depthLayer';
import {chooseDepthScale, listLevels} from '../../../models/depthMap';
import {getBounds} from '../../../models/geometry';
import type {Bounds} from '../../../models/position';
import type {Scan} from '../../../models/scan';
import type {MapColors} from '../../../stylesheets/mapColors';
import {useSettings} from '../../generic/hooks/useSettings';
import {useScanSeries} from '../../queries/useScanSeries';
import {useScanLevel} from '../../queries/useScanLevel';
import {useMapColors} from '../useMapColors';
import {createDepthScale} from './bandScales';
import {createTrackShapes} from './shapes';
import type {DepthOverlay} from './useDepthOverlay';

export interface ScanTrack {
  shapes: MapShapes;
  scale: BandScale | null;
  /** Replaces the overlay under the track. */
  backdrop: DepthOverlay | null;
  /** Null when the scan has no positions. */
  bounds: Bounds | null;
}

/** Turns the depth bands grey, because a track would vanish on bands of its own colours. */
function muteOverlay(overlay: DepthOverlay, colors: MapColors): DepthOverlay {
  const {layer} = overlay;
  const mutedColors = {...colors, depthRamp: colors.mutedRamp};
  const scale = createDepthScale(
    layer.scale,
    layer.scale.highlight,
    mutedColors,
  );
  return {...overlay, layer: {...layer, scale}};
}

/** Over a depth map the track takes over that map's colours, so that the legend stays valid. */
export function useScanTrack(
  scan: Scan | null,
  overlay: DepthOverlay | null,
): ScanTrack | null {
  const colors = useMapColors();
  const depthUnit = useSettings(settings => settings.depthUnit);
  const track = useScanSeries(scan).data?.track;
  const mapScale = overlay?.kind === 'depth' ? overlay.layer.scale : null;
  const scanLevelM = useScanLevel(scan)?.levelM ?? 0;
  const levelChangeM = (overlay?.levelM ?? 0) - scanLevelM;
  const bounds = useMemo(() => getBounds(track ?? []), [track]);
  const backdrop = useMemo(
    () =>
      bounds && overlay?.kind === 'depth'
        ? muteOverlay(overlay, colors)
        : overlay,
    [bounds, overlay, colors],
  );

  return useMemo(() => {
    if (!scan || !track) {
      return null;
    }
    const {minDepthM, maxDepthM} = scan;
    const depthOffsetM = mapScale ? scan.transducerOffsetM + levelChangeM : 0;
    let scale = mapScale;
    if (!scale && minDepthM !== null && maxDepthM !== null) {
      const {interval} = chooseDepthScale(maxDepthM - minDepthM, depthUnit);
      const levels = listLevels(minDepthM, maxDepthM, interval);
      scale = createDepthScale({levels, interval}, null, colors);
    }
    const shapes = createTrackShapes(track, {scale, depthOffsetM}, colors);
    return {shapes, scale, backdrop, bounds};
  }, [
    scan,
    track,
    backdrop,
    bounds,
    mapScale,
    levelChangeM,
    depthUnit,
    colors,
  ]);
}
