import {useTranslation} from 'react-i18next';

import {armAndRun} from '../../services/boat/armAndRun';
import {useServices} from '../generic/hooks/useServices';
import {useConfirm} from '../generic/overlays/useConfirm';

/** The returned function asks the angler, and then arms the boat and runs `action`. It rejects like `armAndRun`. */
export function useRequestArming(): (
  action?: () => Promise<void>,
) => Promise<void> {
  const {t} = useTranslation();
  const services = useServices();
  const confirm = useConfirm();
  return async action => {
    const isConfirmed = await confirm({
      title: t('autopilot.arming.title'),
      message: t('autopilot.arming.message'),
      confirmLabel: t('autopilot.arming.confirm'),
    });
    if (isConfirmed) {
      await (action
        ? armAndRun(services, action)
        : services.boatControls.arm());
    }
  };
}
