import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {type Device, MAX_TRANSDUCER_OFFSET_M} from '../../../models/device';
import {fromDepthUnit, parseDecimal} from '../../../models/units';
import {Button} from '../../generic/buttons/Button';
import {TextField} from '../../generic/forms/TextField';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useServices} from '../../generic/hooks/useServices';
import {Sheet} from '../../generic/overlays/Sheet';
import {Banner} from '../../generic/states/Banner';

interface TransducerOffsetSheetProps {
  device: Device;
  onClose(): void;
}

export function TransducerOffsetSheet(
  props: TransducerOffsetSheetProps,
): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet
      visible
      title={t('devices.detail.transducerOffset')}
      onClose={props.onClose}>
      <TransducerOffsetForm {...props} />
    </Sheet>
  );
}

function TransducerOffsetForm({
  device,
  onClose,
}: TransducerOffsetSheetProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {connections} = useServices();
  const [text, setText] = useState(
    formatter.formatDepthValue(device.transducerOffsetM, 2),
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const save = useMutation({
    mutationFn: (transducerOffsetM: number) =>
      connections.updateDevice(device.id, {transducerOffsetM}),
    onSuccess: onClose,
  });
  const offsetM = fromDepthUnit(parseDecimal(text) ?? NaN, formatter.depthUnit);
  const isValid = offsetM >= 0 && offsetM <= MAX_TRANSDUCER_OFFSET_M;
  const submitOffset = (): void => {
    setIsSubmitted(true);
    if (isValid) {
      save.mutate(offsetM);
    }
  };
  return (
    <>
      <TextField
        label={t('devices.detail.transducerOffsetField', {
          unit: formatter.depthUnit,
        })}
        hint={t('devices.detail.transducerOffsetHint')}
        error={
          isSubmitted && !isValid
            ? t('devices.detail.transducerOffsetError', {
                max: formatter.formatDepth(MAX_TRANSDUCER_OFFSET_M),
              })
            : null
        }
        value={text}
        onChangeText={setText}
        inputMode="decimal"
        selectTextOnFocus
        onSubmitEditing={submitOffset}
      />
      {save.isError && (
        <Banner tone="danger" message={t('common.saveFailed')} />
      )}
      <Button
        label={t('common.save')}
        loading={save.isPending}
        onPress={submitOffset}
      />
    </>
  );
}
