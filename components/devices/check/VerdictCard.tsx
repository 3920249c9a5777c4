import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {RADIUS, SPACING, useTheme, withOpacity} from '../../../stylesheets';
import {AppText} from '../../generic/AppText';
import {Icon} from '../../generic/Icon';
import {useAnnouncement} from '../../generic/useAnnouncement';
import {type Verdict, VERDICT_STYLES} from './verdicts';

const BADGE_SIZE = 56;

export function VerdictCard({verdict}: {verdict: Verdict}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {icon, tone} = VERDICT_STYLES[verdict];
  const title = t(`boatCheck.verdicts.${verdict}.title`);
  useAnnouncement(title);
  return (
    <View
      style={[styles.card, {backgroundColor: withOpacity(colors[tone], 0.1)}]}>
      <View style={[styles.badge, {backgroundColor: colors[tone]}]}>
        <Icon name={icon} size={30} color="onAccent" />
      </View>
      <View style={styles.text}>
        <AppText variant="heading" accessibilityRole="header">
          {title}
        </AppText>
        <AppText variant="caption">
          {t(`boatCheck.verdicts.${verdict}.message`)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS,
  },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: {flex: 1, gap: 2},
});
