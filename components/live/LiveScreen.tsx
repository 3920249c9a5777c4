import {useFocusEffect} from '@react-navigation/native';
import {type ReactElement, useCallback, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles, InstrumentTheme} from '../../stylesheets';
import {useServices} from '../generic/hooks/useServices';
import {useSettings} from '../generic/hooks/useSettings';
import {LiveLayoutSheet} from './LiveLayoutSheet';
import {LivePanels} from './LivePanels';
import {StatusStrip} from './status/StatusStrip';
import {useIsSonarShown} from './useLiveLayout';
import {useNightThemeToggle} from './useNightThemeToggle';
import {LayoutButton, NightThemeButton} from './ViewControls';

export function LiveScreen(): ReactElement {
  useKeepAwakeSetting();
  return (
    <InstrumentTheme>
      <LiveContent />
    </InstrumentTheme>
  );
}

function useKeepAwakeSetting(): void {
  const {keepAwake} = useServices();
  const isEnabled = useSettings(settings => settings.keepAwake);
  useFocusEffect(
    useCallback(
      () => (isEnabled ? keepAwake.acquire() : undefined),
      [isEnabled, keepAwake],
    ),
  );
}

function LiveContent(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasSonar = useIsSonarShown();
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
        {hasSonar && <LayoutButton onPress={() => setSheetVisible(true)} />}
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
