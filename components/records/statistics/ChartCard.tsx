import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createThemedStyles, RADIUS, SPACING} from '../../../stylesheets';
import {AppText} from '../../generic/display/AppText';
import {Icon, type IconName} from '../../generic/display/Icon';

interface ChartCardProps {
  icon: IconName;
  title: string;
  /** The one value with the most catches. */
  peakName?: string;
}

export function ChartCard({
  icon,
  title,
  peakName,
  children,
}: PropsWithChildren<ChartCardProps>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Icon name={icon} size={20} color="accent" />
        <AppText
          variant="strong"
          accessibilityRole="header"
          style={styles.title}>
          {title}
        </AppText>
        {peakName !== undefined && (
          <AppText variant="label" color="accent">
            {t('catches.statistics.peak', {name: peakName})}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  title: {flexGrow: 1},
}));
