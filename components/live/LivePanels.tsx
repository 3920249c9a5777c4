import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Settings} from '../../models/settings';
import {useLayout} from '../generic/useLayout';
import {LiveMap} from '../map/LiveMap';
import {BoatDashboard} from './boat/BoatDashboard';
import {BoatPanel} from './boat/BoatPanel';
import {useJoystickRowStyle} from './boat/useJoystickRowStyle';
import {SonarPanel} from './SonarPanel';
import {LiveNotices} from './status/LiveNotices';
import {useSaveSpotHere} from './useSaveSpotHere';

/** `boat` is the layout without a sonar, or with Sonar Mode off. */
export type LiveLayout = Settings['liveLayout'] | 'boat';

const PHONE_PANEL_WIDTH = 392;
const TABLET_PANEL_WIDTH = 440;
const TABLET_PANEL_HEIGHT = 240;
/** Of the window's height; the panel's content sets a minimum. */
const PHONE_PANEL_HEIGHT_FRACTION = 0.26;

/** The main panel keeps its position in the tree, so rotation does not remount the echogram or the map. */
export function LivePanels({layout}: {layout: LiveLayout}): ReactElement {
  const {isLandscape, isTablet} = useLayout();
  const rowStyle = useJoystickRowStyle();
  const saveSpotHere = useSaveSpotHere('sonar');
  if (layout === 'boat' && !isTablet) {
    return (
      <>
        <LiveNotices />
        <BoatDashboard />
      </>
    );
  }
  return (
    <View testID="livePanels" style={[styles.fill, isLandscape && rowStyle]}>
      <View style={styles.fill}>
        <LiveNotices />
        {layout === 'boat' ? (
          <LiveMap />
        ) : (
          <SonarPanel onSaveSpot={saveSpotHere} />
        )}
      </View>
      {layout === 'sonarAndBoat' &&
        (isTablet ? <TabletSidePanel /> : <PhoneBoatPanel />)}
      {layout === 'sonarAndMap' && (
        <View style={styles.map}>
          <LiveMap />
        </View>
      )}
      {layout === 'boat' && (
        <View style={isLandscape ? styles.fill : styles.tabletDashboard}>
          <BoatDashboard />
        </View>
      )}
    </View>
  );
}

function PhoneBoatPanel(): ReactElement {
  const {isLandscape, height} = useLayout();
  return (
    <BoatPanel
      style={
        isLandscape
          ? styles.phoneColumn
          : {minHeight: height * PHONE_PANEL_HEIGHT_FRACTION}
      }
    />
  );
}

function TabletSidePanel(): ReactElement {
  const {isLandscape} = useLayout();
  const rowStyle = useJoystickRowStyle();
  return (
    <View
      style={isLandscape ? styles.tabletColumn : [rowStyle, styles.tabletRow]}>
      <View style={styles.fill}>
        <LiveMap />
      </View>
      <BoatPanel style={styles.tabletPanel} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  map: {flex: 0.85},
  phoneColumn: {width: PHONE_PANEL_WIDTH, maxWidth: '58%'},
  tabletColumn: {width: TABLET_PANEL_WIDTH},
  tabletRow: {minHeight: 300},
  tabletPanel: {width: TABLET_PANEL_WIDTH, minHeight: TABLET_PANEL_HEIGHT},
  tabletDashboard: {flex: 1.4},
});
