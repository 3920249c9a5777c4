import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {SPACING, useTheme} from '../../../stylesheets';
import {AppText} from '../display/AppText';

export function LoadingState({message}: {message?: string}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View testID="loadingState" style={styles.container}>
      <ActivityIndicator
        size="large"
        color={colors.accent}
        accessibilityLabel={message ?? t('common.loading')}
      />
      {message !== undefined && (
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
});
