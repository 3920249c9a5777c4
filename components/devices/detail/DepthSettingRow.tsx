import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {fromDepthUnit, parseDecimal} from '../../../models/units';
import {Button} from '../../generic/buttons/Button';
import {AppText} from '../../generic/display/AppText';
import {Icon} from '../../generic/display/Icon';
import {TextField} from '../../generic/forms/TextField';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useServices} from '../../generic/hooks/useServices';
import {ListRow} from '../../generic/layout/ListRow';
import {Sheet} from '../../generic/overlays/Sheet';
import {Banner} from '../../generic/states/Banner';

const FIELD_NAMES = {
  transducerOffset: 'transducerOffsetM',
  minDepth: 'minDepthM',
} as const;

interface DepthSettingProps {
  deviceId: string;
  setting: keyof typeof FIELD_NAMES;
  valueM: number;
  maxM: number;
}

/** A device's setting that is a depth, with the sheet that edits it. */
export function DepthSettingRow(props: DepthSettingProps): ReactElement {
  const {t} = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const valueText = useFormatter().formatDepth(props.valueM, 2);
  const title = t(`devices.detail.${props.setting}`);
  const closeSheet = (): void => setIsEditing(false);
  return (
    <>
      <ListRow
        title={title}
        subtitle={t(`devices.detail.${props.setting}Subtitle`)}
        valueText={valueText}
        trailing={
          <>
            <AppText>{valueText}</AppText>
            <Icon name="chevron-right" color="secondaryText" />
          </>
        }
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <Sheet visible title={title} onClose={closeSheet}>
          <DepthSettingForm {...props} onSaved={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

function DepthSettingForm({
  deviceId,
  setting,
  valueM,
  maxM,
  onSaved,
}: DepthSettingProps & {onSaved(): void}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {connections} = useServices();
  const [text, setText] = useState(formatter.formatDepthValue(valueM, 2));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const save = useMutation({
    mutationFn: (newValueM: number) =>
      connections.updateDevice(deviceId, {[FIELD_NAMES[setting]]: newValueM}),
    onSuccess: onSaved,
  });
  const depthM = fromDepthUnit(parseDecimal(text) ?? NaN, formatter.depthUnit);
  const isValid = depthM >= 0 && depthM <= maxM;
  const submitDepth = (): void => {
    setIsSubmitted(true);
    if (isValid) {
      save.mutate(depthM);
    }
  };
  return (
    <>
      <TextField
        label={t(`devices.detail.${setting}Field`, {unit: formatter.depthUnit})}
        hint={t(`devices.detail.${setting}Hint`)}
        error={
          isSubmitted && !isValid
            ? t('devices.detail.depthError', {
                max: formatter.formatDepth(maxM),
              })
            : null
        }
        value={text}
        onChangeText={setText}
        inputMode="decimal"
        selectTextOnFocus
        onSubmitEditing={submitDepth}
      />
      {save.isError && (
        <Banner tone="danger" message={t('common.saveFailed')} />
      )}
      <Button
        label={t('common.save')}
        loading={save.isPending}
        onPress={submitDepth}
      />
    </>
  );
}
