import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import type {Position} from '../../../models/position';
import {SpotByWrapsSheet} from '../../casting/SpotByWrapsSheet';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useLayout} from '../../generic/hooks/useLayout';
import {useServices} from '../../generic/hooks/useServices';
import {EmptyState} from '../../generic/states/EmptyState';
import {LoadingState} from '../../generic/states/LoadingState';
import {useAddSpot} from '../../map/content/useAddSpot';
import {useFishingContent} from '../../map/content/useFishingContent';
import {MapLegend} from '../../map/view/MapLegend';
import {MapView} from '../../map/view/MapView';
import {useMapViewport} from '../../map/view/useMapViewport';
import {useStableCallback} from '../../map/view/useStableCallback';
import {RodBar} from '../../rods/RodBar';
import {AreasChip, UnsavedAreaChip} from '../areas/AreaChips';
import {LaunchSiteChip} from '../launchSites/LaunchSiteChip';
import {LayersPanel} from '../layers/LayersPanel';
import {ConsentCard} from '../panels/ConsentCard';
import {OpenPanel} from '../panels/OpenPanel';
import {RulerOverlay} from '../ruler/RulerOverlay';
import {useRulerShape} from '../ruler/useRulerShape';
import {Crosshair} from './Crosshair';
import {MapButtons} from './MapButtons';
import {MapChip} from './MapChip';
import {MapChrome} from './MapChrome';
import {MapEmptyState} from './MapEmptyState';
import {MapNotice} from './MapNotice';
import {getDraft} from './mapPanel';
import {MapTools} from './MapTools';
import {PanButtons} from './PanButtons';
import {useHasToolRow} from './useHasToolRow';
import {useMapContent} from './useMapContent';
import {useMapFrame} from './useMapFrame';
import {useMapPanel} from './useMapPanel';
import {useMapParams} from './useMapParams';
import {useMissionFocus} from './useMissionFocus';
import {usePanelContent} from './usePanelContent';
import {useTripPreview} from './useTripPreview';
import {WaterChip} from './WaterChip';

export function MapScreen(): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const content = useMapContent();
  const {boat, depthMap, homePosition, overlay, phoneMarker, scan, track} =
    content;
  const viewport = useMapViewport({
    initialFocus: 'content',
    contentBounds: content.bounds,
    boatPosition: boat?.marker.position,
  });
  const controls = useMapPanel(viewport);
  const panelContent = usePanelContent(controls, content.spots);
  const {panel} = panelContent;
  const needsConsent =
    useStore(useServices().onlineMap.store).status === 'unasked';
  const hasPanel = panel !== null || needsConsent;
  const {isLayersOpen, setIsLayersOpen} = controls;
  const frame = useMapFrame(viewport, {hasPanel, isLayersOpen});
  const {isTall} = useLayout();
  const hasToolRow = useHasToolRow();
  const addSpot = useAddSpot(depthMap);
  const fishing = useFishingContent(controls.selectLaunchSite);
  // Not in the tools, which a rotation mounts again.
  const [isWrapsSheetOpen, setIsWrapsSheetOpen] = useState(false);
  const selectScan = (scanId: string | null): void =>
    content.updateSelection({scanId});
  useMapParams({viewport, controls, selectScan});
  useMissionFocus(controls, viewport);

  const trip = useTripPreview(controls, panelContent, viewport);
  const markers = useMemo(
    () => [...panelContent.markers, ...trip.markers],
    [panelContent.markers, trip.markers],
  );
  const rulerShape = useRulerShape(
    panel?.type === 'ruler' ? panel.ruler : null,
  );
  const handlePress = (position: Position): void => {
    if (trip.isPlacingApproach) {
      trip.setApproach(position);
    } else if (
      panel?.type === 'spot' ||
      panel?.type === 'route' ||
      panel?.type === 'launchSite'
    ) {
      controls.setPanel(null);
    } else if (panel?.type !== 'trip') {
      controls.selectPosition(position);
    }
  };
  const isDrafting = getDraft(panel) !== null;
  const hasCrosshair =
    isDrafting ||
    trip.isPlacingApproach ||
    panel?.type === 'ruler' ||
    panel?.type === 'launchSitePlacement';
  const selectHome = useStableCallback(() => {
    if (homePosition) {
      controls.selectHome(homePosition);
    }
  });
  // Neither the water's chip nor the legend may cover a trip's path or the ruler.
  const isPreviewing =
    panel?.type === 'trip' ||
    panel?.type === 'ruler' ||
    panel?.type === 'route';
  // Nor the lake while layers are chosen, nor a trip on a low screen.
  const hasWaterChip = !isPreviewing && !isLayersOpen && (hasToolRow || isTall);
  const legendScale = overlay?.layer.scale ?? track?.scale;
  // Beside a panel on a short screen, the legend would lie in the middle of the map's lower edge.
  const hasLegend =
    isLayersOpen || !hasPanel || !(frame.isShort || isPreviewing);
  const scanName =
    scan && (scan.name || formatter.formatDateTime(scan.startedAt));
  const showWater = (): void => {
    content.updateSelection({scanId: null, highlight: null});
    viewport.setFocus({type: 'content'});
  };
  const waterChip = <WaterChip viewport={viewport} onSwitch={showWater} />;

  const renderPlaceholder = (): ReactElement => {
    if (content.isFailed) {
      return (
        <EmptyState
          icon="alert-circle-outline"
          message={t('common.loadFailed')}
          action={{label: t('common.retry'), onPress: content.reloadSpots}}
        />
      );
    }
    return content.isLoading ? (
      <LoadingState />
    ) : (
      <MapEmptyState viewport={viewport}>{waterChip}</MapEmptyState>
    );
  };
  const layersPanel = isLayersOpen && (
    <LayersPanel
      content={content}
      isWide={frame.isWide}
      onClose={() => setIsLayersOpen(false)}
    />
  );
  const renderPanel = (): ReactElement | null => {
    if (layersPanel && frame.isWide) {
      return layersPanel;
    }
    if (panel === null) {
      return needsConsent ? <ConsentCard /> : null;
    }
    return (
      <OpenPanel
        {...{panel, controls, content, panelContent, trip, viewport}}
      />
    );
  };

  return (
    <MapView
      viewport={viewport}
      overlay={track?.backdrop ?? overlay}
      areas={content.areas}
      spots={content.spots}
      selectedSpotId={panel?.type === 'moveSpot' ? null : panelContent.spot?.id}
      markers={markers}
      fishing={fishing}
      baitMarkers={content.baitMarkers}
      movingMarker={phoneMarker}
      boat={boat}
      homePosition={homePosition}
      shapeLayers={{
        track: track?.shapes,
        surveyArea: panelContent.surveyShapes,
        route: trip.shapes ?? panelContent.routeShapes ?? content.missionShapes,
      }}
      renderTool={camera =>
        panel?.type === 'ruler' && (
          <RulerOverlay ruler={panel.ruler} {...{camera, viewport}} />
        )
      }
      toolShape={rulerShape}
      hasCrosshair={hasCrosshair}
      legend={
        hasLegend &&
        legendScale && (
          <MapLegend
            overlay={overlay}
            scale={legendScale}
            isCompact={frame.isLegendCompact}
          />
        )
      }
      footerInsets={frame.footerInsets}
      placeholder={renderPlaceholder()}
      hasDoubleTap={!isDrafting}
      onSpotPress={controls.selectSpot}
      onHomePress={selectHome}
      onPress={handlePress}
      onLongPress={isDrafting ? controls.selectPosition : addSpot}>
      {hasCrosshair && <Crosshair viewport={viewport} />}
      <MapChrome
        frame={frame}
        chips={
          <>
            {hasWaterChip && waterChip}
            {hasWaterChip && !hasPanel && (
              <LaunchSiteChip controls={controls} />
            )}
            {scanName && (
              <MapChip
                icon="chart-timeline-variant"
                label={scanName}
                trailingIcon="close"
                accessibilityLabel={t('map.water.hideTrack', {name: scanName})}
                onPress={() => selectScan(null)}
              />
            )}
            <UnsavedAreaChip />
            <MapNotice depthMap={depthMap} />
            {content.selection.hasPanButtons && (
              <PanButtons viewport={viewport} />
            )}
          </>
        }
        buttons={
          <MapButtons
            viewport={viewport}
            isCompact={frame.isWide ? frame.isShort && isLayersOpen : hasPanel}
            hasLegend={
              hasLegend && frame.footerInsets !== null && !frame.hasRodColumn
            }
            onLayersPress={() => setIsLayersOpen(!isLayersOpen)}
            onAddSpot={hasToolRow ? undefined : controls.selectCentre}
          />
        }
        tools={
          hasToolRow && (
            <MapTools
              controls={controls}
              onAddByWraps={() => setIsWrapsSheetOpen(true)}>
              <AreasChip viewport={viewport} />
            </MapTools>
          )
        }
        rods={<RodBar />}
        panel={renderPanel()}
      />
      {!frame.isWide && layersPanel}
      {isWrapsSheetOpen && (
        <SpotByWrapsSheet onClose={() => setIsWrapsSheetOpen(false)} />
      )}
    </MapView>
  );
}
