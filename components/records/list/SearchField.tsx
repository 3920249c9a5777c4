import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';

import {
  createThemedStyles,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
  TYPOGRAPHY,
} from '../../../stylesheets';
import {RoundButton} from '../../generic/buttons/RoundButton';
import {Icon} from '../../generic/display/Icon';
import {useTextInputTheme} from '../../generic/forms/useTextInputTheme';

interface SearchFieldProps {
  value: string;
  onChange(value: string): void;
}

export function SearchField({value, onChange}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const inputTheme = useTextInputTheme();
  return (
    <View style={styles.field}>
      <Icon name="magnify" color="secondaryText" />
      <TextInput
        accessibilityLabel={t('records.search')}
        placeholder={t('records.search')}
        {...inputTheme}
        returnKeyType="search"
        autoCorrect={false}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== '' && (
        <RoundButton
          icon="close-circle"
          variant="plain"
          color="secondaryText"
          accessibilityLabel={t('records.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
}));
