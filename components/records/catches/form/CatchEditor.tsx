import {range} from 'd3-array';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {type CatchFormError, MAX_WEIGHT_KG} from '../../../../models/catchForm';
import {
  type CatchRecord,
  getSpotFields,
  getWaterChanges,
} from '../../../../models/catchRecord';
import {toPosition} from '../../../../models/position';
import {MAX_ROD_COUNT} from '../../../../models/rod';
import {MAX_NOTES_LENGTH} from '../../../../models/spot';
import {SPACING} from '../../../../stylesheets';
import {AppText} from '../../../generic/display/AppText';
import {SegmentedControl} from '../../../generic/forms/SegmentedControl';
import {TextField} from '../../../generic/forms/TextField';
import {useFormatter} from '../../../generic/hooks/useFormatter';
import {EditScreen} from '../../EditScreen';
import {WaterField} from '../../WaterPicker';
import {NumberFields} from './NumberFields';
import {SpotField} from './SpotField';
import {SuggestionField} from './SuggestionField';
import {useCatchForm} from './useCatchForm';

const ROD_OPTIONS = range(1, MAX_ROD_COUNT + 1).map(value => ({
  value,
  label: String(value),
}));

interface CatchEditorProps {
  initial: CatchRecord;
  onSave(record: CatchRecord): Promise<void>;
}

export function CatchEditor({initial, onSave}: CatchEditorProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {depthUnit, tempUnit, weightUnit} = formatter.units;
  const {form, record, errors, isChanged, updateForm, updateRecord} =
    useCatchForm(initial);
  const getError = (error: CatchFormError, message: string): string | null =>
    errors.includes(error) ? message : null;

  return (
    <EditScreen
      isChanged={isChanged}
      onSave={errors.length === 0 ? () => onSave(record) : null}>
      <>
        <NumberFields
          labels={{
            whole: t('catches.form.weight', {unit: weightUnit}),
            ...(weightUnit === 'lb' && {ounces: t('catches.form.ounces')}),
          }}
          keyboardType="decimal-pad"
          values={form.weight}
          onChange={weight => updateForm({weight})}
          error={
            getError('ounces', t('catches.form.ouncesError')) ??
            getError(
              'weight',
              t('catches.form.weightError', {
                max: formatter.formatWeight(MAX_WEIGHT_KG),
              }),
            )
          }
        />
        {(['species', 'bait'] as const).map(field => (
          <SuggestionField
            key={field}
            field={field}
            value={form[field]}
            isInvalid={errors.includes(field)}
            onChange={text => updateForm({[field]: text})}
          />
        ))}
        {/* Fields, because the system's date dialog would cover Stop. */}
        <NumberFields
          labels={{
            day: t('catches.form.day'),
            month: t('catches.form.month'),
            year: t('catches.year'),
          }}
          keyboardType="number-pad"
          values={form.time}
          onChange={time => updateForm({time})}
          error={getError('date', t('catches.form.dateError'))}
        />
        <NumberFields
          labels={{
            hour: t('catches.form.hour'),
            minute: t('catches.form.minute'),
          }}
          keyboardType="number-pad"
          values={form.time}
          onChange={time => updateForm({time})}
          error={
            getError('time', t('catches.form.timeError')) ??
            getError('futureTime', t('catches.form.futureError'))
          }
        />
      </>
      <>
        <View>
          <WaterField
            waterId={record.waterId}
            position={toPosition(record)}
            onChange={waterId => updateRecord(getWaterChanges(record, waterId))}
          />
          <SpotField
            waterId={record.waterId}
            spotId={record.spotId}
            onChange={spot => updateRecord(getSpotFields(spot))}
          />
        </View>
        <View style={styles.rodField}>
          <AppText variant="label" color="accent" aria-hidden>
            {t('catches.rod')}
          </AppText>
          <SegmentedControl
            accessibilityLabel={t('catches.rod')}
            options={[{value: null, label: t('catches.noRod')}, ...ROD_OPTIONS]}
            value={record.rodNumber}
            onChange={rodNumber => updateRecord({rodNumber})}
          />
        </View>
        <View style={styles.row}>
          <TextField
            label={t('records.spot.depthField', {unit: depthUnit})}
            keyboardType="decimal-pad"
            value={form.depth}
            onChangeText={depth => updateForm({depth})}
            error={getError('depth', t('records.spot.depthError'))}
            containerStyle={styles.cell}
          />
          <TextField
            label={t('catches.form.waterTemp', {unit: tempUnit})}
            keyboardType="decimal-pad"
            value={form.waterTemp}
            onChangeText={waterTemp => updateForm({waterTemp})}
            error={getError('waterTemp', t('catches.form.waterTempError'))}
            containerStyle={styles.cell}
          />
        </View>
        <TextField
          multiline
          label={t('records.spot.notes')}
          value={form.notes}
          onChangeText={notes => updateForm({notes})}
          error={getError(
            'notes',
            t('records.spot.notesError', {max: MAX_NOTES_LENGTH}),
          )}
        />
      </>
    </EditScreen>
  );
}

const styles = StyleSheet.create({
  rodField: {gap: SPACING.xs},
  row: {flexDirection: 'row', gap: SPACING.md},
  cell: {flex: 1},
});
