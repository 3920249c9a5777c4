import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {ButtonRow} from '../generic/ButtonRow';
import {Sheet} from '../generic/Sheet';
import {useFormat} from '../generic/useFormat';
import {useServices} from '../generic/useServices';
import {useToast} from '../generic/useToast';
import {getOutcomeText} from './missionText';

/** Mounted once: announces the boat's events on any screen, and asks about a distant Home. */
export function BoatOverlay(): ReactElement {
  useBoatAnnouncements();
  return <HomeConfirmationSheet />;
}

function useBoatAnnouncements(): void {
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

function HomeConfirmationSheet(): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {home} = useServices();
  const distanceM = useStore(home.store, state => state.unconfirmedDistanceM);
  return (
    <Sheet
      visible={distanceM !== null}
      title={t('autopilot.home.title')}
      onClose={() => home.confirm()}>
      <AppText color="secondaryText">
        {t('autopilot.home.message', {distance: format.distance(distanceM)})}
      </AppText>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('autopilot.home.keep')}
          onPress={() => home.confirm()}
        />
        <Button
          label={t('autopilot.home.move')}
          onPress={() => home.moveToBoat()}
        />
      </ButtonRow>
    </Sheet>
  );
}
