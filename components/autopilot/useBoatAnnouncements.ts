import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../generic/hooks/useServices';
import {useToast} from '../generic/overlays/useToast';

/** Turns the boat's events into toasts and haptic feedback. */
export function useBoatAnnouncements(): void {
  const {t} = useTranslation();
  const showToast = useToast();
  const {adapters, connections, driving, home, rods} = useServices();
  useEffect(() => {
    const {haptics} = adapters;
    const subscriptions = [
      driving.onAutopilotOverride(() => {
        haptics.trigger('selection');
        showToast(t('autopilot.overridden'));
      }),
      home.onRelocate(() => showToast(t('rods.swims.homeMoved'))),
      rods.onSaveFailure(() => showToast(t('rods.saveFailed'))),
      connections.onDisconnected(({kind, reason}) => {
        if (kind === 'boat' && reason === 'lost') {
          haptics.trigger('warning');
        }
      }),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [adapters, connections, driving, home, rods, showToast, t]);
}
