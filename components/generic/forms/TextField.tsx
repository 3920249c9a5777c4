import {type ReactElement, useState} from 'react';
import {
  type StyleProp,
  TextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import {
  createThemedStyles,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
  TYPOGRAPHY,
} from '../../../stylesheets';
import {AppText} from '../display/AppText';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {ScrollIntoView} from '../layout/ScrollIntoView';
import {useTextInputTheme} from './useTextInputTheme';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  hint?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  hint,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const inputTheme = useTextInputTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error ?? null);
  return (
    <ScrollIntoView
      // A multiline field can be higher than the viewport, and would scroll away from its caret.
      isEnabled={Boolean(error) && !inputProps.multiline}
      style={[styles.container, containerStyle]}>
      <AppText variant="label" color="accent" aria-hidden>
        {label}
      </AppText>
      <TextInput
        accessibilityLabel={label}
        {...inputTheme}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      {Boolean(error ?? hint) && (
        <AppText
          variant="caption"
          color={error ? 'danger' : 'secondaryText'}
          accessibilityRole={error ? 'alert' : 'text'}>
          {error ?? hint}
        </AppText>
      )}
    </ScrollIntoView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {gap: SPACING.xs},
  input: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
    backgroundColor: colors.surface,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  multiline: {minHeight: 2 * TOUCH_TARGET, textAlignVertical: 'top'},
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.danger},
}));
