import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createThemedStyles} from '../../../stylesheets';
import {EmptyState} from '../../generic/states/EmptyState';
import {MapCard} from '../MapCard';
import {useWaterMap} from '../waters/useWaterMap';

/** The map beside the list on a tablet. */
export function WaterMapPane({waterId}: {waterId: string}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const map = useWaterMap(waterId);
  return map ? (
    <MapCard key={waterId} {...map} isPane />
  ) : (
    <View style={styles.empty}>
      <EmptyState message={t('records.waters.notSurveyed')} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  empty: {flex: 1, backgroundColor: colors.surface},
}));
