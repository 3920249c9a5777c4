import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import {memo, type ReactElement} from 'react';

import {type ThemeColors, useTheme} from '../../../stylesheets';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof ThemeColors;
}

/** Decorative: the control around it carries the accessibility label. */
export const Icon = memo(function Icon({
  name,
  size = 24,
  color = 'text',
}: IconProps): ReactElement {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      aria-hidden
    />
  );
});
