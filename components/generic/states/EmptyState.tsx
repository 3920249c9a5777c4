import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../../stylesheets';
import {Button, type ButtonProps} from '../buttons/Button';
import {AppText} from '../display/AppText';
import type {IconName} from '../display/Icon';
import {Illustration} from '../display/Illustration';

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
  return (
    <View style={styles.container}>
      {illustration ?? (icon && <Illustration icon={icon} />)}
      <View style={styles.text}>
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
  text: {width: 320, maxWidth: '100%', gap: SPACING.sm},
  actions: {
    alignSelf: 'center',
    minWidth: 200,
    maxWidth: '100%',
    marginTop: SPACING.md,
    gap: SPACING.sm,
  },
});
