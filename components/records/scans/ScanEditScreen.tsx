import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallow} from 'zustand/shallow';

import type {Scan} from '../../../models/scan';
import {MAX_NAME_LENGTH} from '../../../models/spot';
import {fromDepthUnit, parseDecimal} from '../../../models/units';
import {SegmentedControl} from '../../generic/forms/SegmentedControl';
import {TextField} from '../../generic/forms/TextField';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useServices} from '../../generic/hooks/useServices';
import type {RootScreenProps} from '../../navigation';
import {EditScreen} from '../EditScreen';
import {RecordLoader} from '../RecordLoader';
import {WaterField} from '../WaterPicker';

/** Reservoirs are drawn down by tens of metres. */
const MAX_LEVEL_OFFSET_M = 50;

export function ScanEditScreen({
  route: {params},
}: RootScreenProps<'ScanEdit'>): ReactElement {
  return (
    <RecordLoader kind="scans" id={params.id}>
      {scan => <ScanForm scan={scan} />}
    </RecordLoader>
  );
}

function ScanForm({scan}: {scan: Scan}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {records} = useServices();
  const [initial] = useState({
    name: scan.name,
    waterId: scan.waterId,
    level: formatter.formatDepthValue(Math.abs(scan.levelOffsetM), 2),
    levelSign: scan.levelOffsetM < 0 ? -1 : 1,
  });
  const [form, setForm] = useState(initial);
  const updateForm = (changes: Partial<typeof form>): void =>
    setForm({...form, ...changes});

  const name = form.name.trim();
  const isNameValid = name.length <= MAX_NAME_LENGTH;
  const levelM =
    form.level === initial.level
      ? Math.abs(scan.levelOffsetM)
      : fromDepthUnit(
          parseDecimal(form.level || '0') ?? NaN,
          formatter.depthUnit,
        );
  const isLevelValid = levelM >= 0 && levelM <= MAX_LEVEL_OFFSET_M;
  const saveScan = (): Promise<unknown> =>
    records.scans.update(scan.id, {
      name,
      waterId: form.waterId,
      levelOffsetM: form.levelSign * levelM,
    });

  return (
    <EditScreen
      isChanged={!shallow(form, initial)}
      onSave={isNameValid && isLevelValid ? saveScan : null}>
      <TextField
        label={t('common.name')}
        placeholder={formatter.formatDateTime(scan.startedAt)}
        value={form.name}
        onChangeText={text => updateForm({name: text})}
        hint={t('records.scan.nameHint')}
        error={
          isNameValid ? null : t('common.nameError', {max: MAX_NAME_LENGTH})
        }
      />
      <TextField
        label={t('records.scan.levelOffsetField', {unit: formatter.depthUnit})}
        keyboardType="decimal-pad"
        selectTextOnFocus
        value={form.level}
        onChangeText={level => updateForm({level})}
        hint={t('records.scan.levelOffsetHint')}
        error={
          isLevelValid
            ? null
            : t('records.scan.levelOffsetError', {
                max: formatter.formatDepth(MAX_LEVEL_OFFSET_M, 0),
              })
        }
      />
      <SegmentedControl
        accessibilityLabel={t('records.scan.levelOffset')}
        options={[
          {value: 1, label: t('records.scan.levelHigher')},
          {value: -1, label: t('records.scan.levelLower')},
        ]}
        value={form.levelSign}
        onChange={levelSign => updateForm({levelSign})}
      />
      <WaterField
        waterId={form.waterId}
        onChange={waterId => updateForm({waterId})}
      />
    </EditScreen>
  );
}
