import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {
  createThemedStyles,
  DRIVING_TOUCH_TARGET,
  RADIUS,
  SPACING,
} from '../../../stylesheets';
import {
  GestureTouchable,
  type GestureTouchableProps,
} from '../../generic/buttons/GestureTouchable';
import {AppText} from '../../generic/display/AppText';
import {Icon, type IconName} from '../../generic/display/Icon';

export interface ControlTileProps extends Omit<
  GestureTouchableProps,
  'children' | 'style' | 'containerStyle'
> {
  icon: IconName;
  label: string;
  labelLineCount?: number;
  /** A small second line. */
  caption?: string;
  /** Fills the tile: the lights are on, the hopper is open, the motors are armed. */
  fillColor?: 'accent' | 'warning' | null;
  /** Looks unavailable but takes a press, which says why. */
  isMuted?: boolean;
  badgeIcon?: IconName;
  renderBackground?(isPressed: boolean): ReactNode;
}

export function ControlTile({
  icon,
  label,
  labelLineCount = 1,
  caption,
  fillColor,
  isMuted = false,
  badgeIcon,
  renderBackground,
  ...touchableProps
}: ControlTileProps): ReactElement {
  const styles = useStyles();
  const mutedColor = isMuted ? 'secondaryText' : null;
  const fixedColor = fillColor ? 'onAccent' : mutedColor;
  return (
    <GestureTouchable
      containerStyle={styles.container}
      style={[
        styles.tile,
        isMuted && styles.muted,
        fillColor && styles[fillColor],
      ]}
      {...touchableProps}>
      {isPressed => (
        <>
          {renderBackground?.(isPressed)}
          <Icon
            name={icon}
            size={caption ? 22 : 26}
            color={fixedColor ?? 'accent'}
          />
          <AppText
            variant="label"
            color={fixedColor ?? 'text'}
            numberOfLines={labelLineCount}
            align="center"
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}
            style={styles.label}>
            {label}
          </AppText>
          {caption && (
            <AppText
              variant="caption"
              color={fixedColor ?? 'secondaryText'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
              style={styles.caption}>
              {caption}
            </AppText>
          )}
          {badgeIcon && (
            <View style={styles.badge}>
              <Icon name={badgeIcon} size={14} color="secondaryText" />
            </View>
          )}
        </>
      )}
    </GestureTouchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {flex: 1},
  tile: {
    minHeight: DRIVING_TOUCH_TARGET,
    paddingVertical: 1,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.raisedSurface,
    overflow: 'hidden',
  },
  muted: {backgroundColor: colors.surface},
  accent: {backgroundColor: colors.accent, borderColor: colors.accent},
  warning: {backgroundColor: colors.warning, borderColor: colors.warning},
  label: {fontSize: 13, lineHeight: 17, paddingHorizontal: 2},
  caption: {fontSize: 11, lineHeight: 13},
  badge: {position: 'absolute', top: SPACING.xs, right: SPACING.xs},
}));
