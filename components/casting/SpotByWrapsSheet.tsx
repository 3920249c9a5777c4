import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  castFieldsSchema,
  getCastTarget,
  MAX_LINE_LENGTH_M,
} from '../../models/casting';
import {fromDepthUnit, parseDecimal} from '../../models/units';
import {SPACING} from '../../stylesheets';
import {Button} from '../generic/buttons/Button';
import {TextField} from '../generic/forms/TextField';
import {useFormatter} from '../generic/hooks/useFormatter';
import {Columns} from '../generic/layout/Columns';
import {Sheet} from '../generic/overlays/Sheet';
import {useConfirmDiscard} from '../generic/overlays/useConfirmDiscard';
import {useSaveSpot} from '../saveSpot/useSaveSpot';
import {OriginChoice} from './OriginChoice';
import {SensorNotice} from './SensorNotice';
import {useCastingOrigin} from './useCastingOrigin';
import {useCompass} from './useCompass';

/** Locates a spot that was found with a marker float, then opens Save spot. Mount it to open it. */
export function SpotByWrapsSheet({onClose}: {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const isChanged = useRef(false);
  const requestClose = async (): Promise<void> => {
    if (!isChanged.current || (await confirmDiscard())) {
      onClose();
    }
  };
  return (
    <Sheet visible title={t('casting.add.title')} onClose={requestClose}>
      <CastForm
        onChange={() => {
          isChanged.current = true;
        }}
        onSubmitted={onClose}
      />
    </Sheet>
  );
}

interface CastFormProps {
  onChange(): void;
  onSubmitted(): void;
}

function CastForm({onChange, onSubmitted}: CastFormProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {depthUnit, wrapLengthM} = formatter.units;
  const saveSpot = useSaveSpot();
  const [isPhonePreferred, setIsPhonePreferred] = useState(false);
  const origin = useCastingOrigin(isPhonePreferred);
  const {status, headingDeg} = useCompass();
  const [form, setForm] = useState({wraps: '', bearing: '', depth: ''});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const updateForm = (changes: Partial<typeof form>): void => {
    setForm({...form, ...changes});
    onChange();
  };

  const {data: fields, error} = castFieldsSchema.safeParse({
    distanceM: (parseDecimal(form.wraps) ?? NaN) * wrapLengthM,
    bearingDeg: parseDecimal(form.bearing),
    depthM:
      form.depth.trim() === ''
        ? null
        : fromDepthUnit(parseDecimal(form.depth) ?? NaN, depthUnit),
  });
  const getError = (field: string, message: string): string | null =>
    isSubmitted && error?.issues.some(issue => issue.path[0] === field)
      ? message
      : null;
  const submitForm = (): void => {
    setIsSubmitted(true);
    if (fields && origin) {
      const {distanceM, bearingDeg, depthM} = fields;
      const position = getCastTarget(origin.position, distanceM, bearingDeg);
      onSubmitted();
      saveSpot({position, depthM, source: 'cast'});
    }
  };

  return (
    <Columns isInSheet>
      <>
        <OriginChoice
          isPhonePreferred={isPhonePreferred}
          onChange={setIsPhonePreferred}
        />
        <View style={styles.row}>
          <TextField
            label={t('casting.wraps')}
            hint={`× ${formatter.formatDepth(wrapLengthM, 2)}`}
            error={getError(
              'distanceM',
              t('casting.add.wrapsError', {
                max: Math.floor(MAX_LINE_LENGTH_M / wrapLengthM),
              }),
            )}
            inputMode="decimal"
            value={form.wraps}
            onChangeText={wraps => updateForm({wraps})}
            containerStyle={styles.field}
          />
          <TextField
            label={t('casting.bearing')}
            hint={t('casting.add.bearingHint')}
            error={getError(
              'bearingDeg',
              t('casting.rangeError', {min: '0°', max: '360°'}),
            )}
            inputMode="numeric"
            value={form.bearing}
            onChangeText={bearing => updateForm({bearing})}
            containerStyle={styles.field}
          />
        </View>
        {headingDeg !== null && (
          <Button
            variant="secondary"
            icon="compass-outline"
            label={t('casting.add.useHeading', {
              bearing: formatter.formatBearing(headingDeg),
            })}
            onPress={() =>
              updateForm({bearing: String(Math.round(headingDeg))})
            }
          />
        )}
        <SensorNotice origin={origin} compassStatus={status} />
      </>
      <>
        <TextField
          label={t('casting.add.depthField', {unit: depthUnit})}
          error={getError('depthM', t('records.spot.depthError'))}
          inputMode="decimal"
          value={form.depth}
          onChangeText={depth => updateForm({depth})}
        />
        <Button
          label={t('casting.add.next')}
          disabled={origin === null}
          onPress={submitForm}
        />
      </>
    </Columns>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.md},
  field: {flex: 1},
});
