import {Roboto_700Bold} from '@expo-google-fonts/roboto/700Bold';
import {Canvas, Picture, useFont} from '@shopify/react-native-skia';
import {memo, useEffect, useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDerivedValue, type SharedValue} from 'react-native-reanimated';

import type {Box} from '../../models/labelLayout';
import type {Size} from '../../models/mapCamera';
import {layOutAnnotations} from '../../services/terrain/annotations';
import {createView} from '../../services/terrain/terrainCamera';
import {DrawingScope} from '../echogram/drawing/DrawingScope';
import type {MapMarker} from '../map/content/mapMarker';
import {disposeLater} from '../map/offline/skiaResources';
import {
  createScene,
  type SceneInput,
  type TerrainScene,
} from './drawing/createScene';
import {LABEL_FONT_SIZE, recordFrame} from './drawing/recordFrame';
import {toDrawnMarker} from './drawing/toDrawnMarker';
import {MarkerText} from './MarkerText';
import type {CameraControls} from './useTerrainCamera';
import type {TerrainDetail} from './useTerrainDetail';

interface TerrainCanvasProps
  extends SceneInput, Pick<CameraControls, 'camera' | 'field'> {
  detail: SharedValue<TerrainDetail>;
  markers: MapMarker[];
  /** Text keeps clear of these. */
  controlBoxes: Box[];
  size: Size;
}

function useScene({terrain, scale, areas, colors}: SceneInput): TerrainScene {
  const {scope, scene} = useMemo(() => {
    const newScope = new DrawingScope();
    return {
      scope: newScope,
      scene: createScene(newScope, {terrain, scale, areas, colors}),
    };
  }, [terrain, scale, areas, colors]);
  useEffect(() => () => disposeLater([scope]), [scope]);
  return scene;
}

/** Records a picture on the UI thread whenever the camera or the content changes, and at no other time. */
export const TerrainCanvas = memo(function TerrainCanvas({
  camera,
  field,
  detail,
  markers,
  controlBoxes,
  size,
  ...sceneInput
}: TerrainCanvasProps): ReactElement {
  const {terrain, colors} = sceneInput;
  const scene = useScene(sceneInput);
  const font = useFont(Roboto_700Bold, LABEL_FONT_SIZE);
  const drawnMarkers = useMemo(
    () => markers.map(marker => toDrawnMarker(marker, terrain, colors)),
    [markers, terrain, colors],
  );
  // The garbage collector frees a picture, because the canvas can still read it after the next one is recorded.
  const frame = useDerivedValue(() => {
    const view = createView(camera.get(), field.get(), size);
    const {mesh, labels} = detail.get();
    const layout = layOutAnnotations(view, drawnMarkers, labels, controlBoxes);
    return {
      layout,
      picture: recordFrame({
        scene,
        view,
        mesh,
        labels,
        markers: drawnMarkers,
        layout,
        font,
      }),
    };
  });
  const picture = useDerivedValue(() => frame.get().picture);
  const layout = useDerivedValue(() => frame.get().layout);

  return (
    <View style={[styles.layers, {backgroundColor: colors.background}]}>
      <Canvas style={styles.canvas} colorSpace="srgb">
        <Picture picture={picture} />
      </Canvas>
      {markers.map((marker, index) => (
        <MarkerText
          key={marker.id}
          marker={marker}
          anchor={drawnMarkers[index]}
          layout={layout}
          index={index}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  layers: {flex: 1, overflow: 'hidden', pointerEvents: 'none'},
  canvas: {flex: 1},
});
