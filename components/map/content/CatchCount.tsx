import type {ReactElement} from 'react';
import {Text, View} from 'react-native';

import type {Box} from '../../../models/labelLayout';
import {createThemedStyles, TOUCH_TARGET} from '../../../stylesheets';
import {Icon} from '../../generic/display/Icon';

/** About the centre of its marker. */
export const CATCH_COUNT_BOX: Box = {x: 20, y: -13, width: 28, height: 15};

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
    top: (TOUCH_TARGET - CATCH_COUNT_BOX.height) / 2 + CATCH_COUNT_BOX.y,
    left: (TOUCH_TARGET - CATCH_COUNT_BOX.width) / 2 + CATCH_COUNT_BOX.x,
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
