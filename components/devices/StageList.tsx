import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {SPACING, useTheme} from '../../stylesheets';
import {AppText} from '../generic/display/AppText';
import {Icon} from '../generic/display/Icon';

const MARKER_SIZE = 24;

interface StageListProps {
  labels: string[];
  currentIndex: number;
}

/** The finished, current and remaining stages of a long operation. */
export function StageList({
  labels,
  currentIndex,
}: StageListProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={styles.stages}>
      {labels.map((label, index) => (
        <View
          key={label}
          accessible
          aria-busy={index === currentIndex}
          style={styles.row}>
          {index === currentIndex ? (
            <ActivityIndicator
              color={colors.accent}
              style={styles.marker}
              aria-hidden
            />
          ) : (
            <Icon
              name={index < currentIndex ? 'check-circle' : 'circle-outline'}
              color={index < currentIndex ? 'success' : 'secondaryText'}
              size={MARKER_SIZE}
            />
          )}
          <AppText
            variant={index === currentIndex ? 'strong' : 'body'}
            color={index > currentIndex ? 'secondaryText' : 'text'}
            style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stages: {gap: SPACING.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  label: {flex: 1},
  marker: {width: MARKER_SIZE, height: MARKER_SIZE},
});
