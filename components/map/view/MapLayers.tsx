import {useEffect, useMemo, type ReactElement, type ReactNode} from 'react';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {useStore} from 'zustand';

import type {CameraRequest, ShapeLayers} from '../../../adapters/map';
import {NO_SHAPES} from '../../../adapters/mapContent';
import type {AreaOutline} from '../../../models/mapArea';
import {
  getFreeArea,
  type MapCamera,
  type Size,
} from '../../../models/mapCamera';
import type {Position} from '../../../models/position';
import {useServices} from '../../generic/hooks/useServices';
import {createAreaLayers} from '../content/areaShapes';
import {toPin, type MapMarker} from '../content/mapMarker';
import type {DepthOverlay} from '../content/useDepthOverlay';
import type {BoatContent} from '../content/useLiveContent';
import {useMapColors} from '../useMapColors';
import {DragHandles} from './DragHandles';
import {findPressedMarker} from './findPressedMarker';
import {LabelOverlay} from './LabelOverlay';
import type {ToolShape} from './layOutLabels';
import {
  getScaleBarBox,
  MapFooter,
  MIN_HEIGHT_FOR_FOOTER_DP,
  type FooterInsets,
} from './MapFooter';
import {OfflineSurface, OnlineSurface} from './mapSurfaces';
import type {MapViewport} from './MapViewport';
import {SCALE_BAR_SIZE, ScaleBar} from './ScaleBar';
import {useHomeContent, type HomeOptions} from './useHomeContent';
import {useLabelLayout} from './useLabelLayout';
import {useSpotMarkers, type SpotOptions} from './useSpotMarkers';
import {useStableCallback} from './useStableCallback';

/** Pins and labels are prepared this far beyond each edge, so that a pan reveals them without a render. */
const PRELOAD_MARGIN_DP = 100;

export interface MapScene extends SpotOptions, HomeOptions {
  viewport: MapViewport;
  overlay: DepthOverlay | null;
  areas: readonly AreaOutline[];
  markers?: MapMarker[];
  baitMarkers?: MapMarker[];
  /** The phone or a playback cursor; its moves do not lay out the labels again. */
  movingMarker?: MapMarker | null;
  boat?: BoatContent | null;
  /** The depth map, the areas, the range rings and the trail follow from the other fields. */
  shapeLayers: ShapeLayers;
  /** Views that follow the camera, above the markers. */
  renderTool?(camera: SharedValue<MapCamera>): ReactNode;
  /** Labels keep clear of it. */
  toolShape?: ToolShape | null;
  /** The screen shows a `Crosshair` above the map. */
  hasCrosshair?: boolean;
  legend?: ReactNode;
  /** Keeps the scale bar and the legend clear of panels; null hides them. */
  footerInsets?: FooterInsets | null;
  isInteractive?: boolean;
  /** False while each tap marks a point, so that no tap waits for a second one. */
  hasDoubleTap?: boolean;
  /** A tap that hit no marker. */
  onPress?(position: Position): void;
  onLongPress?(position: Position): void;
}

interface MapLayersProps extends MapScene {
  settledCamera: MapCamera;
  request: CameraRequest | null;
  size: Size;
}

/** Computes the content once, and hands it to the renderer that is available. */
export function MapLayers({
  settledCamera,
  request,
  size,
  ...scene
}: MapLayersProps): ReactElement {
  const {viewport, overlay, boat, movingMarker, markers: sceneMarkers} = scene;
  const {adapters, onlineMap} = useServices();
  const colors = useMapColors();
  const camera = useSharedValue(settledCamera);
  const status = useStore(onlineMap.store, state => state.status);
  useEffect(() => onlineMap.acquire(), [onlineMap]);

  const isOnline = status === 'ready';
  const areaLayers = useMemo(
    () => createAreaLayers(scene.areas, colors, isOnline),
    [scene.areas, colors, isOnline],
  );

  const loadedSize = useMemo(
    () => ({
      width: size.width + 2 * PRELOAD_MARGIN_DP,
      height: size.height + 2 * PRELOAD_MARGIN_DP,
    }),
    [size],
  );
  const insets = useStore(viewport.store, state => state.insets);
  const freeArea = useMemo(() => getFreeArea(size, insets), [size, insets]);
  const route = scene.shapeLayers.route ?? NO_SHAPES;
  const hasRoute = route.lines.length > 0;
  const home = useHomeContent(scene, settledCamera, freeArea, hasRoute);
  const spots = useSpotMarkers(scene, viewport, settledCamera, loadedSize);
  const markers = useMemo(
    () => [
      ...(scene.baitMarkers ?? []),
      ...(scene.fishing?.launchSiteMarkers ?? []),
      ...home.markers,
      ...spots,
      ...(sceneMarkers ?? []),
    ],
    [home, spots, scene.baitMarkers, scene.fishing, sceneMarkers],
  );
  // A boat has a caption only while its position is stale, so its moves cause no new layout.
  const staleBoatMarker =
    boat?.marker.caption === undefined ? null : boat.marker;
  const labelledMarkers = useMemo(
    () => (staleBoatMarker ? [...markers, staleBoatMarker] : markers),
    [markers, staleBoatMarker],
  );
  const {footerInsets} = scene;
  const hasFooter =
    size.height >= MIN_HEIGHT_FOR_FOOTER_DP && footerInsets !== null;
  const {x: barX, y: barY} =
    (hasFooter && getScaleBarBox(SCALE_BAR_SIZE, size, footerInsets)) || {};
  // Keyed by its coordinates, because `footerInsets` is a new object in each render.
  const controlBoxes = useMemo(
    () =>
      barX === undefined || barY === undefined
        ? []
        : [{x: barX, y: barY, ...SCALE_BAR_SIZE}],
    [barX, barY],
  );
  const labelLayout = useLabelLayout(
    {
      markers: labelledMarkers,
      numericLabels: home.numericLabels,
      toolShape: scene.toolShape,
      controlBoxes,
      hasCrosshair: scene.hasCrosshair,
      overlay,
      route,
    },
    {camera: settledCamera, size: loadedSize, freeArea},
  );

  const surfaceProps = {
    viewport,
    camera,
    settledCamera,
    request,
    isInteractive: scene.isInteractive ?? true,
    depthLayer: overlay?.layer ?? null,
    content: {
      shapeLayers: {
        ...scene.shapeLayers,
        ...areaLayers,
        rangeRings: home.rings,
        rodLines: scene.fishing?.rodLines,
        trail: boat?.trail,
      },
      pins: useMemo(
        () =>
          markers
            .concat(movingMarker ?? [])
            .map(marker => toPin(marker, colors)),
        [markers, movingMarker, colors],
      ),
      boat: useMemo(
        () => (boat ? toPin(boat.marker, colors) : null),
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
      {isOnline && adapters.onlineMap ? (
        <OnlineSurface
          {...surfaceProps}
          adapter={adapters.onlineMap}
          loadedSize={loadedSize}
        />
      ) : (
        <OfflineSurface
          {...surfaceProps}
          size={size}
          hasDoubleTap={scene.hasDoubleTap ?? true}
        />
      )}
      <LabelOverlay
        camera={camera}
        settledCamera={settledCamera}
        markers={markers}
        movingMarkers={[movingMarker, boat?.marker].filter(marker => !!marker)}
        layout={labelLayout}
      />
      <DragHandles camera={camera} markers={markers} />
      {scene.renderTool?.(camera)}
      {hasFooter && (
        <MapFooter
          insets={footerInsets}
          scaleBar={<ScaleBar camera={camera} settledCamera={settledCamera} />}
          legend={scene.legend}
        />
      )}
    </>
  );
}
