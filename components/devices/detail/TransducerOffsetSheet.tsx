import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {type Device, MAX_TRANSDUCER_OFFSET_M} from '../../../models/device';
import {fromDepthUnit, parseDecimal} from '../../../models/units';
import {Banner} from '../../generic/Banner';
import {Button} from '../../generic/Button';
import {Sheet} from '../../generic/Sheet';
import {TextField} from '../../generic/TextField';
import {useFormat} from '../../generic/useFormat';
import {useServices} from '../../generic/useServices';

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
  const format = useFormat();
  const {connections} = useServices();
  const [text, setText] = useState(
    format.depthValue(device.transducerOffsetM, 2),
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const save = useMutation({
    mutationFn: (transducerOffsetM: number) =>
      connections.updateDevice(device.id, {transducerOffsetM}),
    onSuccess: onClose,
  });
  const offsetM = fromDepthUnit(parseDecimal(text) ?? NaN, format.depthUnit);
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
          unit: format.depthUnit,
        })}
        hint={t('devices.detail.transducerOffsetHint')}
        error={
          isSubmitted && !isValid
            ? t('devices.detail.transducerOffsetError', {
                max: format.depth(MAX_TRANSDUCER_OFFSET_M),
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
