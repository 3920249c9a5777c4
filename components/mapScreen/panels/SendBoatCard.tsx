import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getBoatControls} from '../../../models/boatControls';
import type {SendBoatRequest} from '../../../models/missionPlan';
import {SPACING} from '../../../stylesheets';
import {HopperField} from '../../autopilot/HopperField';
import {StartTripButton} from '../../autopilot/StartTripButton';
import {useTripStore} from '../../autopilot/tripStore';
import {useBoat} from '../../autopilot/useBoat';
import {Button} from '../../generic/buttons/Button';
import {ButtonRow} from '../../generic/buttons/ButtonRow';
import {RoundButton} from '../../generic/buttons/RoundButton';
import type {TripPreview} from '../overview/useTripPreview';
import {ComeBackSwitch} from './ComeBackSwitch';
import {PanelText} from './PanelText';
import {TripCard} from './TripCard';

interface SendBoatCardProps {
  trip: TripPreview;
  request: SendBoatRequest;
  onChange(request: SendBoatRequest): void;
  onApproachAtCrosshair(): void;
  onStarted(): void;
  onClose(): void;
}

export function SendBoatCard({
  trip,
  request,
  onChange,
  onApproachAtCrosshair,
  onStarted,
  onClose,
}: SendBoatCardProps): ReactElement {
  const {t} = useTranslation();
  const tripStore = useTripStore();
  const {hopperCount} = useBoat(boat => getBoatControls(boat?.device));
  const {name, approachPosition, hopperIndexes, shouldReturn, speedMps} =
    request;

  const handleStart = (): void => {
    // After one hopper, the next one is still full.
    const nextIndexes =
      hopperIndexes.length === 1
        ? [(hopperIndexes[0] + 1) % hopperCount]
        : hopperIndexes;
    tripStore.setState({
      sendBoatDefaults: {hopperIndexes: nextIndexes, shouldReturn, speedMps},
    });
    onStarted();
  };

  return (
    <TripCard
      trip={trip}
      title={name ?? t('autopilot.sendBoat.here')}
      options={
        <>
          <PanelText>{t('autopilot.approach.hint')}</PanelText>
          <View style={styles.approachRow}>
            <Button
              variant="secondary"
              icon="crosshairs"
              label={t('autopilot.approach.set')}
              onPress={onApproachAtCrosshair}
              style={styles.approachButton}
            />
            {approachPosition && (
              <RoundButton
                icon="trash-can-outline"
                color="danger"
                accessibilityLabel={t('autopilot.approach.remove')}
                onPress={() => trip.setApproach(null)}
              />
            )}
          </View>
        </>
      }
      onSpeedChange={value => onChange({...request, speedMps: value})}
      footer={
        <>
          {trip.plan?.status !== 'refused' && (
            <HopperField
              hopperCount={hopperCount}
              hopperIndexes={hopperIndexes}
              onChange={value => onChange({...request, hopperIndexes: value})}
            />
          )}
          <ButtonRow>
            <ComeBackSwitch
              value={shouldReturn}
              onChange={value => onChange({...request, shouldReturn: value})}
            />
            <StartTripButton
              kind="sendBoat"
              label={t('autopilot.sendBoat.confirm')}
              plan={trip.plan}
              isPlanning={trip.isPlanning}
              onStarted={handleStart}
            />
          </ButtonRow>
        </>
      }
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  approachRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  approachButton: {flex: 1},
});
