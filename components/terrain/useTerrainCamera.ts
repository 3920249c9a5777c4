import {useMemo, useState} from 'react';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import type {Size} from '../../models/mapCamera';
import type {Terrain} from '../../services/terrain/buildTerrain';
import {getInitialCamera} from '../../services/terrain/getInitialCamera';
import type {HeightField} from '../../services/terrain/heightField';
import {
  createView,
  type TerrainCamera,
  type TerrainView,
} from '../../services/terrain/terrainCamera';
import {MOVE_TIMING} from '../map/offline/useMapGestures';

export interface CameraControls {
  /** Changes with each frame of a gesture or an animation, on the UI thread. */
  camera: SharedValue<TerrainCamera>;
  /** The UI runtime's one copy of the field. A worklet that captured the field itself would copy it again. */
  field: DerivedValue<HeightField>;
  /** Where the last gesture ended, or where the running animation will. */
  settledView: TerrainView;
  settleCamera(camera: TerrainCamera): void;
  animateCamera(target: TerrainCamera): void;
}

export function useTerrainCamera(terrain: Terrain, size: Size): CameraControls {
  const {field} = terrain;
  const [settledCamera, settleCamera] = useState(() =>
    getInitialCamera(terrain, size),
  );
  const camera = useSharedValue(settledCamera);
  return {
    camera,
    field: useDerivedValue(() => field),
    settledView: useMemo(
      () => createView(settledCamera, field, size),
      [settledCamera, field, size],
    ),
    settleCamera,
    animateCamera(target) {
      settleCamera(target);
      camera.set(withTiming({...target}, MOVE_TIMING));
    },
  };
}
