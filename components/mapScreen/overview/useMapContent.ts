import {useMemo, useState} from 'react';
import {useStore} from 'zustand';

import {getBounds} from '../../../models/geometry';
import type {MapArea} from '../../../models/mapArea';
import type {Bounds} from '../../../models/position';
import type {Scan} from '../../../models/scan';
import type {Spot} from '../../../models/spot';
import type {Water} from '../../../models/water';
import {useServices} from '../../generic/hooks/useServices';
import type {MapMarker} from '../../map/content/mapMarker';
import {
  useDepthOverlay,
  type DepthHighlight,
  type DepthOverlay,
} from '../../map/content/useDepthOverlay';
import {
  useLiveContent,
  type LiveContent,
} from '../../map/content/useLiveContent';
import {useScanTrack, type ScanTrack} from '../../map/content/useScanTrack';
import {useWaterBounds} from '../../map/content/useWaterBounds';
import {useDepthMap, type DepthMapView} from '../../queries/useDepthMap';
import {useActiveAreas} from '../../queries/useMapAreas';
import {useRecord} from '../../queries/useRecord';
import {useSpots} from '../../queries/useSpots';
import {usePhoneMarker} from './usePhoneMarker';

/** The user's choices, which last as long as the screen. */
export interface MapSelection {
  scanId: string | null;
  highlight: DepthHighlight | null;
  hasPanButtons: boolean;
}

export interface MapScreenContent extends LiveContent {
  water: Water | null;
  depthMap: DepthMapView;
  overlay: DepthOverlay | null;
  areas: readonly MapArea[];
  spots: readonly Spot[];
  scan: Scan | null;
  track: ScanTrack | null;
  phoneMarker: MapMarker | null;
  /** The current water, else the boat, the phone, or the newest spot. */
  bounds: Bounds | null;
  isLoading: boolean;
  isFailed: boolean;
  reloadSpots(): void;
  selection: MapSelection;
  updateSelection(changes: Partial<MapSelection>): void;
}

/** Everything that the Map screen shows, apart from its open panel; by default for the current water. */
export function useMapContent(shownWaterId?: string): MapScreenContent {
  const [selection, setSelection] = useState<MapSelection>({
    scanId: null,
    highlight: null,
    hasPanButtons: false,
  });
  const waterId = useStore(
    useServices().currentWater.store,
    state => shownWaterId ?? state.waterId,
  );
  const water = useRecord('waters', waterId);
  const depthMap = useDepthMap(waterId);
  const overlay = useDepthOverlay(depthMap, selection.highlight);
  const areas = useActiveAreas(waterId);
  const {spots, isPending, isError, refetch} = useSpots();
  const scan = useRecord('scans', selection.scanId);
  const live = useLiveContent();
  const phoneMarker = usePhoneMarker();

  const waterBounds = useWaterBounds({
    water,
    map: depthMap.map,
    areas,
    spots,
    homePosition: live.homePosition,
  });
  const fallback = (live.boat?.marker ?? phoneMarker)?.position ?? spots.at(0);
  const bounds = useMemo(
    () => waterBounds ?? getBounds(fallback ? [fallback] : []),
    [waterBounds, fallback],
  );

  return {
    ...live,
    water,
    depthMap,
    overlay,
    areas,
    spots,
    scan,
    track: useScanTrack(scan, overlay),
    phoneMarker,
    bounds,
    isLoading: isPending || depthMap.status === 'building',
    isFailed: isError,
    reloadSpots: () => void refetch(),
    selection,
    updateSelection: changes =>
      setSelection(current => ({...current, ...changes})),
  };
}
