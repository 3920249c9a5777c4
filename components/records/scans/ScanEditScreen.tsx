import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallow} from 'zustand/shallow';

import type {Scan} from '../../../models/scan';
import {MAX_NAME_LENGTH} from '../../../models/spot';
import {fromDepthUnit, parseDecimal} from '../../../models/units';
import {getScanLevel, hasTypedLevel} from '../../../models/waterLevel';
import {SegmentedControl} from '../../generic/forms/SegmentedControl';
import {SwitchRow} from '../../generic/forms/SwitchRow';
import {TextField} from '../../generic/forms/TextField';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useServices} from '../../generic/hooks/useServices';
import type {RootScreenProps} from '../../navigation';
import {useDepthMap} from '../../queries/useDepthMap';
import {EditScreen} from '../EditScreen';
import {RecordLoader} from '../RecordLoader';
import {WaterField} from '../WaterPicker';
import {useVisitScans} from './useVisitScans';

/** Reservoirs are drawn down by tens of metres. */
const MAX_LEVEL_OFFSET_M = 50;
const UNTYPED_LEVEL = {isLevelTyped: false, levelOffsetM: 0};

interface LevelInput {
  text: string;
  sign: number;
}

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
  const {levels} = useDepthMap(scan.waterId);
  const otherScans = useVisitScans(scan);
  const [initial] = useState({
    name: scan.name,
    waterId: scan.waterId,
    isLevelTyped: hasTypedLevel(scan),
    /** Null until it is edited; the field shows the scan's level meanwhile. */
    level: null as LevelInput | null,
    appliesToVisit: false,
  });
  const [form, setForm] = useState(initial);
  const updateForm = (changes: Partial<typeof form>): void =>
    setForm({...form, ...changes});

  const name = form.name.trim();
  const isNameValid = name.length <= MAX_NAME_LENGTH;
  const currentLevelM = getScanLevel(
    form.isLevelTyped ? scan : {...scan, ...UNTYPED_LEVEL},
    levels,
  ).levelM;
  const currentLevel = {
    text: formatter.formatDepthValue(Math.abs(currentLevelM), 2),
    sign: currentLevelM < 0 ? -1 : 1,
  };
  const level = form.level ?? currentLevel;
  const editLevel = (changes: Partial<LevelInput>): void =>
    updateForm({isLevelTyped: true, level: {...level, ...changes}});
  const heightM =
    level.text === currentLevel.text
      ? Math.abs(currentLevelM)
      : fromDepthUnit(
          parseDecimal(level.text || '0') ?? NaN,
          formatter.depthUnit,
        );
  const isLevelValid = heightM >= 0 && heightM <= MAX_LEVEL_OFFSET_M;
  const isLevelChanged =
    form.level !== null || form.isLevelTyped !== initial.isLevelTyped;
  const saveScan = (): Promise<void> =>
    records.transaction(async ({scans}) => {
      const levelFields = form.isLevelTyped
        ? {isLevelTyped: true, levelOffsetM: level.sign * heightM}
        : UNTYPED_LEVEL;
      await scans.update(scan.id, {
        name,
        waterId: form.waterId,
        ...levelFields,
      });
      for (const {id} of isLevelChanged && form.appliesToVisit
        ? otherScans
        : []) {
        await scans.update(id, levelFields);
      }
    });

  return (
    <EditScreen
      isChanged={!shallow(form, initial)}
      onSave={isNameValid && isLevelValid ? saveScan : null}>
      <>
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
        <WaterField
          waterId={form.waterId}
          onChange={waterId => updateForm({waterId})}
        />
      </>
      <>
        <SwitchRow
          title={t('records.scan.findLevel')}
          subtitle={t('records.scan.findLevelHint')}
          value={!form.isLevelTyped}
          onChange={isFound =>
            isFound
              ? updateForm({isLevelTyped: false, level: null})
              : editLevel({})
          }
        />
        <TextField
          label={t('records.scan.levelOffsetField', {
            unit: formatter.depthUnit,
          })}
          keyboardType="decimal-pad"
          selectTextOnFocus
          value={level.text}
          onChangeText={text => editLevel({text})}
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
          value={level.sign}
          onChange={sign => editLevel({sign})}
        />
        {isLevelChanged && otherScans.length > 0 && (
          <SwitchRow
            title={t('records.scan.levelForVisit', {count: otherScans.length})}
            value={form.appliesToVisit}
            onChange={appliesToVisit => updateForm({appliesToVisit})}
          />
        )}
      </>
    </EditScreen>
  );
}
