import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Spot} from '../../../../models/spot';
import {ChoiceRow} from '../../../generic/forms/ChoiceRow';
import {ListRow} from '../../../generic/layout/ListRow';
import {Sheet} from '../../../generic/overlays/Sheet';
import {useRecord} from '../../../queries/useRecord';
import {useRecordQuery} from '../../../queries/useRecordQuery';
import {SearchField} from '../../list/SearchField';

/** A water with more spots gets a search field. */
const MAX_CHOICE_COUNT = 30;

interface SpotFieldProps {
  waterId: string | null;
  spotId: string | null;
  onChange(spot: Spot | null): void;
}

/** A row that names the spot, and opens a choice among the water's spots. */
export function SpotField({onChange, ...props}: SpotFieldProps): ReactElement {
  const {t} = useTranslation();
  const spot = useRecord('spots', props.spotId);
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <ListRow
        icon="map-marker"
        title={t('catches.spot')}
        subtitle={spot?.name ?? t('catches.noSpot')}
        onPress={() => setIsPicking(true)}
      />
      <Sheet
        visible={isPicking}
        title={t('catches.spot')}
        onClose={() => setIsPicking(false)}>
        <SpotChoices
          {...props}
          onChange={choice => {
            setIsPicking(false);
            if ((choice?.id ?? null) !== props.spotId) {
              onChange(choice);
            }
          }}
        />
      </Sheet>
    </>
  );
}

function SpotChoices({
  waterId,
  spotId,
  onChange,
}: SpotFieldProps): ReactElement {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const {data: spots = []} = useRecordQuery(
    'spots',
    ['choices', waterId, search],
    records =>
      records.spots.list({
        waterId,
        search,
        sort: 'name',
        limit: MAX_CHOICE_COUNT,
      }),
  );
  return (
    <View>
      {(search !== '' || spots.length === MAX_CHOICE_COUNT) && (
        <View style={styles.search}>
          <SearchField value={search} onChange={setSearch} />
        </View>
      )}
      {[...spots, null].map(spot => (
        <ChoiceRow
          key={spot?.id ?? ''}
          title={spot?.name ?? t('catches.noSpot')}
          selected={(spot?.id ?? null) === spotId}
          onPress={() => onChange(spot)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({search: {flexDirection: 'row'}});
