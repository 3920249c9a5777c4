import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {useStore} from 'zustand';

import {getBounds} from '../../../models/geometry';
import {containsPosition} from '../../../models/mapArea';
import {findOutlineProblem} from '../../../models/outlineProblem';
import type {Position} from '../../../models/position';
import {useServices} from '../../generic/hooks/useServices';
import {LoadingState} from '../../generic/states/LoadingState';
import {useAreaDraftShapes} from '../../map/content/useAreaDraftShapes';
import {MapView} from '../../map/view/MapView';
import {useMapViewport} from '../../map/view/useMapViewport';
import type {MapStackParams} from '../../navigation';
import {NO_SPOTS} from '../../queries/useSpots';
import {LayersPanel} from '../layers/LayersPanel';
import {Crosshair} from '../overview/Crosshair';
import {MapButtons} from '../overview/MapButtons';
import {MapChrome} from '../overview/MapChrome';
import {MapEmptyState} from '../overview/MapEmptyState';
import {PanButtons} from '../overview/PanButtons';
import {useBackButton} from '../overview/useBackButton';
import {useMapContent} from '../overview/useMapContent';
import {useMapFrame} from '../overview/useMapFrame';
import {AreaEditorCard} from './AreaEditorCard';
import {AreaListCard} from './AreaListCard';
import {useCornerMarkers} from './useCornerMarkers';

/** A water's areas on the map, with their list or the editor of one of them. */
export function AreasScreen({
  navigation,
  route: {params},
}: NativeStackScreenProps<MapStackParams, 'MapAreas'>): ReactElement {
  const {areaEditor} = useServices();
  const {draft, trace} = useStore(areaEditor.store);
  const waterId = draft?.waterId ?? params.waterId;
  const content = useMapContent(waterId);
  const {boat, phoneMarker} = content;
  // Without a fix, the end of the trace stays in view.
  const tracedPosition =
    (trace?.source === 'phone' ? phoneMarker : boat?.marker)?.position ??
    trace?.positions.at(-1);
  const viewport = useMapViewport({
    initialFocus: 'content',
    contentBounds: content.bounds,
    boatPosition: tracedPosition,
  });
  const [isLayersOpen, setIsLayersOpen] = useState(false);
  const frame = useMapFrame(viewport, {hasPanel: true, isLayersOpen});
  useBackButton(isLayersOpen, () => setIsLayersOpen(false));

  const isTracing = trace !== null;
  const isDrawing = draft !== null && !isTracing;
  const corners = draft?.corners;
  useEffect(
    () => viewport.setLayout('draftBounds', getBounds(corners ?? [])),
    [viewport, corners],
  );
  // Frames an area that is opened, a finished trace, and the water once the editor closes.
  const draftKey = draft && (draft.areaId ?? 'new');
  useEffect(() => {
    const outline = areaEditor.store.getState().draft?.corners;
    if (isTracing) {
      viewport.followBoat();
    } else if (outline?.length !== 0) {
      viewport.fitPositions(outline ?? []);
    }
  }, [areaEditor, viewport, draftKey, isTracing]);
  // An area that was only looked at does not stay open.
  useEffect(
    () => () => {
      const state = areaEditor.store.getState();
      if (state.draft?.isChanged === false && !state.trace) {
        areaEditor.discardDraft();
      }
    },
    [areaEditor],
  );

  const problem = useMemo(
    () => (isDrawing ? findOutlineProblem(draft) : null),
    [draft, isDrawing],
  );
  const otherAreas = useMemo(
    () => content.areas.filter(area => area.id !== draft?.areaId),
    [content.areas, draft?.areaId],
  );
  const handlePress = (position: Position): void => {
    if (isDrawing) {
      viewport.releaseFocus();
      areaEditor.setCorner(position);
    } else if (!draft) {
      const area = otherAreas.find(
        other =>
          other.kind !== 'shoreline' && containsPosition(other, position),
      );
      if (area) {
        areaEditor.editArea(area);
      }
    }
  };

  const layersPanel = isLayersOpen && (
    <LayersPanel
      content={content}
      isWide={frame.isWide}
      onClose={() => setIsLayersOpen(false)}
    />
  );
  const card = draft ? (
    <AreaEditorCard
      draft={draft}
      problem={problem}
      viewport={viewport}
      onSetCorner={handlePress}
    />
  ) : (
    <AreaListCard
      waterId={waterId}
      waterName={content.water?.name}
      onClose={navigation.goBack}
    />
  );

  return (
    <MapView
      viewport={viewport}
      overlay={content.overlay}
      areas={otherAreas}
      spots={draft ? content.spots : NO_SPOTS}
      markers={useCornerMarkers(viewport, problem)}
      movingMarker={phoneMarker}
      boat={boat}
      homePosition={content.homePosition}
      shapeLayers={{
        track: content.track?.shapes,
        areaDraft: useAreaDraftShapes(),
      }}
      footerInsets={frame.footerInsets}
      placeholder={
        content.isLoading ? (
          <LoadingState />
        ) : (
          <MapEmptyState viewport={viewport} />
        )
      }
      hasCrosshair={isDrawing}
      hasDoubleTap={!isDrawing}
      onPress={handlePress}>
      {isDrawing && <Crosshair viewport={viewport} />}
      <MapChrome
        frame={frame}
        chips={
          content.selection.hasPanButtons && <PanButtons viewport={viewport} />
        }
        buttons={
          <MapButtons
            viewport={viewport}
            isCompact={!frame.isWide}
            hasLegend={false}
            onLayersPress={() => setIsLayersOpen(!isLayersOpen)}
          />
        }
        tools={null}
        panel={(frame.isWide && layersPanel) || card}
      />
      {!frame.isWide && layersPanel}
    </MapView>
  );
}
