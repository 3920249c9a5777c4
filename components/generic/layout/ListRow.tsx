import type {ReactElement, ReactNode} from 'react';
import {type AccessibilityRole, StyleSheet, View} from 'react-native';

import {createThemedStyles, SPACING} from '../../../stylesheets';
import {Touchable} from '../buttons/Touchable';
import {AppText} from '../display/AppText';
import {Icon, type IconName} from '../display/Icon';

const MIN_ROW_HEIGHT = 56;

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?(): void;
  tone?: 'accent' | 'danger';
  disabled?: boolean;
  accessibilityRole?: AccessibilityRole;
  accessibilityLabel?: string;
  /** What `trailing` shows, for screen readers, which read the row as one element. */
  valueText?: string;
  /** For the radio, checkbox and switch roles. */
  checked?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  tone = 'accent',
  disabled,
  accessibilityRole = 'button',
  accessibilityLabel = title,
  valueText,
  checked,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const titleColor = tone === 'danger' ? 'danger' : 'text';
  const content = (
    <>
      {icon ? (
        <Icon name={icon} color={disabled ? 'secondaryText' : tone} />
      ) : (
        leading
      )}
      <View style={styles.text}>
        <AppText
          variant="strong"
          color={disabled ? 'secondaryText' : titleColor}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-right" color="secondaryText" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      accessibilityRole={accessibilityRole}
      accessibilityLabel={accessibilityLabel}
      accessibilityHint={subtitle}
      aria-valuetext={valueText}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, disabled && styles.disabledRow]}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  // The subtitle says why the row is disabled, so it stays readable.
  disabledRow: {opacity: 1},
  text: {flex: 1},
}));
