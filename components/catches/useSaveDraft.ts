import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import type {CatchDraft} from '../../services/catches/createCatchDraft';
import {useOpenTab} from '../generic/hooks/useOpenTab';
import {useServices} from '../generic/hooks/useServices';
import {useToast} from '../generic/overlays/useToast';

/** Saves a fish, and offers its details. `LogCatchHost` shows a failure. */
export function useSaveDraft(): UseMutationResult<void, Error, CatchDraft> {
  const {t} = useTranslation();
  const {adapters, catchLog} = useServices();
  const openTab = useOpenTab();
  const showToast = useToast();
  return useMutation({
    mutationFn: draft => catchLog.saveDraft(draft),
    onSuccess: (_, {record: {id}}) => {
      adapters.haptics.trigger('success');
      showToast(t('catches.saved'), {
        label: t('catches.addDetails'),
        onPress: () =>
          openTab('RecordsTab', {screen: 'CatchDetail', params: {id}}),
      });
    },
  });
}
