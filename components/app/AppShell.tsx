import {NavigationContainer} from '@react-navigation/native';
import {type ReactElement, useEffect, useMemo} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView} from 'react-native';
import {Portal} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {logEvent} from '../../models/log';
import {createThemedStyles, useTheme} from '../../stylesheets';
import {createNavigationTheme} from '../../stylesheets/libraryThemes';
import {NotificationOffer} from '../alerts/NotificationOffer';
import {BoatOverlay} from '../autopilot/BoatOverlay';
import {LogCatchHost} from '../catches/LogCatchHost';
import {useServices} from '../generic/hooks/useServices';
import {AccessibilityLayer} from '../generic/overlays/AccessibilityLayer';
import {ConfirmationHost} from '../generic/overlays/useConfirm';
import {ToastHost, useToast} from '../generic/overlays/useToast';
import {RecordingOverlay} from '../live/RecordingOverlay';
import {SaveSpotHost} from '../records/spots/SaveSpotHost';
import {FailureScreen} from './FailureScreen';
import {RootNavigator} from './RootNavigator';
import {SafetyDock} from './SafetyDock';

/** The dock is outside the navigator, its sheets and its error boundary, so Stop is always reachable. */
export function AppShell(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const {driving, settings} = useServices();
  const showToast = useToast();

  useEffect(
    () => settings.onSaveFailure(() => showToast(t('common.saveFailed'))),
    [settings, showToast, t],
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.shell}>
      {/* This provider measures the area above the dock, which has no bottom inset while the dock shows. */}
      <SafeAreaProvider>
        <ErrorBoundary
          FallbackComponent={RecoveryScreen}
          onError={error => {
            driving.release();
            logEvent('Rendering failed', error);
          }}>
          <NavigationContainer theme={navigationTheme}>
            <Portal.Host>
              <AccessibilityLayer style={styles.shell}>
                <RootNavigator />
              </AccessibilityLayer>
              <BoatOverlay />
              <RecordingOverlay />
              <SaveSpotHost />
              <LogCatchHost />
              <NotificationOffer />
              <ConfirmationHost />
            </Portal.Host>
            <ToastHost />
          </NavigationContainer>
        </ErrorBoundary>
      </SafeAreaProvider>
      <SafetyDock />
    </KeyboardAvoidingView>
  );
}

function RecoveryScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  const {t} = useTranslation();
  return (
    <FailureScreen
      icon="lifebuoy"
      title={t('common.recovery.crashTitle')}
      message={t('common.recovery.crashMessage')}
      action={{
        label: t('common.recovery.reload'),
        onPress: resetErrorBoundary,
      }}
    />
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  shell: {flex: 1, backgroundColor: colors.background},
}));
