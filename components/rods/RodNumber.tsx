import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Rod} from '../../models/rod';
import {createThemedStyles} from '../../stylesheets';
import {AppText} from '../generic/display/AppText';

/** Filled while the rod is out, and hollow while it is reeled in. */
export function RodNumber({rod, size}: {rod: Rod; size: number}): ReactElement {
  const styles = useStyles();
  const isOut = rod.baitedAt !== null;
  const shape = {width: size, height: size, borderRadius: size / 4};
  return (
    <View style={[styles.square, shape, isOut && styles.filled]}>
      <AppText
        variant="reading"
        color={isOut ? 'onAccent' : 'accent'}
        allowFontScaling={false}
        style={{fontSize: 0.68 * size, lineHeight: 0.84 * size}}>
        {rod.number}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  square: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.accent,
  },
  filled: {backgroundColor: colors.accent},
}));
