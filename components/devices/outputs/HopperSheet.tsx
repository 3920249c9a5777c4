import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {shallow} from 'zustand/shallow';

import type {Device, OutputChannels} from '../../../models/device';
import {
  getHoppers,
  type Hopper,
  HOPPER_DURATION_RANGE_S,
  isTravelSufficient,
  replaceHopperTravel,
} from '../../../models/hopper';
import {Button} from '../../generic/buttons/Button';
import {ButtonRow} from '../../generic/buttons/ButtonRow';
import {AppText} from '../../generic/display/AppText';
import {useLayout} from '../../generic/hooks/useLayout';
import {useServices} from '../../generic/hooks/useServices';
import {Columns} from '../../generic/layout/Columns';
import {Sheet} from '../../generic/overlays/Sheet';
import {useConfirmDiscard} from '../../generic/overlays/useConfirmDiscard';
import {useToast} from '../../generic/overlays/useToast';
import {Banner} from '../../generic/states/Banner';
import {getCommandErrorText} from '../../generic/states/getCommandErrorText';
import {useLinkState} from '../useDevice';
import {useDeviceCommand} from '../useDeviceCommand';
import {PositionSlider} from './PositionSlider';
import {ServoDial} from './ServoDial';
import {StepperRow} from './StepperRow';

interface HopperSheetProps {
  device: Device;
  channels: OutputChannels;
  hopperIndex: number;
  onClose(): void;
}

export function HopperSheet({
  device,
  channels,
  hopperIndex,
  onClose,
}: HopperSheetProps): ReactElement {
  const {t} = useTranslation();
  const {isTall} = useLayout();
  const {boatControls, connections} = useServices();
  const confirmDiscard = useConfirmDiscard();
  const showToast = useToast();
  const isLinked = useLinkState(device.id).state === 'connected';
  const savedHopper = getHoppers(channels)[hopperIndex];
  const [hopper, setHopper] = useState(savedHopper);

  const test = useDeviceCommand(device.id, () =>
    boatControls.testHopper(hopper),
  );
  const save = useMutation({
    mutationFn: () =>
      connections.updateDevice(device.id, {
        outputChannels: replaceHopperTravel(channels, hopperIndex, hopper),
      }),
    onSuccess: () => {
      onClose();
      if (isLinked) {
        boatControls
          .applyClosedPositions()
          .catch(() => showToast(t('devices.hopper.notStored')));
      }
    },
  });
  const updateHopper = (fields: Partial<Hopper>): void =>
    setHopper(current => ({...current, ...fields}));
  const requestClose = async (): Promise<void> => {
    if (shallow(hopper, savedHopper) || (await confirmDiscard())) {
      onClose();
    }
  };

  const isValid = isTravelSufficient(hopper);
  const durationName = t('devices.hopper.duration');
  const footer = (
    <>
      {!isValid && (
        <Banner tone="warning" message={t('devices.hopper.tooClose')} />
      )}
      {test.isError && (
        <Banner tone="danger" message={getCommandErrorText(t, test.error)} />
      )}
      {save.isError && (
        <Banner tone="danger" message={t('common.saveFailed')} />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          icon="play"
          label={t('devices.hopper.test')}
          disabled={!isValid || !isLinked}
          loading={test.isPending}
          onPress={test.mutate}
        />
        <Button
          label={t('common.save')}
          disabled={!isValid || test.isPending}
          loading={save.isPending}
          onPress={save.mutate}
        />
      </ButtonRow>
    </>
  );
  return (
    <Sheet
      visible
      title={t('devices.outputs.hopper', {number: hopperIndex + 1})}
      footer={footer}
      onClose={requestClose}>
      <AppText color="secondaryText">
        {t(isLinked ? 'devices.hopper.hint' : 'devices.hopper.notConnected')}
      </AppText>
      {isTall && <ServoDial travel={hopper} />}
      <View>
        <Columns isInSheet>
          <PositionSlider
            position="closed"
            pulseUs={hopper.closedPulseUs}
            onChange={closedPulseUs => updateHopper({closedPulseUs})}
          />
          <PositionSlider
            position="open"
            pulseUs={hopper.openPulseUs}
            onChange={openPulseUs => updateHopper({openPulseUs})}
          />
        </Columns>
        <StepperRow
          name={durationName}
          valueText={t('devices.hopper.seconds', {count: hopper.openDurationS})}
          value={hopper.openDurationS}
          range={HOPPER_DURATION_RANGE_S}
          decreaseLabel={t('devices.hopper.decrease', {name: durationName})}
          increaseLabel={t('devices.hopper.increase', {name: durationName})}
          onChange={openDurationS => updateHopper({openDurationS})}
        />
      </View>
    </Sheet>
  );
}
