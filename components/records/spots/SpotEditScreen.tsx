import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallow} from 'zustand/shallow';

import {
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  type Spot,
  spotFieldsSchema,
} from '../../../models/spot';
import {fromDepthUnit, parseDecimal, toDepthUnit} from '../../../models/units';
import {SPACING} from '../../../stylesheets';
import {TextField} from '../../generic/forms/TextField';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useServices} from '../../generic/hooks/useServices';
import type {RootScreenProps} from '../../navigation';
import {EditScreen} from '../EditScreen';
import {RecordLoader} from '../RecordLoader';
import {WaterField} from '../WaterPicker';
import {BottomTypeField} from './BottomTypeField';

export function SpotEditScreen({
  route: {params},
}: RootScreenProps<'SpotEdit'>): ReactElement {
  return (
    <RecordLoader kind="spots" id={params.id}>
      {spot => <SpotForm spot={spot} />}
    </RecordLoader>
  );
}

function SpotForm({spot}: {spot: Spot}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {records} = useServices();
  const [initial] = useState({
    name: spot.name,
    notes: spot.notes,
    bottomType: spot.bottomType,
    waterId: spot.waterId,
    depth:
      spot.depthM === null
        ? ''
        : formatter.formatNumber(
            toDepthUnit(spot.depthM, formatter.depthUnit),
            1,
            false,
          ),
    lat: formatter.formatNumber(spot.lat, 6),
    lon: formatter.formatNumber(spot.lon, 6),
  });
  const [form, setForm] = useState(initial);
  const updateForm = (changes: Partial<typeof form>): void =>
    setForm({...form, ...changes});

  // A field shows a rounded number, so an untouched one keeps the stored value.
  const typedDepthM =
    form.depth.trim() === ''
      ? null
      : fromDepthUnit(parseDecimal(form.depth) ?? NaN, formatter.depthUnit);
  const {data: fields, error} = spotFieldsSchema.safeParse({
    ...form,
    depthM: form.depth === initial.depth ? spot.depthM : typedDepthM,
    lat: form.lat === initial.lat ? spot.lat : parseDecimal(form.lat),
    lon: form.lon === initial.lon ? spot.lon : parseDecimal(form.lon),
  });
  const getError = (field: keyof Spot, message: string): string | null =>
    error?.issues.some(issue => issue.path[0] === field) ? message : null;

  return (
    <EditScreen
      isChanged={!shallow(form, initial)}
      onSave={fields ? () => records.spots.update(spot.id, fields) : null}>
      <>
        <TextField
          label={t('common.name')}
          value={form.name}
          onChangeText={name => updateForm({name})}
          error={getError(
            'name',
            t('common.nameError', {max: MAX_NAME_LENGTH}),
          )}
        />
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
        <TextField
          label={t('records.spot.depthField', {unit: formatter.depthUnit})}
          keyboardType="decimal-pad"
          value={form.depth}
          onChangeText={depth => updateForm({depth})}
          error={getError('depthM', t('records.spot.depthError'))}
        />
      </>
      <>
        <BottomTypeField
          value={form.bottomType}
          onChange={bottomType => updateForm({bottomType})}
        />
        {/* The decimal keypad has no minus sign. */}
        <View style={styles.coordinates}>
          <TextField
            label={t('records.spot.latitude')}
            keyboardType="numbers-and-punctuation"
            value={form.lat}
            onChangeText={lat => updateForm({lat})}
            error={getError('lat', t('records.spot.latitudeError'))}
            containerStyle={styles.coordinate}
          />
          <TextField
            label={t('records.spot.longitude')}
            keyboardType="numbers-and-punctuation"
            value={form.lon}
            onChangeText={lon => updateForm({lon})}
            error={getError('lon', t('records.spot.longitudeError'))}
            containerStyle={styles.coordinate}
          />
        </View>
        <WaterField
          waterId={form.waterId}
          position={spot}
          onChange={waterId => updateForm({waterId})}
        />
      </>
    </EditScreen>
  );
}

const styles = StyleSheet.create({
  coordinates: {flexDirection: 'row', gap: SPACING.md},
  coordinate: {flex: 1},
});
