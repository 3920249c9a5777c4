import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../generic/buttons/Button';
import {Screen} from '../../generic/layout/Screen';
import {EmptyState} from '../../generic/states/EmptyState';
import type {MapViewport} from '../../map/view/MapViewport';
import {ImportButton} from '../../transfer/ImportButton';
import {useLocatePhone} from './useLocatePhone';

/** Shown with no data and no fix; `children` go above it. */
export function MapEmptyState({
  viewport,
  children,
}: PropsWithChildren<{viewport: MapViewport}>): ReactElement {
  const {t} = useTranslation();
  const {locatePhone, isLocating} = useLocatePhone(viewport);
  return (
    <Screen>
      <View style={styles.header}>{children}</View>
      <EmptyState
        icon="map-outline"
        title={t('map.empty.title')}
        message={t('map.empty.message')}>
        <Button
          icon="crosshairs-gps"
          label={t('map.empty.showPosition')}
          loading={isLocating}
          onPress={locatePhone}
        />
        <ImportButton />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {alignItems: 'flex-start'},
});
