import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {MAX_NAME_LENGTH, nameSchema} from '../../../models/spot';
import {SingleFieldSheet} from './SingleFieldSheet';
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
  return (
    <SingleFieldSheet
      title={title}
      label={t('common.name')}
      error={t('common.nameError', {max: MAX_NAME_LENGTH})}
      initialText={initialName}
      parseText={text => nameSchema.safeParse(text).data ?? null}
      autoFocus={initialName === ''}
      returnKeyType="done"
      confirmDiscard={confirmDiscard}
      onSave={onSave}
      onClose={onClose}>
      {children}
    </SingleFieldSheet>
  );
}
