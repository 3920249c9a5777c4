import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {
  MAX_CONTENT_WIDTH,
  MAX_WIDE_CONTENT_WIDTH,
  SPACING,
} from '../../stylesheets';
import {DevicelessSection} from '../devices/list/DevicelessSection';
import {Button} from '../generic/buttons/Button';
import {useLayout} from '../generic/hooks/useLayout';
import {EmptyState} from '../generic/states/EmptyState';
import {ConnectBoatButton} from './boat/ConnectBoatButton';
import {useSaveSpotHere} from './useSaveSpotHere';

/** Live with neither a boat nor a sonar. */
export function NoDevicePanel(): ReactElement {
  const {t} = useTranslation();
  const {isLandscape, isTall} = useLayout();
  const saveSpotHere = useSaveSpotHere('boat');
  return (
    <ScrollView
      contentContainerStyle={[styles.content, isLandscape && styles.row]}>
      <View style={isLandscape && styles.cell}>
        <EmptyState
          icon={isTall ? 'ferry' : undefined}
          message={t('live.connectBoatMessage')}>
          <ConnectBoatButton />
          <Button
            variant="secondary"
            icon="map-marker-plus-outline"
            label={t('live.boat.saveSpotHere')}
            onPress={saveSpotHere}
          />
        </EmptyState>
      </View>
      <View style={isLandscape && styles.cell}>
        <DevicelessSection />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  row: {
    maxWidth: MAX_WIDE_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
  },
  cell: {flex: 1},
});
