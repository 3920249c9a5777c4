import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ThemeProvider} from 'react-native-paper';

import {Logo} from '../../assets/brand/Logo';
import {DatabaseOpenError} from '../../services/database/openDatabase';
import type {StartFailure} from '../../services/ServiceHost';
import {PAPER_THEMES, THEMES} from '../../stylesheets';
import {FailureScreen} from './FailureScreen';
import {useThemeName} from './useThemeName';

interface StartupScreenProps {
  failure: StartFailure | null;
  onRetry(): void;
}

/** Continues the splash screen while the records open, or says why they could not. */
export function StartupScreen({
  failure,
  onRetry,
}: StartupScreenProps): ReactElement {
  const {t} = useTranslation();
  const themeName = useThemeName(failure?.theme ?? 'system');
  const {colors} = THEMES[themeName];
  if (!failure) {
    return (
      <View style={[styles.splash, {backgroundColor: colors.navigationBar}]}>
        <Logo size={120} color={colors.onNavigationBar} />
      </View>
    );
  }
  const {error} = failure;
  const isNewerVersion =
    error instanceof DatabaseOpenError && error.failure === 'newerVersion';
  return (
    <ThemeProvider theme={PAPER_THEMES[themeName]}>
      <FailureScreen
        icon="database-alert-outline"
        title={t('common.recovery.startTitle')}
        message={t(
          isNewerVersion
            ? 'common.recovery.newerVersion'
            : 'common.recovery.startFailed',
        )}
        action={{label: t('common.retry'), onPress: onRetry}}
      />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  splash: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
