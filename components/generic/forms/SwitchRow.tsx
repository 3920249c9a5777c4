import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createThemedStyles} from '../../../stylesheets';
import type {IconName} from '../display/Icon';
import {ListRow} from '../layout/ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row is the touch target. */
export function SwitchRow({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      accessibilityRole="switch"
      checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchIndicator value={value} />}
    />
  );
}

/** Drawn with theme tokens, because the system switch's white thumb dazzles in the night theme. */
export function SwitchIndicator({value}: {value: boolean}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, value && styles.activeTrack]}>
      <View style={[styles.thumb, value && styles.activeThumb]} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  track: {
    width: 48,
    height: 28,
    padding: 4,
    borderRadius: 14,
    backgroundColor: colors.separator,
  },
  activeTrack: {alignItems: 'flex-end', backgroundColor: colors.accent},
  thumb: {
    width: 20,
    height: 20,
    borderRadius: 10,
    backgroundColor: colors.secondaryText,
  },
  activeThumb: {backgroundColor: colors.onAccent},
}));
