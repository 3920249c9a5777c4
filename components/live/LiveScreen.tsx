import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles} from '../../stylesheets';
import {useLayout} from '../generic/hooks/useLayout';
import {InstrumentScreen} from '../generic/layout/InstrumentScreen';
import {LiveLayoutSheet} from './LiveLayoutSheet';
import {LivePanels} from './LivePanels';
import {StatusStrip} from './status/StatusStrip';
import {useHasBoatGps, useIsSonarShown} from './useLiveLayout';
import {useNightThemeToggle} from './useNightThemeToggle';
import {LayoutButton, NightThemeButton} from './ViewControls';

export function LiveScreen(): ReactElement {
  return (
    <InstrumentScreen>
      <LiveContent />
    </InstrumentScreen>
  );
}

function LiveContent(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasSonar = useIsSonarShown();
  const {isTablet} = useLayout();
  // A tablet shows the map and the compass together.
  const hasLayoutChoice = (useHasBoatGps() && !isTablet) || hasSonar;
  const toggleNightTheme = useNightThemeToggle();
  const [isSheetVisible, setSheetVisible] = useState(false);

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      <StatusStrip>
        <NightThemeButton onPress={toggleNightTheme} />
        {hasLayoutChoice && (
          <LayoutButton onPress={() => setSheetVisible(true)} />
        )}
      </StatusStrip>
      <LivePanels />
      <LiveLayoutSheet
        visible={isSheetVisible}
        onClose={() => setSheetVisible(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));
