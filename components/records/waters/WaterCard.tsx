import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';

import type {Water} from '../../../models/water';
import {createThemedStyles, RADIUS, SPACING} from '../../../stylesheets';
import {MISSING_VALUE} from '../../../translation/formatter';
import {Touchable} from '../../generic/buttons/Touchable';
import {AppText} from '../../generic/display/AppText';
import {joinDetails} from '../../generic/display/joinDetails';
import {Pill} from '../../generic/display/Pill';
import {useServices} from '../../generic/hooks/useServices';
import type {RowProps} from '../list/recordRows';
import {useWaterCounts} from './useWaterCounts';
import {WaterThumbnail} from './WaterThumbnail';

export function WaterCard({
  record: water,
  onPress,
}: RowProps<Water>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const isCurrent = useStore(
    useServices().currentWater.store,
    ({waterId}) => waterId === water.id,
  );
  const countsText = joinDetails(
    ...useWaterCounts(water.id).map(
      ({kind, count}) =>
        count !== undefined && t(`records.totals.${kind}`, {count}),
    ),
  );
  return (
    <Touchable
      accessibilityLabel={water.name}
      accessibilityHint={countsText}
      aria-valuetext={isCurrent ? t('records.waters.current') : undefined}
      onPress={() => onPress()}
      style={styles.card}>
      <WaterThumbnail waterId={water.id} />
      <View style={styles.caption}>
        <View style={styles.titleRow}>
          <AppText variant="heading" numberOfLines={2} style={styles.title}>
            {water.name}
          </AppText>
          {isCurrent && <Pill label={t('records.waters.current')} />}
        </View>
        <AppText variant="caption" color="secondaryText">
          {countsText || MISSING_VALUE}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    marginBottom: SPACING.md,
    overflow: 'hidden',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.separator,
  },
  caption: {padding: SPACING.md},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  title: {flex: 1, minWidth: 0},
}));
