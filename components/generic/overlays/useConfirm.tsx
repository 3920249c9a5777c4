import {type ReactElement, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {Button} from '../buttons/Button';
import {ButtonRow} from '../buttons/ButtonRow';
import {AppText} from '../display/AppText';
import {type Confirmation, useOverlayStore} from './overlayStore';
import {Sheet} from './Sheet';

/** The returned function asks a question and resolves to true if the user agrees. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const store = useOverlayStore();
  return useCallback(
    confirmation =>
      new Promise(resolve => {
        store.getState().confirmation?.resolve(false);
        store.setState({confirmation: {...confirmation, resolve}});
      }),
    [store],
  );
}

export function ConfirmationHost(): ReactElement | null {
  const {t} = useTranslation();
  const store = useOverlayStore();
  const confirmation = useStore(store, state => state.confirmation);
  if (!confirmation) {
    return null;
  }
  const submitAnswer = (isConfirmed: boolean): void => {
    store.setState({confirmation: null});
    confirmation.resolve(isConfirmed);
  };
  return (
    <Sheet
      visible
      title={confirmation.title}
      onClose={() => submitAnswer(false)}>
      <AppText color="secondaryText">{confirmation.message}</AppText>
      <ButtonRow>
        <Button
          variant="secondary"
          label={confirmation.cancelLabel ?? t('common.cancel')}
          onPress={() => submitAnswer(false)}
        />
        <Button
          variant={confirmation.destructive ? 'danger' : 'primary'}
          label={confirmation.confirmLabel}
          onPress={() => submitAnswer(true)}
        />
      </ButtonRow>
    </Sheet>
  );
}
