import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {
  createThemedStyles,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
} from '../../../stylesheets';
import {RoundButton} from '../../generic/buttons/RoundButton';
import {AppText} from '../../generic/display/AppText';

interface PanelCardProps {
  title: string;
  subtitle?: string;
  /** Shrinks the title and subtitle to one line each, so that changing readings never resize the card. */
  hasReadings?: boolean;
  /** Buttons before Close. */
  actions?: ReactNode;
  /** Stays in view while the body scrolls. */
  footer?: ReactNode;
  onClose?(): void;
}

/** A card that leaves the map usable, unlike a sheet. Its body scrolls when it overflows. */
export function PanelCard({
  title,
  subtitle,
  hasReadings = false,
  actions,
  footer,
  onClose,
  children,
}: PropsWithChildren<PanelCardProps>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <View accessibilityLiveRegion="polite" style={styles.titles}>
          <AppText
            variant="heading"
            accessibilityRole="header"
            numberOfLines={hasReadings ? 1 : 2}
            adjustsFontSizeToFit={hasReadings}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText
              variant="caption"
              color="secondaryText"
              numberOfLines={hasReadings ? 1 : 3}
              adjustsFontSizeToFit={hasReadings}>
              {subtitle}
            </AppText>
          )}
        </View>
        {actions}
        {onClose && (
          <RoundButton
            icon="close"
            variant="plain"
            color="secondaryText"
            accessibilityLabel={t('common.close')}
            onPress={onClose}
          />
        )}
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.body}
        contentContainerStyle={[
          styles.content,
          Boolean(footer) && styles.aboveFooter,
        ]}>
        {children}
      </ScrollView>
      {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    flexShrink: 1,
    borderRadius: RADIUS + SPACING.sm,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    backgroundColor: colors.background,
    boxShadow: `0 2px 12px -4px ${colors.backdrop}`,
  },
  header: {
    minHeight: TOUCH_TARGET + SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  titles: {flex: 1, paddingVertical: SPACING.sm},
  body: {flexGrow: 0},
  content: {gap: SPACING.sm, padding: SPACING.md, paddingTop: 0},
  aboveFooter: {paddingBottom: 0},
  footer: {paddingTop: SPACING.sm},
}));
