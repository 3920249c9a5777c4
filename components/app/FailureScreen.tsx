import type {ComponentProps, ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles, TOUCH_TARGET} from '../../stylesheets';
import {Screen} from '../generic/layout/Screen';
import {HeaderWordmark} from '../generic/layout/stackOptions';
import {EmptyState} from '../generic/states/EmptyState';

/** A failure outside the navigator. It draws its own header, which the light status bar needs behind it. */
export function FailureScreen(
  props: ComponentProps<typeof EmptyState>,
): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <>
      <View style={[styles.header, {paddingTop: insets.top}]}>
        <View style={styles.headerContent}>
          <HeaderWordmark />
        </View>
      </View>
      <Screen>
        <EmptyState {...props} />
      </Screen>
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  header: {backgroundColor: colors.navigationBar},
  headerContent: {
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
