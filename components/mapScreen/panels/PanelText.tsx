import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {SPACING} from '../../../stylesheets';
import {AppText} from '../../generic/display/AppText';

export function PanelText({
  color = 'secondaryText',
  children,
}: {
  color?: 'secondaryText' | 'warning';
  children: string;
}): ReactElement {
  return (
    <AppText color={color} accessibilityLiveRegion="polite" style={styles.text}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: {paddingHorizontal: SPACING.xs, fontSize: 14, lineHeight: 19},
});
