import type {ReactElement} from 'react';

import type {PointDraft} from '../../../models/pointDraft';
import type {MapViewport} from '../../map/view/MapViewport';
import {LaunchSiteCard} from '../launchSites/LaunchSiteCard';
import {LaunchSitePlacementCard} from '../launchSites/LaunchSitePlacementCard';
import {createRouteEditorPanel, type MapPanel} from '../overview/mapPanel';
import type {MapScreenContent} from '../overview/useMapContent';
import type {MapPanelControls} from '../overview/useMapPanel';
import type {PanelContent} from '../overview/usePanelContent';
import type {TripPreview} from '../overview/useTripPreview';
import {RulerCard} from '../ruler/RulerCard';
import type {DraftProps} from './DraftPoints';
import {HomeCard} from './HomeCard';
import {MoveSpotCard} from './MoveSpotCard';
import {PointCard} from './PointCard';
import {RouteCard} from './RouteCard';
import {RouteEditor} from './RouteEditor';
import {SpotCard} from './SpotCard';
import {SurveyEditor} from './SurveyEditor';
import {TripPanelCard} from './TripPanelCard';

interface OpenPanelProps {
  panel: MapPanel;
  controls: MapPanelControls;
  content: MapScreenContent;
  panelContent: PanelContent;
  trip: TripPreview;
  viewport: MapViewport;
}

/** Connects the open card or tool to the map. */
export function OpenPanel({
  panel,
  controls,
  content,
  panelContent: {launchSite, route, spot},
  trip,
  viewport,
}: OpenPanelProps): ReactElement | null {
  const {setPanel} = controls;
  const closePanel = (): void => void controls.replacePanel(null);
  const getDraftProps = (draft: PointDraft): DraftProps => ({
    draft,
    onEdit: controls.editDraft,
    onPlaceAtCrosshair: controls.selectCentre,
  });

  switch (panel.type) {
    case 'spot':
      return (
        spot && (
          <SpotCard
            spot={spot}
            depthMap={content.depthMap}
            onMeasure={controls.openRuler}
            onMove={() =>
              setPanel({
                type: 'moveSpot',
                spotId: spot.id,
                position: {lat: spot.lat, lon: spot.lon},
              })
            }
            onClose={closePanel}
          />
        )
      );
    case 'moveSpot':
      return (
        spot && (
          <MoveSpotCard
            spot={spot}
            position={panel.position}
            depthMap={content.depthMap}
            onClose={() => setPanel({type: 'spot', spotId: spot.id})}
          />
        )
      );
    case 'point':
      return (
        <PointCard
          position={panel.position}
          depthMap={content.depthMap}
          onMeasure={controls.openRuler}
          onClose={closePanel}
        />
      );
    case 'ruler':
      return (
        <RulerCard
          ruler={panel.ruler}
          depthMap={content.depthMap}
          onPlaceAtCrosshair={controls.selectCentre}
          onClose={closePanel}
        />
      );
    case 'home':
      return <HomeCard onClose={closePanel} />;
    case 'launchSite':
      return (
        launchSite && (
          <LaunchSiteCard
            site={launchSite}
            onMove={() => controls.placeLaunchSite(launchSite, launchSite)}
            onClose={closePanel}
          />
        )
      );
    case 'launchSitePlacement':
      return (
        <LaunchSitePlacementCard
          site={panel.site}
          viewport={viewport}
          onClose={closePanel}
        />
      );
    case 'route':
      return (
        route && (
          <RouteCard
            route={route}
            onEdit={() => setPanel(createRouteEditorPanel(route))}
            trip={trip}
            onStarted={() => setPanel(null)}
            onClose={closePanel}
          />
        )
      );
    case 'routeEditor':
      return (
        <RouteEditor
          {...getDraftProps(panel.draft)}
          route={panel.route}
          waterId={content.water?.id ?? null}
          onShowRoute={({id, waypoints}) => {
            setPanel({type: 'route', routeId: id});
            viewport.fitPositions(waypoints);
          }}
          onClose={closePanel}
        />
      );
    case 'survey':
      return (
        <SurveyEditor
          {...getDraftProps(panel.draft)}
          trip={trip}
          spacingM={panel.spacingM}
          waterId={content.water?.id ?? null}
          onSpacingChange={spacingM => setPanel({...panel, spacingM})}
          onPreview={request => {
            setPanel({type: 'trip', request, editor: panel});
            viewport.fitPositions(request.corners);
          }}
          onClose={closePanel}
        />
      );
    case 'trip':
      return <TripPanelCard {...{panel, trip, controls, viewport}} />;
  }
}
