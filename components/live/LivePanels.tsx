import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {SPACING} from '../../stylesheets';
import {useHasMission} from '../autopilot/useHasMission';
import {useLayout} from '../generic/hooks/useLayout';
import {useServices} from '../generic/hooks/useServices';
import {LiveMap} from '../map/LiveMap';
import {BUTTON_COLUMN_WIDTH_DP} from '../map/view/CameraButtons';
import {BoatChips} from './boat/BoatChips';
import {BoatDashboard} from './boat/BoatDashboard';
import {BoatPanel} from './boat/BoatPanel';
import {Joystick} from './boat/Joystick';
import {RodRow} from './boat/RodRow';
import {useJoystickRowStyle} from './boat/useJoystickRowStyle';
import {LiveLaunchSiteOffer} from './LiveLaunchSiteOffer';
import {MapPanel} from './MapPanel';
import {NoDevicePanel} from './NoDevicePanel';
import {SonarPanel} from './SonarPanel';
import {LiveNotices} from './status/LiveNotices';
import {useLiveArea} from './useLiveArea';
import {useLiveLayout} from './useLiveLayout';

const PHONE_PANEL_WIDTH = 392;
const TABLET_PANEL_WIDTH = 440;
const TABLET_PANEL_HEIGHT = 240;
const FLOATING_OFFER_WIDTH = 164;
/** Of the window's height; the panel's content sets a minimum. */
const PHONE_PANEL_HEIGHT_FRACTION = 0.24;

export function LivePanels(): ReactElement {
  const {onLayout, ...panelsProps} = useLiveArea();
  return (
    <View testID="liveArea" style={styles.fill} onLayout={onLayout}>
      <Panels {...panelsProps} />
    </View>
  );
}

interface PanelsProps {
  hasRods: boolean;
  isLow: boolean;
}

/** The main panel keeps its position in the tree, so rotation does not remount the echogram or the map. */
function Panels({hasRods, isLow}: PanelsProps): ReactElement {
  const layout = useLiveLayout();
  const {isLandscape, isTablet} = useLayout();
  const rowStyle = useJoystickRowStyle();
  const hasDevice = useStore(
    useServices().connections.store,
    ({boat, sonar}) => boat !== null || sonar !== null,
  );
  const hasMission = useHasMission();
  if (!hasDevice && !hasMission) {
    return (
      <>
        <LiveLaunchSiteOffer style={styles.stackedOffer} />
        <NoDevicePanel />
        {hasRods && <RodRow isLast />}
      </>
    );
  }
  if (layout === 'boat') {
    return (
      <View style={[styles.fill, isLandscape && rowStyle]}>
        <View style={styles.fill}>
          <LiveNotices />
          <LiveLaunchSiteOffer style={styles.stackedOffer} />
          <DashboardArea />
        </View>
        {/* Beside the notices and the rods, which therefore take none of its height. */}
        {isLandscape && <Joystick style={styles.joystickColumn} />}
      </View>
    );
  }
  const MainPanel =
    layout === 'map' || layout === 'mapAndBoat' || layout === 'mapAndCompass'
      ? MapPanel
      : SonarPanel;
  const hasSidePanel = layout === 'sonarAndBoat' || layout === 'mapAndBoat';
  // The picture keeps its height: the rods replace the readouts, and the autopilot bar replaces both.
  const isCompact = hasMission && !isLandscape && !isTablet;
  const hasPanelReadouts = isTablet || !(hasRods || isLow || isCompact);
  return (
    <>
      <View testID="livePanels" style={[styles.fill, isLandscape && rowStyle]}>
        <View style={styles.fill}>
          <LiveNotices />
          <View style={styles.fill}>
            <MainPanel>
              {hasSidePanel && !hasPanelReadouts && <BoatChips />}
            </MainPanel>
            <LiveLaunchSiteOffer
              style={[
                styles.floatingOffer,
                MainPanel === MapPanel && styles.mapOffer,
              ]}
            />
          </View>
        </View>
        {hasSidePanel && (
          <SidePanel
            hasRods={hasRods && !isCompact}
            hasReadouts={hasPanelReadouts}
          />
        )}
        {layout === 'sonarAndMap' && (
          <View style={styles.map}>
            <LiveMap />
          </View>
        )}
        {layout === 'mapAndCompass' && (
          <View
            style={isLandscape ? styles.tabletColumn : styles.tabletDashboard}>
            <BoatDashboard isRow={false} hasRods={hasRods} />
          </View>
        )}
      </View>
      {layout === 'sonarAndMap' && hasRods && <RodRow isLast />}
    </>
  );
}

/** Measured below the notices, which would otherwise push the controls under the rods. */
function DashboardArea(): ReactElement {
  const {isLandscape} = useLayout();
  const {hasRods, onLayout} = useLiveArea();
  return (
    <View testID="dashboardArea" style={styles.dashboard} onLayout={onLayout}>
      <BoatDashboard isRow={isLandscape} hasRods={hasRods} />
    </View>
  );
}

interface SidePanelProps {
  hasRods: boolean;
  hasReadouts: boolean;
}

/** A tablet has a map beside the controls. */
function SidePanel(panelProps: SidePanelProps): ReactElement {
  const {isLandscape, isTablet, height} = useLayout();
  const rowStyle = useJoystickRowStyle();
  const tabletStyle = isLandscape ? styles.tabletColumn : styles.tabletRow;
  const phoneStyle = isLandscape
    ? styles.phoneColumn
    : (panelProps.hasReadouts || panelProps.hasRods) && {
        minHeight: height * PHONE_PANEL_HEIGHT_FRACTION,
      };
  return (
    <View
      style={isTablet ? [tabletStyle, !isLandscape && rowStyle] : phoneStyle}>
      {isTablet && (
        <View style={styles.fill}>
          <LiveMap />
        </View>
      )}
      <BoatPanel
        {...panelProps}
        style={isTablet ? styles.tabletPanel : styles.phonePanel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  map: {flex: 0.85},
  // Under an alert in a low window, the tiles would otherwise cover the notice.
  dashboard: {flex: 1, overflow: 'hidden'},
  joystickColumn: {flex: 0.38, margin: SPACING.sm},
  stackedOffer: {alignSelf: 'center', margin: SPACING.xs},
  // Beside the depth and over the surface clutter, so that the picture keeps its height.
  floatingOffer: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.xs,
    maxWidth: FLOATING_OFFER_WIDTH,
  },
  mapOffer: {right: BUTTON_COLUMN_WIDTH_DP + SPACING.xs},
  phonePanel: {flexGrow: 1, flexShrink: 1},
  // At 640 dp, this fits three columns of tiles beside the paused picture's six buttons.
  phoneColumn: {width: PHONE_PANEL_WIDTH, maxWidth: '53.8%'},
  tabletColumn: {width: TABLET_PANEL_WIDTH},
  tabletRow: {minHeight: 300},
  tabletPanel: {width: TABLET_PANEL_WIDTH, minHeight: TABLET_PANEL_HEIGHT},
  tabletDashboard: {flex: 1.4},
});
