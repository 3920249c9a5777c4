import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useFormatter} from '../../generic/hooks/useFormatter';
import {ListRow} from '../../generic/layout/ListRow';
import {useConnection} from '../useDevice';
import {useRangeM} from './useRangeM';

export function RangeRow({deviceId}: {deviceId: string}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const rangeM = useRangeM();
  const isCurrentBoat = useConnection(deviceId) !== null;
  return (
    <ListRow
      icon="map-marker-distance"
      title={t('devices.range.title')}
      subtitle={
        isCurrentBoat && rangeM !== null
          ? t('devices.range.estimate', {
              distance: formatter.formatDistance(rangeM),
            })
          : t('devices.range.unknown')
      }
    />
  );
}
