import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../buttons/Button';
import {Banner} from '../states/Banner';
import {TextField, type TextFieldProps} from './TextField';

interface SingleFieldFormProps<Value> extends TextFieldProps {
  initialText: string;
  /** Null for invalid text, which shows `error` after the first submit. */
  parseText(text: string): Value | null;
  onSave(value: Value): Promise<unknown>;
  onSaved(): void;
}

/** One field with its Save button. */
export function SingleFieldForm<Value>({
  initialText,
  parseText,
  error,
  onChangeText,
  onSave,
  onSaved,
  ...fieldProps
}: SingleFieldFormProps<Value>): ReactElement {
  const {t} = useTranslation();
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  // `save.isPending` changes only with the next render, which a double tap precedes.
  const isSaveStarted = useRef(false);
  const save = useMutation({
    mutationFn: (validValue: Value) => onSave(validValue),
    onSuccess: onSaved,
    onError: () => {
      isSaveStarted.current = false;
    },
  });
  const value = parseText(text);
  const submitValue = (): void => {
    setIsSubmitted(true);
    if (value !== null && !isSaveStarted.current) {
      isSaveStarted.current = true;
      save.mutate(value);
    }
  };
  return (
    <>
      <TextField
        {...fieldProps}
        value={text}
        onChangeText={newText => {
          setText(newText);
          onChangeText?.(newText);
        }}
        error={isSubmitted && value === null ? error : null}
        selectTextOnFocus
        onSubmitEditing={submitValue}
      />
      {save.isError && (
        <Banner tone="danger" message={t('common.saveFailed')} />
      )}
      <Button
        label={t('common.save')}
        loading={save.isPending}
        onPress={submitValue}
      />
    </>
  );
}
