import {useFocusEffect} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {type ReactElement, useCallback, useLayoutEffect, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles, InstrumentTheme} from '../../stylesheets';
import {usePersistentAlerts} from '../alerts/AlertBar';
import {useLayout} from '../generic/hooks/useLayout';
import {useServices} from '../generic/hooks/useServices';
import {useSettings} from '../generic/hooks/useSettings';
import type {LiveStackParams} from '../navigation';
import {LiveLayoutSheet} from './LiveLayoutSheet';
import {LivePanels} from './LivePanels';
import {StatusStrip} from './status/StatusStrip';
import {useIsSonarShown} from './useLiveLayout';
import {useNightThemeToggle} from './useNightThemeToggle';
import {LayoutButton, NightThemeButton} from './ViewControls';

/** In a lower window an alert takes the header's height, so that the depth stays in view. */
const MIN_HEIGHT_FOR_HEADER_AND_ALERT = 700;

type LiveScreenProps = NativeStackScreenProps<LiveStackParams, 'LiveOverview'>;

export function LiveScreen(props: LiveScreenProps): ReactElement {
  useKeepAwakeSetting();
  return (
    <InstrumentTheme>
      <LiveContent {...props} />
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

function LiveContent({navigation}: LiveScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {height, isLandscape} = useLayout();
  const hasAlert = usePersistentAlerts().length > 0;
  const isHeaderShown =
    !isLandscape && !(hasAlert && height < MIN_HEIGHT_FOR_HEADER_AND_ALERT);
  const hasSonar = useIsSonarShown();
  const toggleNightTheme = useNightThemeToggle();
  const [isSheetVisible, setSheetVisible] = useState(false);

  // Landscape omits the header to gain height; its buttons move to the status strip.
  useLayoutEffect(() => {
    navigation.setOptions({
      headerShown: isHeaderShown,
      headerLeft: () => <NightThemeButton onPress={toggleNightTheme} />,
      headerRight: hasSonar
        ? () => <LayoutButton onPress={() => setSheetVisible(true)} />
        : undefined,
    });
  }, [hasSonar, isHeaderShown, navigation, toggleNightTheme]);

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: isHeaderShown ? 0 : insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      <StatusStrip>
        {isLandscape && <NightThemeButton onPress={toggleNightTheme} />}
        {isLandscape && hasSonar && (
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
