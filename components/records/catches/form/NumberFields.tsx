import type {ComponentProps, ReactElement} from 'react';
import {View} from 'react-native';

import {createThemedStyles, SPACING} from '../../../../stylesheets';
import {AppText} from '../../../generic/display/AppText';
import {TextField} from '../../../generic/forms/TextField';
import {useAnnouncement} from '../../../generic/hooks/useAnnouncement';
import {ScrollIntoView} from '../../../generic/layout/ScrollIntoView';

interface NumberFieldsProps<Name extends string> {
  /** The fields to show, in this order. */
  labels: Partial<Record<Name, string>>;
  values: Record<Name, string>;
  onChange(values: Record<Name, string>): void;
  keyboardType: ComponentProps<typeof TextField>['keyboardType'];
  error: string | null;
}

/** The parts of one value side by side, such as pounds and ounces, with one error below them. */
export function NumberFields<Name extends string>({
  labels,
  values,
  onChange,
  keyboardType,
  error,
}: NumberFieldsProps<Name>): ReactElement {
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <ScrollIntoView isEnabled={error !== null} style={styles.container}>
      <View style={styles.row}>
        {(Object.entries(labels) as [Name, string][]).map(([name, label]) => (
          <TextField
            key={name}
            selectTextOnFocus
            label={label}
            keyboardType={keyboardType}
            value={values[name]}
            onChangeText={text => onChange({...values, [name]: text})}
            containerStyle={styles.field}
            style={error !== null && styles.invalid}
          />
        ))}
      </View>
      {error !== null && (
        <AppText variant="caption" color="danger" accessibilityRole="alert">
          {error}
        </AppText>
      )}
    </ScrollIntoView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {gap: SPACING.xs},
  row: {flexDirection: 'row', gap: SPACING.md},
  field: {flex: 1},
  invalid: {borderColor: colors.danger},
}));
