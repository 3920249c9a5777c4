import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../../stylesheets';
import {AppText} from '../../generic/display/AppText';
import {
  SegmentedControl,
  type Option,
} from '../../generic/forms/SegmentedControl';
import {Section} from '../../generic/layout/Section';

interface LayerChoiceProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Why some options are disabled. */
  reason: string | null;
}

export function LayerChoice<Value>({
  title,
  reason,
  children,
  ...controlProps
}: PropsWithChildren<LayerChoiceProps<Value>>): ReactElement {
  return (
    <Section title={title}>
      <View style={styles.body}>
        <SegmentedControl accessibilityLabel={title} {...controlProps} />
        {reason !== null && (
          <AppText variant="caption" color="secondaryText">
            {reason}
          </AppText>
        )}
        {children}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({body: {gap: SPACING.xs}});
