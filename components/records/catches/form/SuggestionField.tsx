import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {MAX_NAME_LENGTH} from '../../../../models/spot';
import {toSearchText} from '../../../../services/database/RecordTable';
import {ChipRow} from '../../../generic/forms/ChipRow';
import {TextField} from '../../../generic/forms/TextField';
import {useRecordQuery} from '../../../queries/useRecordQuery';

const MAX_SUGGESTION_COUNT = 8;

interface SuggestionFieldProps {
  field: 'species' | 'bait';
  value: string;
  isInvalid: boolean;
  onChange(value: string): void;
}

/** A text field that offers the earlier entries which contain its text. */
export function SuggestionField({
  field,
  value,
  isInvalid,
  onChange,
}: SuggestionFieldProps): ReactElement {
  const {t} = useTranslation();
  const {data: entries = []} = useRecordQuery(
    'catches',
    ['entries', field],
    records => records.catches.listEntries(field),
  );
  // After a tap on one, the others stay, so that a wrong tap is easy to correct.
  const searchText = entries.includes(value) ? '' : toSearchText(value.trim());
  const suggestions = entries
    .filter(entry => toSearchText(entry).includes(searchText))
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <View>
      <TextField
        label={t(`catches.${field}`)}
        value={value}
        onChangeText={onChange}
        error={isInvalid ? t('common.nameError', {max: MAX_NAME_LENGTH}) : null}
      />
      {suggestions.length > 0 && (
        <ChipRow
          options={suggestions.map(entry => ({value: entry, label: entry}))}
          value={value}
          onChange={onChange}
        />
      )}
    </View>
  );
}
