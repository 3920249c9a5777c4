import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import type {MapShapes} from '../../../adapters/map';
import type {Position} from '../../../models/position';
import type {Route} from '../../../models/route';
import type {Spot} from '../../../models/spot';
import {planSurvey, type SurveyResult} from '../../../models/survey';
import {
  createCursorMarker,
  createPointMarkers,
} from '../../map/content/createPointMarkers';
import type {MapMarker} from '../../map/content/mapMarker';
import {createRouteShapes, createSurveyShapes} from '../../map/content/shapes';
import {useMapColors} from '../../map/useMapColors';
import {useRecord} from '../../queries/useRecord';
import {getDraft, type MapPanel} from './mapPanel';
import {useAutopilotBoat} from './useAutopilotBoat';
import type {MapPanelControls} from './useMapPanel';

export interface PanelContent {
  /** Null also when the record that the panel shows has been deleted. */
  panel: MapPanel | null;
  markers: MapMarker[];
  /** Null when the panel draws no route or area. */
  shapes: MapShapes | null;
  /** Where the boat would head first. */
  target: Position | null;
  route: Route | null;
  spot: Spot | null;
  survey: SurveyResult | null;
}

/** What the open panel adds to the map. */
export function usePanelContent(
  {panel, editDraft}: MapPanelControls,
  spots: readonly Spot[],
): PanelContent {
  const {t} = useTranslation();
  const colors = useMapColors();
  const maxWaypointCount = useAutopilotBoat()?.device.maxWaypointCount ?? 0;
  const route = useRecord(
    'routes',
    panel?.type === 'route' ? panel.routeId : null,
  );

  const spotId = panel?.type === 'spot' ? panel.spotId : null;
  const spot = spots.find(({id}) => id === spotId) ?? null;
  const isRecordMissing =
    (panel?.type === 'route' && route === null) ||
    (panel?.type === 'spot' && spot === null);

  return useMemo(() => {
    const content = {
      panel,
      markers: [],
      shapes: null,
      target: null,
      spot,
      route,
      survey: null,
    };
    if (isRecordMissing) {
      return {...content, panel: null};
    }
    if (panel?.type === 'spot') {
      return {...content, target: spot};
    }
    if (panel?.type === 'point') {
      const marker = createCursorMarker(panel.position, t('map.markers.point'));
      return {...content, markers: [marker]};
    }
    const draft = getDraft(panel);
    const points = draft?.points ?? route?.waypoints;
    if (!points) {
      return content;
    }
    const pointName = panel?.type === 'survey' ? 'corner' : 'waypoint';
    const toggleSelection = (index: number): void =>
      editDraft({
        type: 'select',
        index: index === draft?.selectedIndex ? null : index,
      });
    const markers = createPointMarkers(points, {
      getLabel: number => t(`map.markers.${pointName}`, {number}),
      selectedIndex: draft?.selectedIndex,
      onPress: draft ? toggleSelection : undefined,
    });
    if (panel?.type !== 'survey') {
      const shapes = createRouteShapes(points, colors);
      return {...content, markers, shapes, target: points.at(0) ?? null};
    }
    const survey = planSurvey(points, panel.spacingM, maxWaypointCount);
    const passes = survey.plan?.waypoints ?? [];
    const shapes = createSurveyShapes(points, passes, colors);
    return {...content, markers, shapes, survey, target: passes.at(0) ?? null};
  }, [
    panel,
    spot,
    route,
    isRecordMissing,
    maxWaypointCount,
    editDraft,
    colors,
    t,
  ]);
}
