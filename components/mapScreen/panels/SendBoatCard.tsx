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
import {useSaveChange} from '../../generic/hooks/useSaveChange';
import {useServices} from '../../generic/hooks/useServices';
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

/** A rod's trip offers only the choices that a later hold repeats. */
export function SendBoatCard({
  trip,
  request,
  onChange,
  onApproachAtCrosshair,
  onStarted,
  onClose,
}: SendBoatCardProps): ReactElement {
  const {t} = useTranslation();
  const {rods} = useServices();
  const tripStore = useTripStore();
  const saveChange = useSaveChange();
  const {hopperCount} = useBoat(boat => getBoatControls(boat?.device));
  const {name, rod, approachPosition, hopperIndexes, shouldReturn, speedMps} =
    request;

  const handleStart = (): void => {
    if (!rod) {
      tripStore.setState({
        sendBoatDefaults: {hopperIndexes, shouldReturn, speedMps},
      });
    }
    onStarted();
  };
  const changeHoppers = (indexes: number[]): void => {
    onChange({...request, hopperIndexes: indexes});
    if (rod) {
      saveChange(() => rods.setHoppers(rod.id, indexes));
    }
  };
  const changeSpeed = (value: number | null): void =>
    onChange({...request, speedMps: value});

  return (
    <TripCard
      trip={trip}
      title={
        rod
          ? t('rods.toSpot', {number: rod.number, name})
          : (name ?? t('autopilot.sendBoat.here'))
      }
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
      onSpeedChange={rod ? undefined : changeSpeed}
      footer={
        <>
          {trip.plan?.status !== 'refused' && (
            <HopperField
              hopperCount={hopperCount}
              hopperIndexes={hopperIndexes}
              isRequired={rod !== undefined}
              onChange={changeHoppers}
            />
          )}
          <ButtonRow>
            {!rod && (
              <ComeBackSwitch
                value={shouldReturn}
                onChange={value => onChange({...request, shouldReturn: value})}
              />
            )}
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
      onClose={onClose}>
      {rod && trip.plan?.status === 'ok' && (
        <PanelText>{t('rods.previewHint')}</PanelText>
      )}
    </TripCard>
  );
}

const styles = StyleSheet.create({
  approachRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  approachButton: {flex: 1},
});
