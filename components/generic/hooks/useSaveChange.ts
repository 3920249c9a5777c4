import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useToast} from '../overlays/useToast';

/** The returned function runs a write that has no form of its own, and says so if it fails. */
export function useSaveChange(): (save: () => Promise<unknown>) => void {
  const {t} = useTranslation();
  const showToast = useToast();
  return useMutation({
    mutationFn: (save: () => Promise<unknown>) => save(),
    onError: () => showToast(t('common.saveFailed')),
  }).mutate;
}
