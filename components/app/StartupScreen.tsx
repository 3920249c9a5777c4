import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useColorScheme, View} from 'react-native';
import {ThemeProvider} from 'react-native-paper';

import {Logo} from '../../assets/brand/Logo';
import {DatabaseOpenError} from '../../services/database/openDatabase';
import {PAPER_THEMES, THEMES} from '../../stylesheets';
import {FailureScreen} from './FailureScreen';

interface StartupScreenProps {
  error: Error | null;
  onRetry(): void;
}

/** Continues the splash screen while the records open, or says why they could not. */
export function StartupScreen({
  error,
  onRetry,
}: StartupScreenProps): ReactElement {
  const {t} = useTranslation();
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const {colors} = THEMES[themeName];
  if (!error) {
    return (
      <View style={[styles.splash, {backgroundColor: colors.navigationBar}]}>
        <Logo size={120} color={colors.onNavigationBar} />
      </View>
    );
  }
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
