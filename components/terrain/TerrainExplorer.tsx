import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import type {Point} from '../../models/geometry';
import type {Size} from '../../models/mapCamera';
import type {Terrain} from '../../services/terrain/buildTerrain';
import {
  createView,
  getViewportCentre,
  type TerrainCamera,
} from '../../services/terrain/terrainCamera';
import {LoadingState} from '../generic/states/LoadingState';
import {
  createDepthLayer,
  type DepthOverlay,
} from '../map/content/useDepthOverlay';
import {useMapColors} from '../map/useMapColors';
import {useStableCallback} from '../map/view/useStableCallback';
import type {DepthMapView} from '../queries/useDepthMap';
import {NO_AREAS, useMapAreas} from '../queries/useMapAreas';
import {TerrainCanvas} from './TerrainCanvas';
import {TerrainChrome} from './TerrainChrome';
import {useControlBoxes} from './useControlBoxes';
import {useDepthReading} from './useDepthReading';
import {useTerrainCamera} from './useTerrainCamera';
import {useTerrainDetail} from './useTerrainDetail';
import {useTerrainGestures, type DragMode} from './useTerrainGestures';
import {useTerrainMarkers} from './useTerrainMarkers';

interface TerrainExplorerProps {
  waterId: string;
  terrain: Terrain;
  depthMap: DepthMapView;
  size: Size;
}

/** The 3D picture with its gestures and buttons. */
export function TerrainExplorer({
  waterId,
  terrain,
  depthMap,
  size,
}: TerrainExplorerProps): ReactElement {
  const {t} = useTranslation();
  const {map} = terrain;
  const colors = useMapColors();
  const overlay = useMemo(
    (): DepthOverlay => ({
      kind: 'depth',
      layer: createDepthLayer(map, colors),
      levelM: map.levelM,
    }),
    [map, colors],
  );
  const {data: areas = NO_AREAS} = useMapAreas(waterId);
  const controls = useTerrainCamera(terrain, size);
  const {settledView} = controls;
  const detail = useTerrainDetail(terrain, settledView);

  const {text, marker, readDepth} = useDepthReading(
    depthMap,
    map.origin,
    areas,
  );
  const {markers: recordMarkers, limitText} = useTerrainMarkers(
    waterId,
    map.origin,
    settledView,
  );
  const markers = useMemo(
    () => (marker ? [marker, ...recordMarkers] : recordMarkers),
    [marker, recordMarkers],
  );
  const {controlBoxes, ...layoutHandlers} = useControlBoxes(size);
  const [dragMode, setDragMode] = useState<DragMode>('orbit');
  const handlePress = useStableCallback(
    (screenPoint: Point, camera: TerrainCamera) =>
      readDepth(createView(camera, terrain.field, size), screenPoint),
  );
  const gesture = useTerrainGestures(controls, dragMode, handlePress);

  if (detail === null) {
    return <LoadingState message={t('terrain.loading')} />;
  }
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View style={styles.fill} collapsable={false} testID="terrain-picture">
          <TerrainCanvas
            terrain={terrain}
            scale={overlay.layer.scale}
            areas={areas}
            colors={colors}
            camera={controls.camera}
            field={controls.field}
            detail={detail}
            markers={markers}
            controlBoxes={controlBoxes}
            size={size}
          />
        </View>
      </GestureDetector>
      <TerrainChrome
        {...layoutHandlers}
        terrain={terrain}
        overlay={overlay}
        controls={controls}
        readingText={text}
        limitText={limitText}
        onReadCentre={() =>
          readDepth(settledView, getViewportCentre(settledView))
        }
        dragMode={dragMode}
        onDragModeChange={setDragMode}
      />
    </>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
