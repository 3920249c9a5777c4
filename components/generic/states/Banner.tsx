import type {ReactElement} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {createThemedStyles, RADIUS, SPACING} from '../../../stylesheets';
import {Button, type ButtonProps} from '../buttons/Button';
import {AppText} from '../display/AppText';
import {Icon, type IconName} from '../display/Icon';

const TONE_ICONS = {
  accent: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONE_ICONS;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
  style?: StyleProp<ViewStyle>;
}

/** A message that stays in the page. */
export function Banner({
  message,
  title,
  tone = 'accent',
  icon = TONE_ICONS[tone],
  action,
  style,
}: BannerProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessibilityLiveRegion="polite" style={[styles.banner, style]}>
      <View style={styles.body}>
        <Icon name={icon} color={tone} />
        <View style={styles.text}>
          {title !== undefined && <AppText variant="strong">{title}</AppText>}
          <AppText variant="detail">{message}</AppText>
        </View>
      </View>
      {action && (
        <Button variant="secondary" {...action} style={styles.action} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  body: {
    flexGrow: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: {flex: 1},
  action: {maxWidth: '100%'},
}));
