import {type ReactElement, useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../navigation';
import {Comparison} from './profile/Comparison';
import {ScanSeriesLoader} from './profile/ScanSeriesLoader';

export function CompareScreen({
  navigation,
  route,
}: RootScreenProps<'Compare'>): ReactElement {
  const {t} = useTranslation();
  const [firstId, secondId] = route.params.scanIds;
  useLayoutEffect(() => {
    navigation.setOptions({title: t('profile.compare.title')});
  }, [navigation, t]);
  return (
    <ScanSeriesLoader scanId={firstId}>
      {(firstScan, firstSeries) => (
        <ScanSeriesLoader scanId={secondId}>
          {(secondScan, secondSeries) => (
            <Comparison
              firstScan={firstScan}
              firstSeries={firstSeries}
              secondScan={secondScan}
              secondSeries={secondSeries}
            />
          )}
        </ScanSeriesLoader>
      )}
    </ScanSeriesLoader>
  );
}
