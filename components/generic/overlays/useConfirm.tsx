import {type ReactElement, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {Button} from '../buttons/Button';
import {ButtonRow} from '../buttons/ButtonRow';
import {AppText} from '../display/AppText';
import {type Confirmation, useOverlayStore} from './overlayStore';
import {Sheet} from './Sheet';

/** The returned function asks a question and resolves to true if the user agrees. `signal` withdraws the question. */
export function useConfirm(): (
  confirmation: Confirmation,
  signal?: AbortSignal,
) => Promise<boolean> {
  const store = useOverlayStore();
  return useCallback(
    (confirmation, signal) =>
      new Promise(resolve => {
        store.getState().confirmation?.resolve(false);
        store.setState({confirmation: {...confirmation, resolve}});
        signal?.addEventListener('abort', () => {
          if (store.getState().confirmation?.resolve === resolve) {
            store.setState({confirmation: null});
            resolve(false);
          }
        });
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
  const footer = (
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
  );
  return (
    <Sheet
      visible
      title={confirmation.title}
      footer={footer}
      onClose={() => submitAnswer(false)}>
      <AppText color="secondaryText">{confirmation.message}</AppText>
    </Sheet>
  );
}
