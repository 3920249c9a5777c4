import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createThemedStyles, SPACING, withOpacity} from '../../../stylesheets';
import {useRestrictionNote} from '../../alerts/useRestrictionNote';
import {AppText} from '../../generic/display/AppText';
import {Icon} from '../../generic/display/Icon';

/** Half as high as a `Notice`, because it stays for as long as the link. */
export function RestrictionNote(): ReactElement | null {
  const styles = useStyles();
  const text = useRestrictionNote();
  return text === null ? null : (
    <View style={styles.note}>
      <Icon name="cellphone-lock" size={16} color="warning" />
      <AppText
        variant="caption"
        maxFontSizeMultiplier={1.2}
        style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 2,
    backgroundColor: withOpacity(colors.warning, 0.14),
  },
  text: {flex: 1},
}));
