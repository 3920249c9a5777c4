import {useEffect, useMemo, useState, type ReactElement} from 'react';
import type {SharedValue} from 'react-native-reanimated';
import {useStore} from 'zustand';

import type {
  CameraRequest,
  MapViewProps,
  OnlineMapAdapter,
} from '../../../adapters/map';
import {createMapRenderer} from '../../../adapters/mapContent';
import type {DepthLayer} from '../../../models/depthLayer';
import {
  getMetresPerDp,
  getVisibleBounds,
  type MapCamera,
  type Size,
} from '../../../models/mapCamera';
import {getScaleDistanceM} from '../../../models/mapScale';
import {filterVisibleShapes} from '../../../services/map/simplifyShapes';
import {useTheme} from '../../../stylesheets';
import {useSettings} from '../../generic/hooks/useSettings';
import {
  OfflineMapView,
  type OfflineMapViewProps,
} from '../offline/OfflineMapView';
import {useMapColors} from '../useMapColors';
import type {MapViewport} from './MapViewport';
import {useDepthShapes} from './useDepthShapes';
import {useRendererContent, type RendererContent} from './useRendererContent';

interface SurfaceProps extends Pick<
  MapViewProps,
  'isInteractive' | 'onPress' | 'onLongPress'
> {
  viewport: MapViewport;
  camera: SharedValue<MapCamera>;
  settledCamera: MapCamera;
  request: CameraRequest | null;
  content: RendererContent;
  depthLayer: DepthLayer | null;
}

/** A new renderer starts at `settledCamera`, not at a `request` that the previous one has applied. */
function useCameraRequest(
  request: CameraRequest | null,
  settledCamera: MapCamera,
): CameraRequest {
  const [initial] = useState({
    outdatedRequest: request,
    request: {camera: settledCamera, isAnimated: false},
  });
  return request && request !== initial.outdatedRequest
    ? request
    : initial.request;
}

export function OfflineSurface({
  viewport,
  settledCamera,
  request,
  content,
  ...viewProps
}: SurfaceProps & {size: Size; hasDoubleTap: boolean}): ReactElement {
  const [renderer] = useState(() =>
    createMapRenderer<OfflineMapViewProps>(OfflineMapView),
  );
  useRendererContent(renderer, content);
  const distanceUnit = useSettings(settings => settings.distanceUnit);
  return (
    <renderer.MapView
      {...viewProps}
      cameraRequest={useCameraRequest(request, settledCamera)}
      colors={useMapColors()}
      gridSpacingM={getScaleDistanceM(settledCamera, distanceUnit)}
      onGestureStart={viewport.releaseFocus}
      onCameraIdle={viewport.handleCameraIdle}
    />
  );
}

/** Each shape is a native view here, so the depth map and the track are limited to the visible area. */
export function OnlineSurface({
  adapter,
  viewport,
  camera,
  settledCamera,
  request,
  loadedSize,
  content: {shapeLayers, pins, boat},
  depthLayer,
  ...viewProps
}: SurfaceProps & {adapter: OnlineMapAdapter; loadedSize: Size}): ReactElement {
  const [renderer] = useState(() => adapter.createRenderer());
  const layer = useSettings(({mapLayer}) =>
    adapter.hasSatellite ? mapLayer : 'map',
  );
  useEffect(() => renderer.setLayer(layer), [renderer, layer]);

  const area = useMemo(
    () => ({
      bounds: getVisibleBounds(settledCamera, loadedSize),
      metresPerDp: getMetresPerDp(settledCamera),
    }),
    [settledCamera, loadedSize],
  );
  useDepthShapes(renderer, depthLayer, area);
  const track = useMemo(
    () =>
      shapeLayers.track && filterVisibleShapes(shapeLayers.track, area.bounds),
    [shapeLayers.track, area],
  );
  useRendererContent(renderer, {
    shapeLayers: {...shapeLayers, track},
    pins,
    boat,
  });

  return (
    <renderer.MapView
      {...viewProps}
      cameraRequest={useCameraRequest(request, settledCamera)}
      isDark={useTheme().isDark}
      insets={useStore(viewport.store, state => state.insets)}
      onCameraChange={change => {
        camera.set(change.camera);
        if (change.isGesture) {
          viewport.releaseFocus();
        }
      }}
      onCameraIdle={idleCamera => {
        camera.set(idleCamera);
        viewport.handleCameraIdle(idleCamera);
      }}
    />
  );
}
