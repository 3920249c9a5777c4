import {useEffect, useMemo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {useStore} from 'zustand';

import type {MapShapes} from '../../../adapters/map';
import {NO_SHAPES} from '../../../adapters/mapContent';
import {
  getFreeArea,
  type Insets,
  type MapCamera,
  type Size,
} from '../../../models/mapCamera';
import type {Position} from '../../../models/position';
import {SPACING} from '../../../stylesheets';
import {useServices} from '../../generic/useServices';
import {toPin, type MapMarker} from '../content/mapMarker';
import type {DepthOverlay} from '../content/useDepthOverlay';
import type {BoatContent} from '../content/useLiveContent';
import {useMapColors} from '../useMapColors';
import {findPressedMarker} from './findPressedMarker';
import {LabelOverlay} from './LabelOverlay';
import {OfflineSurface, OnlineSurface} from './mapSurfaces';
import type {MapViewport} from './MapViewport';
import {ScaleBar} from './ScaleBar';
import {useHomeContent, type HomeOptions} from './useHomeContent';
import {useLabelLayout} from './useLabelLayout';
import {useSpotMarkers, type SpotOptions} from './useSpotMarkers';
import {useStableCallback} from './useStableCallback';

/** Pins and labels are prepared this far beyond each edge, so that a pan finds them in place. */
const PRELOAD_MARGIN_DP = 100;
/** On a lower map the scale bar would cover the subject. */
const MIN_HEIGHT_FOR_FOOTER_DP = 160;

export interface MapScene extends SpotOptions, HomeOptions {
  viewport: MapViewport;
  overlay: DepthOverlay | null;
  markers?: MapMarker[];
  boat?: BoatContent | null;
  track?: MapShapes;
  route?: MapShapes;
  legend?: ReactNode;
  /** Keeps the scale bar and the legend clear of panels. */
  footerInsets?: Omit<Insets, 'top'>;
  isInteractive?: boolean;
  /** A tap that hit no marker. */
  onPress?(position: Position): void;
  onLongPress?(position: Position): void;
}

/** Computes the content once, and hands it to the renderer that is available. */
export function MapLayers({
  settledCamera,
  size,
  ...scene
}: MapScene & {settledCamera: MapCamera; size: Size}): ReactElement {
  const {viewport, overlay, boat, markers: sceneMarkers} = scene;
  const {adapters, onlineMap} = useServices();
  const colors = useMapColors();
  const camera = useSharedValue(settledCamera);
  const status = useStore(onlineMap.store, state => state.status);
  useEffect(() => onlineMap.acquire(), [onlineMap]);

  const loadedSize = useMemo(
    () => ({
      width: size.width + 2 * PRELOAD_MARGIN_DP,
      height: size.height + 2 * PRELOAD_MARGIN_DP,
    }),
    [size],
  );
  const insets = useStore(viewport.store, state => state.insets);
  const freeArea = useMemo(() => getFreeArea(size, insets), [size, insets]);
  const home = useHomeContent(scene, settledCamera, freeArea);
  const spots = useSpotMarkers(scene, viewport, settledCamera, loadedSize);
  const markers = useMemo(
    () => [...home.markers, ...spots, ...(sceneMarkers ?? [])],
    [home, spots, sceneMarkers],
  );
  const route = scene.route ?? NO_SHAPES;
  // A boat has a caption only while it stands still at its last position.
  const stillBoat = boat?.marker.caption === undefined ? null : boat.marker;
  const labelledMarkers = useMemo(
    () => (stillBoat ? [...markers, stillBoat] : markers),
    [markers, stillBoat],
  );
  const labelLayout = useLabelLayout(
    {markers: labelledMarkers, figures: home.figures, overlay, route},
    {camera: settledCamera, size: loadedSize, freeArea},
  );

  const surfaceProps = {
    viewport,
    camera,
    settledCamera,
    isInteractive: scene.isInteractive ?? true,
    content: {
      depthMap: overlay?.layer ?? null,
      track: scene.track ?? NO_SHAPES,
      rangeRings: home.rings,
      route,
      pins: useMemo(
        () => markers.map(marker => toPin(marker, colors)),
        [markers, colors],
      ),
      boat: useMemo(
        () =>
          boat ? {pin: toPin(boat.marker, colors), trail: boat.trail} : null,
        [boat, colors],
      ),
    },
    onPress: useStableCallback((position: Position) => {
      const marker = findPressedMarker(markers, position, camera.get());
      if (marker) {
        marker.onPress?.();
      } else {
        scene.onPress?.(position);
      }
    }),
    onLongPress: useStableCallback((position: Position) =>
      scene.onLongPress?.(position),
    ),
  };

  return (
    <>
      {status === 'ready' && adapters.onlineMap ? (
        <OnlineSurface
          {...surfaceProps}
          adapter={adapters.onlineMap}
          loadedSize={loadedSize}
        />
      ) : (
        <OfflineSurface {...surfaceProps} size={size} />
      )}
      <LabelOverlay
        camera={camera}
        settledCamera={settledCamera}
        markers={markers}
        boat={boat?.marker}
        layout={labelLayout}
      />
      {size.height >= MIN_HEIGHT_FOR_FOOTER_DP && (
        <View style={[styles.footer, scene.footerInsets]}>
          <ScaleBar camera={camera} settledCamera={settledCamera} />
          {scene.legend}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.sm,
    pointerEvents: 'none',
  },
});
