import type {ReactElement} from 'react';
import {Text, View} from 'react-native';

import {createThemedStyles, TOUCH_TARGET} from '../../../stylesheets';
import {Icon} from '../../generic/display/Icon';

/** The number of a spot's catches, at the upper right of its pin. */
export function CatchCount({count}: {count: number}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.pill}>
        <Icon name="fish" size={11} />
        <Text allowFontScaling={false} style={styles.count}>
          {count}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  frame: {
    position: 'absolute',
    top: 1,
    left: TOUCH_TARGET / 2 + 6,
    width: TOUCH_TARGET,
    alignItems: 'flex-start',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1,
    paddingHorizontal: 3,
    borderRadius: 8,
    backgroundColor: colors.background,
  },
  count: {fontSize: 11, lineHeight: 15, fontWeight: '700', color: colors.text},
}));
