import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {RADIUS, SPACING, useTheme, withOpacity} from '../../../stylesheets';
import {AppText} from '../../generic/display/AppText';
import {Icon} from '../../generic/display/Icon';
import {useAnnouncement} from '../../generic/hooks/useAnnouncement';
import {useLayout} from '../../generic/hooks/useLayout';
import {type Verdict, VERDICT_STYLES} from './verdicts';

const BADGE_SIZE = 44;

export function VerdictCard({verdict}: {verdict: Verdict}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {isShort} = useLayout();
  const {icon, tone} = VERDICT_STYLES[verdict];
  const title = t(`boatCheck.verdicts.${verdict}.title`);
  useAnnouncement(title);
  return (
    <View
      style={[
        styles.card,
        isShort && styles.compactCard,
        {backgroundColor: withOpacity(colors[tone], 0.1)},
      ]}>
      <View style={styles.heading}>
        <View style={[styles.badge, {backgroundColor: colors[tone]}]}>
          {verdict === 'checking' ? (
            <ActivityIndicator color={colors.onAccent} aria-hidden />
          ) : (
            <Icon name={icon} size={26} color="onAccent" />
          )}
        </View>
        <AppText
          variant={isShort ? 'strong' : 'heading'}
          accessibilityRole="header"
          style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText variant="detail">
        {t(`boatCheck.verdicts.${verdict}.message`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS},
  compactCard: {gap: SPACING.xs, padding: SPACING.md},
  heading: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: {flex: 1},
});
