import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {CatchRecord} from '../../../models/catchRecord';
import {SPACING} from '../../../stylesheets';
import {getCatchTitle} from '../../catches/catchText';
import {Icon} from '../../generic/display/Icon';
import {joinDetails} from '../../generic/display/joinDetails';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {ListRow} from '../../generic/layout/ListRow';
import {useRecord} from '../../queries/useRecord';
import {useWaterName} from '../../queries/useWaters';
import type {RowProps} from '../list/recordRows';
import {RowValues} from '../list/RowValues';
import {PhotoImage} from './photos/PhotoImage';
import {usePhotos} from './photos/usePhotos';
import {useIsPersonalBest} from './useIsPersonalBest';

export function CatchRow({
  record,
  onPress,
}: RowProps<CatchRecord>): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const spot = useRecord('spots', record.spotId);
  const waterName = useWaterName(record.waterId);
  const isPersonalBest = useIsPersonalBest(record.id);
  const weightText = formatter.formatWeight(record.weightKg);
  return (
    <ListRow
      title={getCatchTitle(t, record)}
      subtitle={joinDetails(
        formatter.formatDate(record.caughtAt),
        spot?.name ?? waterName,
      )}
      valueText={joinDetails(
        weightText,
        isPersonalBest && t('catches.personalBest'),
      )}
      leading={
        <PhotoImage photo={usePhotos(record.id)?.[0]} style={styles.photo} />
      }
      trailing={
        <View style={styles.values}>
          {isPersonalBest && <Icon name="trophy" size={18} color="warning" />}
          <RowValues
            value={weightText}
            detail={formatter.formatTime(record.caughtAt)}
          />
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  photo: {width: 56, height: 44, borderRadius: SPACING.sm},
  values: {flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs},
});
