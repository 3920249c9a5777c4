import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {SPACING} from '../../../stylesheets';
import {Button, type ButtonProps} from '../buttons/Button';
import {AppText} from '../display/AppText';
import type {IconName} from '../display/Icon';
import {Illustration} from '../display/Illustration';

const TEXT_WIDTH = 320;
/** In a lower window the text takes more width, so that the action below it stays in view. */
const MIN_NARROW_TEXT_WINDOW_HEIGHT = 480;

interface EmptyStateProps {
  /** Shown in the standard illustration. */
  icon?: IconName;
  /** Replaces the standard illustration. */
  illustration?: ReactNode;
  title?: string;
  message: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon'>;
}

/** An empty, error or result state; `children` are further buttons. In landscape the picture moves beside the text. */
export function EmptyState({
  icon,
  illustration,
  title,
  message,
  action,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactElement {
  const isTextWide =
    useWindowDimensions().height < MIN_NARROW_TEXT_WINDOW_HEIGHT;
  return (
    <View style={styles.container}>
      {illustration ?? (icon && <Illustration icon={icon} />)}
      <View
        style={[styles.text, isTextWide ? styles.wideText : styles.narrowText]}>
        {title !== undefined && (
          <AppText variant="heading" align="center" accessibilityRole="header">
            {title}
          </AppText>
        )}
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
        {(action || children) && (
          <View style={styles.actions}>
            {action && <Button {...action} />}
            {children}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.xl,
    rowGap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: {gap: SPACING.sm},
  narrowText: {width: TEXT_WIDTH, maxWidth: '100%'},
  wideText: {flexBasis: TEXT_WIDTH, flexGrow: 1, flexShrink: 1, maxWidth: 500},
  actions: {
    alignSelf: 'center',
    minWidth: 200,
    maxWidth: '100%',
    marginTop: SPACING.md,
    gap: SPACING.sm,
  },
});
