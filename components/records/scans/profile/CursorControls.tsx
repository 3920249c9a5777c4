import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../../../stylesheets';
import {RoundButton} from '../../../generic/buttons/RoundButton';

/** The buttons that move a chart's cursor without a drag, on either side of the cursor's reading. */
export function CursorControls({
  onStep,
  children,
}: PropsWithChildren<{onStep(direction: -1 | 1): void}>): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <RoundButton
        icon="chevron-left"
        color="accent"
        accessibilityLabel={t('profile.stepBack')}
        onPress={() => onStep(-1)}
      />
      <View accessible accessibilityLiveRegion="polite" style={styles.reading}>
        {children}
      </View>
      <RoundButton
        icon="chevron-right"
        color="accent"
        accessibilityLabel={t('profile.stepForward')}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  reading: {flex: 1, alignItems: 'center'},
});
