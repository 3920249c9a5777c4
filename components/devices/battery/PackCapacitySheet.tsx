import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {PACK_CAPACITY_RANGE_MAH} from '../../../models/battery';
import type {Device} from '../../../models/device';
import {Button} from '../../generic/buttons/Button';
import {TextField} from '../../generic/forms/TextField';
import {useServices} from '../../generic/hooks/useServices';
import {Sheet} from '../../generic/overlays/Sheet';
import {Banner} from '../../generic/states/Banner';

interface PackCapacitySheetProps {
  device: Device;
  onClose(): void;
}

export function PackCapacitySheet(props: PackCapacitySheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet
      visible
      title={t('devices.packCapacity.title')}
      onClose={props.onClose}>
      <PackCapacityForm {...props} />
    </Sheet>
  );
}

function PackCapacityForm({
  device,
  onClose,
}: PackCapacitySheetProps): ReactElement {
  const {t} = useTranslation();
  const {connections} = useServices();
  const [text, setText] = useState(String(device.packCapacityMah ?? ''));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const save = useMutation({
    mutationFn: (packCapacityMah: number) =>
      connections.updateDevice(device.id, {packCapacityMah}),
    onSuccess: onClose,
  });
  const capacityMah = Number(text);
  const {min, max} = PACK_CAPACITY_RANGE_MAH;
  const isValid =
    Number.isInteger(capacityMah) && capacityMah >= min && capacityMah <= max;
  const submitCapacity = (): void => {
    setIsSubmitted(true);
    if (isValid) {
      save.mutate(capacityMah);
    }
  };
  return (
    <>
      <TextField
        label={t('devices.packCapacity.field')}
        hint={t('devices.packCapacity.hint')}
        error={
          isSubmitted && !isValid
            ? t('devices.packCapacity.error', {min, max})
            : null
        }
        value={text}
        onChangeText={setText}
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={submitCapacity}
      />
      {save.isError && (
        <Banner tone="danger" message={t('common.saveFailed')} />
      )}
      <Button
        label={t('common.save')}
        loading={save.isPending}
        onPress={submitCapacity}
      />
    </>
  );
}
