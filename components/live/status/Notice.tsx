import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  SPACING,
  TOUCH_TARGET,
  useTheme,
  withOpacity,
} from '../../../stylesheets';
import {Button, type ButtonProps} from '../../generic/buttons/Button';
import {AppText} from '../../generic/display/AppText';
import {Icon, type IconName} from '../../generic/display/Icon';
import {useAnnouncement} from '../../generic/hooks/useAnnouncement';

interface NoticeProps {
  icon: IconName;
  tone: 'accent' | 'warning' | 'danger';
  message: string;
  action?: Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'onPress'>;
}

/** A banner that is only one touch target high, because Live has no height to spare. */
export function Notice({
  icon,
  tone,
  message,
  action,
}: NoticeProps): ReactElement {
  const {colors} = useTheme();
  useAnnouncement(message);
  return (
    <View
      style={[
        styles.notice,
        {backgroundColor: withOpacity(colors[tone], 0.14)},
      ]}>
      <Icon name={icon} size={20} color={tone} />
      <AppText
        variant="caption"
        accessibilityRole="alert"
        maxFontSizeMultiplier={1.15}
        style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="text" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET,
    paddingLeft: SPACING.md,
  },
  message: {flex: 1, paddingVertical: SPACING.xs},
  action: {maxWidth: '45%', paddingHorizontal: SPACING.md},
});
