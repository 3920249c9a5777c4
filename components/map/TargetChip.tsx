import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createThemedStyles, RADIUS, SPACING} from '../../stylesheets';
import {AppText} from '../generic/display/AppText';
import {Icon} from '../generic/display/Icon';
import {useFormatter} from '../generic/hooks/useFormatter';

interface TargetChipProps {
  name: string;
  /** Null while the boat's position is unknown or stale. */
  distanceM: number | null;
}

export function TargetChip({name, distanceM}: TargetChipProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const distance = useFormatter().formatDistance(distanceM);
  return (
    <View
      accessible
      accessibilityLabel={t('live.map.toSpot', {name, distance})}
      style={styles.chip}>
      <Icon name="map-marker" size={20} color="accent" />
      <AppText
        variant="reading"
        maxFontSizeMultiplier={1.3}
        style={styles.distance}>
        {distance}
      </AppText>
      <AppText
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.name}>
        {name}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS,
    backgroundColor: colors.overlay,
  },
  distance: {flexShrink: 0},
  name: {flexShrink: 1, paddingHorizontal: SPACING.xs},
}));
