import {useMutation} from '@tanstack/react-query';
import {
  type PropsWithChildren,
  type ReactElement,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {SPACING} from '../../../stylesheets';
import {Button} from '../buttons/Button';
import {TextField, type TextFieldProps} from '../forms/TextField';
import {useLayout} from '../hooks/useLayout';
import {Columns} from '../layout/Columns';
import {ScrollIntoView} from '../layout/ScrollIntoView';
import {Banner} from '../states/Banner';
import {Sheet} from './Sheet';

interface UncontrolledFieldProps extends TextFieldProps {
  initialText: string;
}

/** Holds its text inside the sheet's Portal, so that the caret does not move. */
function UncontrolledField({
  initialText,
  onChangeText,
  ...fieldProps
}: UncontrolledFieldProps): ReactElement {
  const [text, setText] = useState(initialText);
  return (
    <TextField
      {...fieldProps}
      value={text}
      onChangeText={newText => {
        setText(newText);
        onChangeText?.(newText);
      }}
    />
  );
}

interface SingleFieldSheetProps<Value> extends UncontrolledFieldProps {
  title: string;
  /** Null for invalid text, which shows `error` after the first submit. */
  parseText(text: string): Value | null;
  /** The sheet closes when this resolves, and shows an error if it rejects. */
  onSave(value: Value): Promise<unknown>;
  onClose(): void;
  /** Resolves to false to keep the sheet open when the user closes it with changed text. */
  confirmDiscard?(): Promise<boolean>;
}

/** One field with its Save button; `children` go before the field. Mount it to open it. */
export function SingleFieldSheet<Value>({
  title,
  initialText,
  parseText,
  error,
  onSave,
  onClose,
  confirmDiscard,
  children,
  ...fieldProps
}: PropsWithChildren<SingleFieldSheetProps<Value>>): ReactElement {
  const {t} = useTranslation();
  // In a short window, a footer and the keyboard would leave no room for the field.
  const isButtonInline = useLayout().isShort;
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  // `save.isPending` changes only with the next render, which a double tap precedes.
  const isSaveStarted = useRef(false);
  const save = useMutation({
    mutationFn: (validValue: Value) => onSave(validValue),
    onSuccess: () => onClose(),
    onError: () => {
      isSaveStarted.current = false;
    },
  });
  const value = parseText(text);
  const isInvalid = isSubmitted && value === null;
  const submitValue = (): void => {
    setIsSubmitted(true);
    if (value !== null && !isSaveStarted.current) {
      isSaveStarted.current = true;
      save.mutate(value);
    }
  };
  const requestClose = async (): Promise<void> => {
    if (!confirmDiscard || text === initialText || (await confirmDiscard())) {
      onClose();
    }
  };

  const button = (
    <Button
      label={t('common.save')}
      loading={save.isPending}
      onPress={submitValue}
    />
  );
  const form = (
    <ScrollIntoView isEnabled={isInvalid || save.isError} style={styles.form}>
      <UncontrolledField
        {...fieldProps}
        initialText={text}
        onChangeText={setText}
        error={isInvalid ? error : null}
        selectTextOnFocus
        onSubmitEditing={submitValue}
      />
      {save.isError && (
        <Banner tone="danger" message={t('common.saveFailed')} />
      )}
      {isButtonInline && button}
    </ScrollIntoView>
  );
  return (
    <Sheet
      visible
      title={title}
      footer={!isButtonInline && button}
      onClose={requestClose}>
      {children ? (
        <Columns isInSheet>
          <>{children}</>
          {form}
        </Columns>
      ) : (
        form
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({form: {gap: SPACING.lg}});
