import type {LaunchSite} from '../../../models/launchSite';
import type {MissionRequest} from '../../../models/missionPlan';
import {createPointDraft, type PointDraft} from '../../../models/pointDraft';
import type {Position} from '../../../models/position';
import {MAX_ROUTE_WAYPOINT_COUNT, type Route} from '../../../models/route';
import {SURVEY_SPACINGS_M} from '../../../models/surveyCoverage';
import type {RulerStore} from '../ruler/rulerStore';

const MAX_CORNER_COUNT = 30;

export interface RouteEditorPanel {
  type: 'routeEditor';
  /** Null for a new route. */
  route: Route | null;
  draft: PointDraft;
}

export interface SurveyPanel {
  type: 'survey';
  draft: PointDraft;
  spacingM: number;
}

export interface TripPanel {
  type: 'trip';
  request: MissionRequest;
  /** Close leads back to it. */
  editor?: SurveyPanel;
}

/** The card or tool that is open over the map; it decides what a tap does. */
export type MapPanel =
  | {type: 'spot'; spotId: string}
  | {type: 'moveSpot'; spotId: string; position: Position}
  | {type: 'point'; position: Position}
  | {type: 'ruler'; ruler: RulerStore}
  | {type: 'home'}
  | {type: 'launchSite'; launchSiteId: string}
  /** `site` is null for a new one. */
  | {type: 'launchSitePlacement'; site: LaunchSite | null}
  | {type: 'route'; routeId: string}
  | RouteEditorPanel
  | SurveyPanel
  | TripPanel;

export function createRouteEditorPanel(route: Route | null): RouteEditorPanel {
  const points = route?.waypoints ?? [];
  const draft = createPointDraft(points, MAX_ROUTE_WAYPOINT_COUNT);
  return {type: 'routeEditor', route, draft};
}

export function createSurveyPanel(): SurveyPanel {
  const draft = createPointDraft([], MAX_CORNER_COUNT);
  return {type: 'survey', draft, spacingM: SURVEY_SPACINGS_M[1]};
}

export function getDraft(panel: MapPanel | null): PointDraft | null {
  return panel && 'draft' in panel ? panel.draft : null;
}
