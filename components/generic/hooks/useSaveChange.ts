import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useToast} from '../overlays/useToast';

/** The returned function runs a write that has no form of its own, and logs and shows its failure. */
export function useSaveChange(
  failureText?: string,
): (save: () => Promise<unknown>) => void {
  const {t} = useTranslation();
  const showToast = useToast();
  return useMutation({
    mutationFn: (save: () => Promise<unknown>) => save(),
    onError: () => showToast(failureText ?? t('common.saveFailed')),
  }).mutate;
}
