import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {createThemedStyles, SPACING, withOpacity} from '../../../stylesheets';
import {ReadoutChip} from '../../echogram/ReadoutChip';
import {useServices} from '../../generic/useServices';

/** Dims a picture that has stopped, so that it never looks live, and says why it stopped. */
export function SignalNotice({
  isConnected,
}: {
  isConnected: boolean;
}): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const isReceiving = useStore(
    useServices().sonar.store,
    sonarState => sonarState.isReceiving,
  );
  if (isReceiving) {
    return null;
  }
  return (
    <View accessibilityLiveRegion="polite" style={styles.notice}>
      <ReadoutChip
        icon={isConnected ? 'waves' : 'access-point-off'}
        color={isConnected ? 'text' : 'warning'}
        text={t(isConnected ? 'sonar.states.waiting' : 'sonar.states.noSignal')}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  notice: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: withOpacity(colors.background, 0.68),
    pointerEvents: 'none',
  },
}));
