import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../generic/useServices';
import {useToast} from '../generic/useToast';
import {getOutcomeText} from './missionText';

/** Turns the boat's events into toasts and haptic feedback. */
export function useBoatAnnouncements(): void {
  const {t} = useTranslation();
  const showToast = useToast();
  const {adapters, autopilot, batteryMonitor, connections, driving} =
    useServices();
  useEffect(() => {
    const {haptics} = adapters;
    const subscriptions = [
      batteryMonitor.onLowBattery(({device: {kind, name}, percentage}) => {
        const key = kind === 'boat' ? 'lowBoatBattery' : 'lowBattery';
        haptics.trigger('warning');
        showToast(t(`autopilot.${key}`, {name, percentage}));
      }),
      autopilot.onMissionEnd(end => {
        haptics.trigger(end.outcome === 'interrupted' ? 'warning' : 'success');
        showToast(getOutcomeText(t, end));
      }),
      driving.onAutopilotOverride(() => {
        haptics.trigger('selection');
        showToast(t('autopilot.overridden'));
      }),
      connections.onDisconnected(({kind, reason}) => {
        if (kind === 'boat' && reason === 'lost') {
          haptics.trigger('warning');
        }
      }),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [adapters, autopilot, batteryMonitor, connections, driving, showToast, t]);
}
