import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../generic/display/AppText';

interface RowValuesProps {
  value: string;
  detail?: string | null;
}

/** The figures at the end of a row. */
export function RowValues({value, detail}: RowValuesProps): ReactElement {
  return (
    <View style={styles.values}>
      <AppText variant="strong" style={styles.digits}>
        {value}
      </AppText>
      {detail && (
        <AppText variant="caption" color="secondaryText" style={styles.digits}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  values: {alignItems: 'flex-end'},
  digits: {fontVariant: ['tabular-nums']},
});
