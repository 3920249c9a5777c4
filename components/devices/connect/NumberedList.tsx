import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createThemedStyles, SPACING} from '../../../stylesheets';
import {AppText} from '../../generic/display/AppText';

const MARKER_SIZE = 26;

export function NumberedList({items}: {items: string[]}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {items.map((item, index) => (
        <View key={item} style={styles.item}>
          <View style={styles.marker}>
            <AppText variant="label" color="accent" maxFontSizeMultiplier={1.3}>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{item}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  list: {gap: SPACING.md},
  item: {flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md},
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARKER_SIZE / 2,
    backgroundColor: colors.surface,
  },
  text: {flex: 1, paddingTop: 2},
}));
