import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {createThemedStyles} from '../../../stylesheets';
import {EmptyState} from '../../generic/EmptyState';
import {useServices} from '../../generic/useServices';
import {MapCard} from '../MapCard';
import {useWaterMap} from '../waters/useWaterMap';

/** Beside the list on a tablet: the water that it is filtered by, else the current one. */
export function WaterMapPane({
  waterId,
}: {
  waterId?: string | null;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const currentWaterId = useStore(
    useServices().currentWater.store,
    state => state.waterId,
  );
  const map = useWaterMap(waterId ?? currentWaterId);
  return map ? (
    <MapCard key={map.waterId} {...map} isPane />
  ) : (
    <View style={styles.empty}>
      <EmptyState message={t('records.waters.notSurveyed')} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  empty: {flex: 1, backgroundColor: colors.surface},
}));
