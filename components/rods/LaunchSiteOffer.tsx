import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {useStore} from 'zustand';

import {SPACING, TOUCH_TARGET} from '../../stylesheets';
import {Button} from '../generic/buttons/Button';
import {RoundButton} from '../generic/buttons/RoundButton';
import {useServices} from '../generic/hooks/useServices';

/** Offers the launch site that the angler has arrived at. */
export function LaunchSiteOffer({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const {t} = useTranslation();
  const {launchSites} = useServices();
  const site = useStore(launchSites.store, state => state.suggestedSite);
  return (
    site && (
      <View accessibilityLiveRegion="polite" style={[styles.row, style]}>
        <Button
          icon="tent"
          label={t('rods.swims.offer', {name: site.name})}
          onPress={() => launchSites.select(site)}
          style={styles.button}
        />
        <RoundButton
          icon="close"
          accessibilityLabel={t('rods.swims.dismiss')}
          onPress={() => launchSites.dismissSuggestion(site)}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  button: {flexShrink: 1, borderRadius: TOUCH_TARGET / 2},
});
