import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useLayout} from '../generic/hooks/useLayout';
import {LiveMap} from '../map/LiveMap';
import {BoatDashboard} from './boat/BoatDashboard';
import {BoatPanel} from './boat/BoatPanel';
import {useJoystickRowStyle} from './boat/useJoystickRowStyle';
import {SonarPanel} from './SonarPanel';
import {LiveNotices} from './status/LiveNotices';
import {useLiveLayout} from './useLiveLayout';
import {useSaveSpotHere} from './useSaveSpotHere';

const PHONE_PANEL_WIDTH = 392;
const TABLET_PANEL_WIDTH = 440;
const TABLET_PANEL_HEIGHT = 240;
/** Of the window's height; the panel's content sets a minimum. */
const PHONE_PANEL_HEIGHT_FRACTION = 0.26;

/** The main panel keeps its position in the tree, so rotation does not remount the echogram or the map. */
export function LivePanels(): ReactElement {
  const layout = useLiveLayout();
  const {isLandscape} = useLayout();
  const rowStyle = useJoystickRowStyle();
  const saveSpotHere = useSaveSpotHere('sonar');
  if (layout === 'boat') {
    return (
      <>
        <LiveNotices />
        <BoatDashboard isRow={isLandscape} />
      </>
    );
  }
  return (
    <View testID="livePanels" style={[styles.fill, isLandscape && rowStyle]}>
      <View style={styles.fill}>
        <LiveNotices />
        {layout === 'map' || layout === 'boatAndMap' ? (
          <LiveMap />
        ) : (
          <SonarPanel onSaveSpot={saveSpotHere} />
        )}
      </View>
      {layout === 'sonarAndBoat' && <SidePanel />}
      {layout === 'sonarAndMap' && (
        <View style={styles.map}>
          <LiveMap />
        </View>
      )}
      {layout === 'boatAndMap' && (
        <View style={isLandscape ? styles.fill : styles.tabletDashboard}>
          <BoatDashboard isRow={false} />
        </View>
      )}
    </View>
  );
}

/** A tablet has a map beside the controls. */
function SidePanel(): ReactElement {
  const {isLandscape, isTablet, height} = useLayout();
  const rowStyle = useJoystickRowStyle();
  const tabletStyle = isLandscape ? styles.tabletColumn : styles.tabletRow;
  const phoneStyle = isLandscape
    ? styles.phoneColumn
    : {minHeight: height * PHONE_PANEL_HEIGHT_FRACTION};
  return (
    <View
      style={isTablet ? [tabletStyle, !isLandscape && rowStyle] : phoneStyle}>
      {isTablet && (
        <View style={styles.fill}>
          <LiveMap />
        </View>
      )}
      <BoatPanel style={isTablet ? styles.tabletPanel : styles.phonePanel} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  map: {flex: 0.85},
  phonePanel: {flexGrow: 1, flexShrink: 1},
  phoneColumn: {width: PHONE_PANEL_WIDTH, maxWidth: '58%'},
  tabletColumn: {width: TABLET_PANEL_WIDTH},
  tabletRow: {minHeight: 300},
  tabletPanel: {width: TABLET_PANEL_WIDTH, minHeight: TABLET_PANEL_HEIGHT},
  tabletDashboard: {flex: 1.4},
});
