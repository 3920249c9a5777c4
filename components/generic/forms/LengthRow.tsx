import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {fromDepthUnit, parseDecimal} from '../../../models/units';
import {Button} from '../buttons/Button';
import {AppText} from '../display/AppText';
import {Icon, type IconName} from '../display/Icon';
import {TextField} from './TextField';
import {useFormatter} from '../hooks/useFormatter';
import {ListRow} from '../layout/ListRow';
import {Sheet} from '../overlays/Sheet';
import {Banner} from '../states/Banner';

interface LengthRowProps {
  icon?: IconName;
  title: string;
  subtitle?: string;
  fieldLabel: string;
  hint: string;
  /** Shown for a value outside `minM` to `maxM`. */
  rangeError: string;
  valueM: number;
  minM: number;
  maxM: number;
  onSave(valueM: number): Promise<unknown>;
}

/** A setting that is a length in the depth unit, with the sheet that edits it. */
export function LengthRow(props: LengthRowProps): ReactElement {
  const {icon, title, subtitle} = props;
  const [isEditing, setIsEditing] = useState(false);
  const valueText = useFormatter().formatDepth(props.valueM, 2);
  const closeSheet = (): void => setIsEditing(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={subtitle}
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
          <LengthForm {...props} onSaved={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

function LengthForm({
  fieldLabel,
  hint,
  rangeError,
  valueM,
  minM,
  maxM,
  onSave,
  onSaved,
}: LengthRowProps & {onSaved(): void}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const [text, setText] = useState(formatter.formatDepthValue(valueM, 2));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const save = useMutation({
    mutationFn: onSave,
    onSuccess: onSaved,
  });
  const lengthM = fromDepthUnit(parseDecimal(text) ?? NaN, formatter.depthUnit);
  const isValid = lengthM >= minM && lengthM <= maxM;
  const submitLength = (): void => {
    setIsSubmitted(true);
    if (isValid) {
      save.mutate(lengthM);
    }
  };
  return (
    <>
      <TextField
        label={fieldLabel}
        hint={hint}
        error={isSubmitted && !isValid ? rangeError : null}
        value={text}
        onChangeText={setText}
        inputMode="decimal"
        selectTextOnFocus
        onSubmitEditing={submitLength}
      />
      {save.isError && (
        <Banner tone="danger" message={t('common.saveFailed')} />
      )}
      <Button
        label={t('common.save')}
        loading={save.isPending}
        onPress={submitLength}
      />
    </>
  );
}
