import {type ReactElement, useEffect, useRef, useState} from 'react';
import {PixelRatio, StyleSheet} from 'react-native';
import {type Point, Yamap, type YamapRef} from 'react-native-yamap-plus';
import {useStore} from 'zustand';

import type {MapCamera} from '../../../models/mapCamera';
import type {Position} from '../../../models/position';
import type {MapViewProps} from '../../map';
import type {MapContentProps} from '../../mapContent';
import {YandexOverlays} from './YandexOverlays';

const CAMERA_ANIMATION_S = 0.3;
const LOGO_MARGIN_DP = 8;

/** Native events carry more fields, which must not reach saved records. */
function toPosition({lat, lon}: Point): Position {
  return {lat, lon};
}

function toCamera({
  point,
  zoom,
  azimuth,
}: {
  point: Point;
  zoom: number;
  azimuth: number;
}): MapCamera {
  return {...toPosition(point), zoom, azimuthDeg: azimuth};
}

function toLogoPaddingPx(insetDp: number): number {
  return PixelRatio.getPixelSizeForLayoutSize(insetDp + LOGO_MARGIN_DP);
}

export function YandexMapView({
  store,
  cameraRequest,
  isDark,
  isInteractive,
  insets,
  onCameraChange,
  onCameraIdle,
  onPress,
  onLongPress,
}: MapViewProps & MapContentProps): ReactElement {
  const map = useRef<YamapRef>(null);
  const layer = useStore(store, content => content.layer);
  // iOS applies `initialRegion` again whenever it changes.
  const [initialRequest] = useState(cameraRequest);
  const {azimuthDeg: initialAzimuthDeg, ...initialRegion} =
    initialRequest.camera;

  useEffect(() => {
    if (cameraRequest !== initialRequest) {
      const {camera, isAnimated} = cameraRequest;
      const durationS = isAnimated ? CAMERA_ANIMATION_S : 0;
      map.current?.setCenter(
        toPosition(camera),
        camera.zoom,
        camera.azimuthDeg ?? 0,
        0,
        durationS,
      );
    }
  }, [cameraRequest, initialRequest]);

  // `followUser` and `showUserPosition` are omitted: on Android even `false` creates MapKit's location layer.
  return (
    <Yamap
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={{...initialRegion, azimuth: initialAzimuthDeg}}
      mapType={layer === 'satellite' ? 'satellite' : 'vector'}
      nightMode={isDark}
      interactiveDisabled={!isInteractive}
      rotateGesturesDisabled
      tiltGesturesDisabled
      logoPadding={{
        horizontal: toLogoPaddingPx(insets.right),
        vertical: toLogoPaddingPx(insets.bottom),
      }}
      onCameraPositionChange={({nativeEvent}) =>
        onCameraChange({
          camera: toCamera(nativeEvent),
          isGesture: nativeEvent.reason === 'GESTURES',
        })
      }
      onCameraPositionChangeEnd={({nativeEvent}) =>
        onCameraIdle(toCamera(nativeEvent))
      }
      onMapPress={({nativeEvent}) => onPress(toPosition(nativeEvent))}
      onMapLongPress={({nativeEvent}) => onLongPress(toPosition(nativeEvent))}>
      <YandexOverlays store={store} />
    </Yamap>
  );
}
