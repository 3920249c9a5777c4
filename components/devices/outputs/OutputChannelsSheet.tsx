import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Device} from '../../../models/device';
import {OUTPUT_CHANNEL_RANGES} from '../../../services/connection/devicePresets';
import {Button} from '../../generic/buttons/Button';
import {AppText} from '../../generic/display/AppText';
import {SegmentedControl} from '../../generic/forms/SegmentedControl';
import {useServices} from '../../generic/hooks/useServices';
import {Columns} from '../../generic/layout/Columns';
import {Section} from '../../generic/layout/Section';
import {Sheet} from '../../generic/overlays/Sheet';
import {Banner} from '../../generic/states/Banner';
import {getRelayText} from './getRelayText';
import {StepperRow} from './StepperRow';

const HOPPER_COUNTS = [0, 1, 2, 3, 4];
/** The lowest outputs usually drive the rudder and the motors. */
const FIRST_SUGGESTED_SERVO = 9;
/** The stepper's position below the first relay. */
const NO_RELAY = OUTPUT_CHANNEL_RANGES.lightRelay.min - 1;

interface OutputChannelsSheetProps {
  device: Device;
  onClose(): void;
}

export function OutputChannelsSheet({
  device,
  onClose,
}: OutputChannelsSheetProps): ReactElement {
  const {t} = useTranslation();
  const {connections} = useServices();
  const [hopperServos, setHopperServos] = useState(
    device.outputChannels?.hopperServos ?? [],
  );
  const [lightRelay, setLightRelay] = useState(
    device.outputChannels?.lightRelay ?? null,
  );
  const save = useMutation({
    mutationFn: () =>
      connections.updateDevice(device.id, {
        outputChannels: {
          hopperServos,
          hopperTravels: device.outputChannels?.hopperTravels?.slice(
            0,
            hopperServos.length,
          ),
          lightRelay,
        },
      }),
    onSuccess: onClose,
  });
  const hasDuplicate = new Set(hopperServos).size < hopperServos.length;
  const setHopperCount = (length: number): void =>
    setHopperServos(
      Array.from(
        {length},
        (_, index) => hopperServos[index] ?? FIRST_SUGGESTED_SERVO + index,
      ),
    );
  const setHopperServo = (hopperIndex: number, servo: number): void =>
    setHopperServos(
      hopperServos.map((other, index) =>
        index === hopperIndex ? servo : other,
      ),
    );
  const getLabels = (
    name: string,
  ): Record<'name' | 'decreaseLabel' | 'increaseLabel', string> => ({
    name,
    decreaseLabel: t('devices.outputs.decrease', {name}),
    increaseLabel: t('devices.outputs.increase', {name}),
  });
  const footer = (
    <>
      {hasDuplicate && (
        <Banner tone="warning" message={t('devices.outputs.duplicate')} />
      )}
      {save.isError && (
        <Banner tone="danger" message={t('common.saveFailed')} />
      )}
      <Button
        label={t('common.save')}
        disabled={hasDuplicate}
        loading={save.isPending}
        onPress={save.mutate}
      />
    </>
  );
  return (
    <Sheet
      visible
      title={t('devices.outputs.title')}
      footer={footer}
      onClose={onClose}>
      <AppText color="secondaryText">{t('devices.outputs.hint')}</AppText>
      <Columns isInSheet>
        <Section title={t('devices.outputs.hoppers')}>
          <SegmentedControl
            accessibilityLabel={t('devices.outputs.hoppers')}
            options={HOPPER_COUNTS.map(value => ({
              value,
              label: String(value),
            }))}
            value={hopperServos.length}
            onChange={setHopperCount}
          />
        </Section>
        <View>
          {hopperServos.map((servo, index) => (
            <StepperRow
              key={index}
              {...getLabels(t('devices.outputs.hopper', {number: index + 1}))}
              valueText={t('devices.outputs.servo', {number: servo})}
              value={servo}
              range={OUTPUT_CHANNEL_RANGES.hopperServo}
              onChange={value => setHopperServo(index, value)}
            />
          ))}
          <StepperRow
            {...getLabels(t('devices.outputs.lights'))}
            valueText={getRelayText(t, lightRelay)}
            value={lightRelay ?? NO_RELAY}
            range={{...OUTPUT_CHANNEL_RANGES.lightRelay, min: NO_RELAY}}
            onChange={value => setLightRelay(value === NO_RELAY ? null : value)}
          />
        </View>
      </Columns>
    </Sheet>
  );
}
