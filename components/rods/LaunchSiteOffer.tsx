import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {useStore} from 'zustand';

import {createThemedStyles, SPACING, TOUCH_TARGET} from '../../stylesheets';
import {RoundButton} from '../generic/buttons/RoundButton';
import {Touchable} from '../generic/buttons/Touchable';
import {AppText} from '../generic/display/AppText';
import {useServices} from '../generic/hooks/useServices';

/** Offers the launch site that the angler has arrived at. */
export function LaunchSiteOffer({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const {launchSites} = useServices();
  const site = useStore(launchSites.store, state => state.suggestedSite);
  if (!site) {
    return null;
  }
  const label = t('rods.swims.offer', {name: site.name});
  return (
    <View accessibilityLiveRegion="polite" style={[styles.offer, style]}>
      <Touchable
        accessibilityLabel={label}
        onPress={() => launchSites.select(site)}
        style={styles.button}>
        <AppText
          variant="label"
          color="onAccent"
          numberOfLines={2}
          maxFontSizeMultiplier={1.1}>
          {label}
        </AppText>
      </Touchable>
      <RoundButton
        icon="close"
        variant="plain"
        color="onAccent"
        accessibilityLabel={t('rods.swims.dismiss')}
        onPress={() => launchSites.dismissSuggestion(site)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  offer: {
    maxWidth: '100%',
    flexDirection: 'row',
    borderRadius: TOUCH_TARGET / 2,
    // Deep water has the same colour.
    boxShadow: `0 0 0 1px ${colors.onAccent}`,
    backgroundColor: colors.accent,
  },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingLeft: SPACING.lg,
  },
}));
