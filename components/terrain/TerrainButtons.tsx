import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {getTurnDeg} from '../../models/angle';
import type {Terrain} from '../../services/terrain/buildTerrain';
import {getInitialCamera} from '../../services/terrain/getInitialCamera';
import {anchorCamera} from '../../services/terrain/rayCasting';
import {
  getMaxZoom,
  getViewportCentre,
  MAX_TILT_DEG,
  MIN_ZOOM,
  orbitCamera,
  panCamera,
  zoomCamera,
  type TerrainCamera,
} from '../../services/terrain/terrainCamera';
import {SPACING} from '../../stylesheets';
import {RoundButton} from '../generic/buttons/RoundButton';
import type {CameraControls} from './useTerrainCamera';
import type {DragMode} from './useTerrainGestures';

const TURN_STEP_DEG = 30;
const TILT_STEP_DEG = 10;
const PAN_STEP_DP = 60;
const ARROWS = [
  {name: 'left', orbitIcon: 'rotate-right', x: -1, y: 0},
  {name: 'up', orbitIcon: 'angle-acute', x: 0, y: -1},
  {name: 'down', orbitIcon: 'angle-right', x: 0, y: 1},
  {name: 'right', orbitIcon: 'rotate-left', x: 1, y: 0},
] as const;

interface ArrowButtonsProps {
  controls: CameraControls;
  dragMode: DragMode;
  onDragModeChange(dragMode: DragMode): void;
}

/** The button equivalents of a drag in each direction, and the switch for what a drag does. */
export function ArrowButtons({
  controls: {settledView: view, animateCamera},
  dragMode,
  onDragModeChange,
}: ArrowButtonsProps): ReactElement {
  const {t} = useTranslation();
  const isPanning = dragMode === 'pan';
  const {tiltDeg} = view.camera;
  const getTarget = (x: number, y: number): TerrainCamera =>
    isPanning
      ? panCamera(view, {x: -x * PAN_STEP_DP, y: -y * PAN_STEP_DP})
      : orbitCamera(
          {...view, camera: anchorCamera(view)},
          x * TURN_STEP_DEG,
          -y * TILT_STEP_DEG,
        );
  const isAtTiltLimit = (y: number): boolean =>
    y !== 0 && tiltDeg === (y > 0 ? 0 : MAX_TILT_DEG);
  return (
    <View style={styles.row}>
      {ARROWS.map(({name, orbitIcon, x, y}) => (
        <RoundButton
          key={name}
          icon={isPanning ? `arrow-${name}` : orbitIcon}
          accessibilityLabel={t(`terrain.${dragMode}.${name}`)}
          disabled={!isPanning && isAtTiltLimit(y)}
          onPress={() => animateCamera(getTarget(x, y))}
        />
      ))}
      <RoundButton
        icon="cursor-move"
        accessibilityLabel={t('terrain.panMode')}
        selected={isPanning}
        onPress={() => onDragModeChange(isPanning ? 'orbit' : 'pan')}
      />
    </View>
  );
}

export function TerrainZoomButtons({
  controls: {settledView: view, animateCamera},
}: {
  controls: CameraControls;
}): ReactElement {
  const {t} = useTranslation();
  const changeZoom = (zoomChange: number): void =>
    animateCamera(zoomCamera(view, zoomChange, getViewportCentre(view)));
  return (
    <>
      <RoundButton
        icon="plus"
        accessibilityLabel={t('map.controls.zoomIn')}
        disabled={view.camera.zoom >= getMaxZoom(view)}
        onPress={() => changeZoom(1)}
      />
      <RoundButton
        icon="minus"
        accessibilityLabel={t('map.controls.zoomOut')}
        disabled={view.camera.zoom <= MIN_ZOOM}
        onPress={() => changeZoom(-1)}
      />
    </>
  );
}

/** Points north. A press shows the whole water again, at the chosen exaggeration. */
export function ResetButton({
  controls: {camera, settledView, animateCamera},
  terrain,
}: {
  controls: CameraControls;
  terrain: Terrain;
}): ReactElement {
  const {t} = useTranslation();
  const {azimuthDeg, exaggeration} = settledView.camera;
  const rotation = useAnimatedStyle(() => ({
    transform: [{rotate: `${-camera.get().azimuthDeg}deg`}],
  }));
  return (
    <Animated.View style={rotation}>
      <RoundButton
        icon="navigation"
        accessibilityLabel={t('terrain.reset')}
        onPress={() =>
          animateCamera({
            ...getInitialCamera(terrain, settledView.size),
            exaggeration,
            azimuthDeg: azimuthDeg + getTurnDeg(azimuthDeg, 0),
          })
        }
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm, pointerEvents: 'box-none'},
});
