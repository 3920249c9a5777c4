import {useTranslation} from 'react-i18next';

import {CommandError} from '../../models/deviceCommand';
import {MissionError} from '../../models/mission';
import {useToast} from '../generic/overlays/useToast';
import {getCommandErrorText} from '../generic/states/getCommandErrorText';
import {useRequestArming} from './useRequestArming';

function needsArming(error: unknown): boolean {
  return (
    (error instanceof MissionError && error.blocker === 'notArmed') ||
    (error instanceof CommandError && error.failure === 'notArmed')
  );
}

/** The returned function runs `action` and shows why it failed, if it does. When only arming is missing, it offers that and runs `action` again. */
export function useBoatCommand(): (action: () => Promise<void>) => void {
  const {t} = useTranslation();
  const showToast = useToast();
  const requestArming = useRequestArming();
  const showError = (error: unknown): void => {
    const isCancelled =
      error instanceof CommandError && error.failure === 'cancelled';
    if (error instanceof MissionError) {
      showToast(t(`autopilot.blockers.${error.blocker}`));
    } else if (!isCancelled) {
      showToast(getCommandErrorText(t, error));
    }
  };
  return action => {
    action()
      .catch(async (error: unknown) => {
        if (!needsArming(error)) {
          throw error;
        }
        await requestArming(action);
      })
      .catch(showError);
  };
}
