import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../../stylesheets';
import {AppText} from '../../generic/display/AppText';
import {Icon} from '../../generic/display/Icon';
import {LoadingState} from '../../generic/states/LoadingState';

/** What a small embedded map shows without a position. */
export function MapPlaceholder({
  isLoading,
}: {
  isLoading: boolean;
}): ReactElement {
  const {t} = useTranslation();
  if (isLoading) {
    return <LoadingState />;
  }
  return (
    <View style={styles.container}>
      <Icon name="map-marker-off-outline" size={32} color="secondaryText" />
      <AppText variant="caption" color="secondaryText" align="center">
        {t('map.empty.noPosition')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
});
