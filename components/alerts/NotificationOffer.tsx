import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {hasConnectedDevice} from '../../services/connection/selectors';
import {SPACING} from '../../stylesheets';
import {Button} from '../generic/buttons/Button';
import {ButtonRow} from '../generic/buttons/ButtonRow';
import {AppText} from '../generic/display/AppText';
import {Illustration} from '../generic/display/Illustration';
import {useLayout} from '../generic/hooks/useLayout';
import {useServices} from '../generic/hooks/useServices';
import {Sheet} from '../generic/overlays/Sheet';

/** Gives the reason for the system's notification prompt, with the first connection that would survive a lock. */
export function NotificationOffer(): ReactElement {
  const {t} = useTranslation();
  const {isLandscape} = useLayout();
  const {adapters, background, connections, notificationPermission} =
    useServices();
  const isConnected = useStore(connections.store, hasConnectedDevice);
  const {restriction} = useStore(background.store);
  const isDue = useStore(
    notificationPermission.store,
    ({isGranted, wasOffered}) => !isGranted && !wasOffered,
  );
  return (
    <Sheet
      visible={isDue && isConnected && restriction === null}
      title={t('background.offer.title')}
      onClose={() => notificationPermission.markOffered()}>
      <View style={[styles.body, isLandscape && styles.row]}>
        <Illustration icon="bell-ring-outline" />
        <AppText
          color="secondaryText"
          align={isLandscape ? 'left' : 'center'}
          style={styles.message}>
          {t('background.offer.message')}
          {adapters.foregroundService.isSupported &&
            ` ${t('background.offer.stop')}`}
        </AppText>
      </View>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('background.offer.decline')}
          onPress={() => notificationPermission.markOffered()}
        />
        <Button
          label={t('background.offer.allow')}
          onPress={() => notificationPermission.request()}
        />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: {alignItems: 'center', gap: SPACING.lg},
  row: {flexDirection: 'row'},
  message: {flexShrink: 1},
});
