import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../../stylesheets';
import {AppText} from '../display/AppText';

/** A group of rows under a small heading. */
export function Section({
  title,
  children,
}: PropsWithChildren<{title?: string}>): ReactElement {
  return (
    <View>
      {title !== undefined && (
        <AppText
          variant="label"
          color="secondaryText"
          accessibilityRole="header"
          style={styles.title}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    fontSize: 13,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});
