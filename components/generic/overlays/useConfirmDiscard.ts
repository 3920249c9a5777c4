import {useTranslation} from 'react-i18next';

import {useConfirm} from './useConfirm';

/** The returned function asks before typed text is thrown away. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
}
