import {type PropsWithChildren, type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  createThemedStyles,
  SPACING,
  TOUCH_TARGET,
  useTheme,
  type ThemeColors,
} from '../../stylesheets';
import {GestureTouchable} from '../generic/buttons/GestureTouchable';
import {AppText} from '../generic/display/AppText';
import {Icon, type IconName} from '../generic/display/Icon';
import {BUTTON_ROW_HEIGHT, MIN_HEIGHT_FOR_BUTTONS} from './echogramLayout';

/** The gap between buttons is inside their touch targets, so that six fit in a narrow picture. */
const BUTTON_INSET = 2;
const MAX_BUTTON_WIDTH = 60;
const ROW_LEFT = SPACING.sm - BUTTON_INSET;

interface EchogramButtonProps {
  icon: IconName;
  /** One short word under the icon. */
  caption: string;
  accessibilityLabel: string;
  onPress(): void;
  color?: keyof ThemeColors;
  /** Fills the button with `color`. */
  isActive?: boolean;
  disabled?: boolean;
}

/** A translucent button that also works while a finger is on the joystick. */
export function EchogramButton({
  icon,
  caption,
  color = 'text',
  isActive = false,
  ...touchableProps
}: EchogramButtonProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const contentColor = isActive ? 'onAccent' : color;
  return (
    <GestureTouchable
      containerStyle={styles.container}
      style={[styles.button, isActive && {backgroundColor: colors[color]}]}
      {...touchableProps}>
      <Icon name={icon} size={22} color={contentColor} />
      <AppText
        variant="label"
        color={isActive ? 'onAccent' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.1}
        style={styles.caption}>
        {caption}
      </AppText>
    </GestureTouchable>
  );
}

interface EchogramButtonRowProps {
  /** Reports the last button's right edge in the picture, or infinity if the row is full. */
  onEndXChange?(buttonsEndX: number): void;
}

/** The row of buttons along the bottom of an echogram. A second row would cover the bed, so the last buttons are left out where they do not fit. */
export function EchogramButtonRow({
  onEndXChange,
  children,
}: PropsWithChildren<EchogramButtonRowProps>): ReactElement {
  const styles = useStyles();
  const [hasRoom, setHasRoom] = useState(true);
  return (
    <View
      onLayout={({nativeEvent}) =>
        setHasRoom(nativeEvent.layout.height >= MIN_HEIGHT_FOR_BUTTONS)
      }
      style={[StyleSheet.absoluteFill, styles.picture]}>
      <View style={[styles.row, !hasRoom && styles.hidden]}>
        {children}
        <View
          // In a full row, the spacer wraps to a second line.
          onLayout={({nativeEvent: {layout}}) =>
            onEndXChange?.(
              layout.y > 0 ? Infinity : ROW_LEFT + layout.x - BUTTON_INSET,
            )
          }
          style={styles.spacer}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  picture: {pointerEvents: 'box-none'},
  hidden: {display: 'none'},
  row: {
    position: 'absolute',
    left: ROW_LEFT,
    right: 0,
    bottom: BUTTON_ROW_HEIGHT - TOUCH_TARGET,
    flexDirection: 'row',
    height: TOUCH_TARGET,
    flexWrap: 'wrap',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  container: {
    flexBasis: TOUCH_TARGET,
    flexGrow: 1,
    maxWidth: MAX_BUTTON_WIDTH,
    paddingHorizontal: BUTTON_INSET,
  },
  // Takes most of the spare width, so that four buttons end before a narrow picture's axis.
  spacer: {flexGrow: 14, pointerEvents: 'none'},
  button: {
    height: TOUCH_TARGET,
    paddingHorizontal: 1,
    borderRadius: SPACING.lg,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    backgroundColor: colors.overlay,
  },
  caption: {fontSize: 11, lineHeight: 14, fontVariant: ['tabular-nums']},
}));
