import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {MAX_NAME_LENGTH, nameSchema} from '../../models/spot';
import {WATER_RADIUS_M} from '../../models/water';
import type {ImportPreview} from '../../services/transfer/import/ImportService';
import type {WaterTarget} from '../../services/transfer/import/saveRecords';
import {SPACING} from '../../stylesheets';
import {ChoiceRow} from '../generic/forms/ChoiceRow';
import {TextField} from '../generic/forms/TextField';
import {useFormatter} from '../generic/hooks/useFormatter';
import {Section} from '../generic/layout/Section';
import {Sheet} from '../generic/overlays/Sheet';
import {useWaters} from '../queries/useWaters';

interface WaterChoiceProps {
  preview: ImportPreview;
  value: WaterTarget;
  onChange(value: WaterTarget): void;
}

export function WaterChoice({
  preview,
  value,
  onChange,
}: WaterChoiceProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const [isListVisible, setIsListVisible] = useState(false);
  const [name, setName] = useState(preview.suggestedWaterName);
  const waters = useWaters();
  const selectedWater = waters.find(
    ({id}) => value.type === 'existing' && id === value.waterId,
  );
  const spotsKey = waters.length > 0 ? 'nearestWater' : 'noWater';
  const nearestKey = preview.tracks.some(track => track.bounds)
    ? 'separateWaters'
    : spotsKey;
  const selectNewWater = (newName: string): void => {
    setName(newName);
    onChange({type: 'new', name: newName});
  };

  return (
    <Section title={t('transfer.import.waterTitle')}>
      {preview.suggestedWater.type === 'nearest' && (
        <ChoiceRow
          icon="map-marker-radius-outline"
          title={t(`transfer.import.${nearestKey}`)}
          subtitle={t(`transfer.import.${nearestKey}Hint`, {
            distance: formatter.formatDistance(WATER_RADIUS_M),
          })}
          selected={value.type === 'nearest'}
          onPress={() => onChange({type: 'nearest'})}
        />
      )}
      {waters.length > 0 && (
        <ChoiceRow
          icon="waves"
          title={selectedWater?.name ?? t('transfer.import.otherWater')}
          subtitle={selectedWater && t('transfer.import.changeWater')}
          selected={value.type === 'existing'}
          onPress={() => setIsListVisible(true)}
        />
      )}
      <ChoiceRow
        icon="plus"
        title={t('transfer.import.newWater')}
        selected={value.type === 'new'}
        onPress={() => selectNewWater(name)}
      />
      {value.type === 'new' && (
        <TextField
          label={t('transfer.import.waterName')}
          value={value.name}
          onChangeText={selectNewWater}
          error={
            nameSchema.safeParse(value.name).success
              ? null
              : t('common.nameError', {max: MAX_NAME_LENGTH})
          }
          selectTextOnFocus
          returnKeyType="done"
          containerStyle={styles.name}
        />
      )}
      <Sheet
        visible={isListVisible}
        title={t('transfer.import.waterTitle')}
        onClose={() => setIsListVisible(false)}>
        <Section>
          {waters.map(water => (
            <ChoiceRow
              key={water.id}
              title={water.name}
              selected={water === selectedWater}
              onPress={() => {
                onChange({type: 'existing', waterId: water.id});
                setIsListVisible(false);
              }}
            />
          ))}
        </Section>
      </Sheet>
    </Section>
  );
}

const styles = StyleSheet.create({name: {marginTop: SPACING.md}});
