import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {CommandError} from '../../models/deviceCommand';
import {MissionError} from '../../models/mission';
import {useToast} from '../generic/overlays/useToast';
import {getCommandErrorText} from '../generic/states/getCommandErrorText';

/** The returned function runs `action` and shows why it failed, if it does. */
export function useBoatCommand(): (action: () => Promise<void>) => void {
  const {t} = useTranslation();
  const showToast = useToast();
  return useCallback(
    action => {
      action().catch((error: unknown) => {
        const isCancelled =
          error instanceof CommandError && error.failure === 'cancelled';
        if (error instanceof MissionError) {
          showToast(t(`autopilot.blockers.${error.blocker}`));
        } else if (!isCancelled) {
          showToast(getCommandErrorText(t, error));
        }
      });
    },
    [showToast, t],
  );
}
