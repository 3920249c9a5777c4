import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';

import type {SonarSource} from '../../../services/sonar/sonarSource';
import {createThemedStyles, SPACING, withOpacity} from '../../../stylesheets';
import {ReadoutChip} from '../../echogram/ReadoutChip';
import {useServices} from '../../generic/useServices';

/** Dims a picture that has stopped, so that it never looks live, and says why it stopped. */
export function SignalNotice({
  source: {state, deviceName},
}: {
  source: SonarSource;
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
  const isConnected = state === 'connected';
  return (
    <View accessibilityLiveRegion="polite" style={styles.notice}>
      <ReadoutChip
        icon={isConnected ? 'waves' : 'access-point-off'}
        color={isConnected ? 'text' : 'warning'}
        text={t(`sonar.states.${isConnected ? 'waiting' : state}`, {
          name: deviceName,
        })}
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
