import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View, type ViewStyle} from 'react-native';

import {
  createThemedStyles,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
} from '../../../stylesheets';
import {RoundButton} from '../../generic/buttons/RoundButton';
import {AppText} from '../../generic/display/AppText';
import {useLayout} from '../../generic/hooks/useLayout';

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
  const {isShort} = useLayout();
  const spacing = isShort ? denseSpacing : regularSpacing;
  return (
    <View style={styles.card}>
      <View style={[styles.header, spacing.header]}>
        <View
          accessibilityLiveRegion="polite"
          style={[styles.titles, spacing.titles]}>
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
          spacing.content,
          Boolean(footer) && styles.aboveFooter,
        ]}>
        {children}
      </ScrollView>
      {footer && (
        <View style={[styles.content, spacing.content, spacing.footer]}>
          {footer}
        </View>
      )}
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
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  titles: {flex: 1},
  body: {flexGrow: 0},
  content: {paddingHorizontal: SPACING.md},
  aboveFooter: {paddingBottom: 0},
}));

function createSpacingStyles(
  gap: number,
): Record<'header' | 'titles' | 'content' | 'footer', ViewStyle> {
  return StyleSheet.create({
    header: {minHeight: TOUCH_TARGET + gap},
    titles: {paddingVertical: gap},
    content: {gap, paddingBottom: gap + SPACING.xs},
    footer: {paddingTop: gap},
  });
}

const regularSpacing = createSpacingStyles(SPACING.sm);
const denseSpacing = createSpacingStyles(SPACING.xs);
