import {type PropsWithChildren, type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {MAX_NAME_LENGTH, nameSchema} from '../../../models/spot';
import {SingleFieldForm} from '../forms/SingleFieldForm';
import {Columns} from '../layout/Columns';
import {Sheet} from './Sheet';
import {useConfirmDiscard} from './useConfirmDiscard';

interface NameSheetProps {
  title: string;
  initialName: string;
  /** The sheet closes when this resolves, and shows an error if it rejects. */
  onSave(name: string): Promise<unknown>;
  onClose(): void;
}

/** Asks for one name; `children` go before the field. Mount it to open it. */
export function NameSheet({
  title,
  initialName,
  onSave,
  onClose,
  children,
}: PropsWithChildren<NameSheetProps>): ReactElement {
  const {t} = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const typedName = useRef(initialName);
  const requestClose = async (): Promise<void> => {
    if (typedName.current === initialName || (await confirmDiscard())) {
      onClose();
    }
  };
  const form = (
    <SingleFieldForm
      label={t('common.name')}
      error={t('common.nameError', {max: MAX_NAME_LENGTH})}
      initialText={initialName}
      parseText={text => nameSchema.safeParse(text).data ?? null}
      autoFocus={initialName === ''}
      returnKeyType="done"
      onChangeText={name => {
        typedName.current = name;
      }}
      onSave={onSave}
      onSaved={onClose}
    />
  );
  return (
    <Sheet visible title={title} onClose={requestClose}>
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
