import {useMutation} from '@tanstack/react-query';
import {
  type PropsWithChildren,
  type ReactElement,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';

import {MAX_NAME_LENGTH, nameSchema} from '../../../models/spot';
import {Button} from '../buttons/Button';
import {TextField} from '../forms/TextField';
import {Banner} from '../states/Banner';
import {Sheet} from './Sheet';
import {useConfirmDiscard} from './useConfirmDiscard';

interface NameSheetProps {
  title: string;
  initialName: string;
  /** The sheet closes when this resolves, and shows an error if it rejects. */
  onSave(name: string): Promise<unknown>;
  onClose(): void;
}

/** Asks for one name; `children` go above the field. Mount it to open it. */
export function NameSheet({
  title,
  initialName,
  onSave,
  onClose,
  children,
}: PropsWithChildren<NameSheetProps>): ReactElement {
  const confirmDiscard = useConfirmDiscard();
  const typedName = useRef(initialName);
  const requestClose = async (): Promise<void> => {
    if (typedName.current === initialName || (await confirmDiscard())) {
      onClose();
    }
  };
  return (
    <Sheet visible title={title} onClose={requestClose}>
      {children}
      <NameForm
        initialName={initialName}
        onChange={name => {
          typedName.current = name;
        }}
        onSave={onSave}
        onSaved={onClose}
      />
    </Sheet>
  );
}

interface NameFormProps extends Pick<NameSheetProps, 'initialName' | 'onSave'> {
  onChange(name: string): void;
  onSaved(): void;
}

function NameForm({
  initialName,
  onChange,
  onSave,
  onSaved,
}: NameFormProps): ReactElement {
  const {t} = useTranslation();
  const [name, setName] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  // `save.isPending` changes only with the next render, which a double tap precedes.
  const isSaveStarted = useRef(false);
  const save = useMutation({
    mutationFn: (validName: string) => onSave(validName),
    onSuccess: onSaved,
    onError: () => {
      isSaveStarted.current = false;
    },
  });
  const parsed = nameSchema.safeParse(name);
  const submitName = (): void => {
    setIsSubmitted(true);
    if (parsed.success && !isSaveStarted.current) {
      isSaveStarted.current = true;
      save.mutate(parsed.data);
    }
  };
  return (
    <>
      <TextField
        label={t('common.name')}
        value={name}
        onChangeText={text => {
          setName(text);
          onChange(text);
        }}
        error={
          isSubmitted && !parsed.success
            ? t('common.nameError', {max: MAX_NAME_LENGTH})
            : null
        }
        autoFocus={initialName === ''}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
      {save.isError && (
        <Banner tone="danger" message={t('common.saveFailed')} />
      )}
      <Button
        label={t('common.save')}
        loading={save.isPending}
        onPress={submitName}
      />
    </>
  );
}
