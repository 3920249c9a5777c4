import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../generic/hooks/useServices';
import {useConfirm} from '../generic/overlays/useConfirm';

/** The returned function asks the angler, and resolves to true once the boat is armed. It rejects with a `CommandError`. */
export function useRequestArming(): () => Promise<boolean> {
  const {t} = useTranslation();
  const {boatControls} = useServices();
  const confirm = useConfirm();
  return useCallback(async () => {
    const isConfirmed = await confirm({
      title: t('autopilot.arming.title'),
      message: t('autopilot.arming.message'),
      confirmLabel: t('autopilot.arming.confirm'),
    });
    if (isConfirmed) {
      await boatControls.arm();
    }
    return isConfirmed;
  }, [boatControls, confirm, t]);
}
