import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {SPACING} from '../../stylesheets';
import {ReadoutChip} from '../echogram/ReadoutChip';
import {useServices} from '../generic/hooks/useServices';
import {useSettings} from '../generic/hooks/useSettings';
import {useDepthMap} from '../queries/useDepthMap';
import {useActiveAreas} from '../queries/useMapAreas';
import {useRecord} from '../queries/useRecord';
import {useSpots} from '../queries/useSpots';
import {useAddSpot} from './content/useAddSpot';
import {useAreaDraftShapes} from './content/useAreaDraftShapes';
import {useDepthOverlay} from './content/useDepthOverlay';
import {useFishingContent} from './content/useFishingContent';
import {useLiveContent} from './content/useLiveContent';
import {useWaterBounds} from './content/useWaterBounds';
import {TargetChip} from './TargetChip';
import {useTargetSpot} from './useTargetSpot';
import {
  BUTTON_COLUMN_WIDTH_DP,
  ButtonColumn,
  OrientationButton,
  ZoomButtons,
} from './view/CameraButtons';
import {FOOTER_HEIGHT_DP} from './view/MapFooter';
import {MapPlaceholder} from './view/MapPlaceholder';
import {MapView} from './view/MapView';
import {useMapViewport} from './view/useMapViewport';

/** What the readings and the target's chip cover. */
const INSETS = {top: 64, right: 0, bottom: FOOTER_HEIGHT_DP, left: 0};
/** On a lower map a second column of buttons would cover the boat. */
const MIN_HEIGHT_FOR_ZOOM_BUTTONS_DP = 176;

/** The current water, following the boat. It fills its parent, and `children` are readings at its top left. */
export function LiveMap({children}: PropsWithChildren): ReactElement {
  const {t} = useTranslation();
  const {currentWater} = useServices();
  const waterId = useStore(currentWater.store, state => state.waterId);
  const water = useRecord('waters', waterId);
  const depthMap = useDepthMap(waterId);
  const areas = useActiveAreas(waterId);
  const {spots, isPending} = useSpots();
  const {baitMarkers, boat, homePosition, missionShapes} = useLiveContent();
  const areaDraft = useAreaDraftShapes({isTraceOnly: true});
  const target = useTargetSpot(spots, boat);
  const headingUp = useSettings(settings => settings.headingUp);
  const knownHeadingDeg =
    boat?.marker.kind === 'boat' ? boat.marker.rotationDeg : undefined;
  const {map} = depthMap;
  const viewport = useMapViewport({
    initialFocus: 'boat',
    contentBounds: useWaterBounds({water, map, areas, spots, homePosition}),
    boatPosition: boat?.marker.position,
    headingDeg: headingUp ? knownHeadingDeg : null,
    insets: INSETS,
  });
  const hasZoomButtons = useStore(
    viewport.store,
    ({size}) => (size?.height ?? 0) >= MIN_HEIGHT_FOR_ZOOM_BUTTONS_DP,
  );
  return (
    <View style={styles.fill}>
      <MapView
        viewport={viewport}
        overlay={useDepthOverlay(depthMap)}
        areas={areas}
        spots={spots}
        selectedSpotId={target.spot?.id}
        onSpotPress={target.toggleSpot}
        fishing={useFishingContent()}
        baitMarkers={baitMarkers}
        boat={boat}
        homePosition={homePosition}
        shapeLayers={{track: target.shapes, areaDraft, route: missionShapes}}
        onLongPress={useAddSpot(depthMap)}
        placeholder={<MapPlaceholder isLoading={isPending} />}>
        <ButtonColumn hasFooter={false}>
          <OrientationButton viewport={viewport} />
          {hasZoomButtons && <ZoomButtons viewport={viewport} />}
        </ButtonColumn>
      </MapView>
      <View style={styles.readings}>{children}</View>
      <View style={styles.target}>
        {target.spot ? (
          <TargetChip name={target.spot.name} distanceM={target.distanceM} />
        ) : (
          boat &&
          spots.length > 0 && (
            <ReadoutChip icon="gesture-tap" text={t('live.map.chooseSpot')} />
          )
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  // Both leave the middle free, where the water ahead is.
  readings: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    alignItems: 'flex-start',
    gap: SPACING.xs,
    pointerEvents: 'none',
  },
  target: {
    position: 'absolute',
    right: BUTTON_COLUMN_WIDTH_DP + SPACING.xs,
    bottom: SPACING.sm,
    width: '46%',
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
});
