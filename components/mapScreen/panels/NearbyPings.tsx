import {useNavigation} from '@react-navigation/native';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Position} from '../../../models/position';
import {getEndedAt, getScanTiming, type Scan} from '../../../models/scan';
import {Task} from '../../../services/common/Task';
import {
  PING_SEARCH_RADIUS_M,
  type NearbyPing,
  type PingSearchResult,
} from '../../../services/scans/search/PingFinder';
import {joinDetails} from '../../generic/display/joinDetails';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {useServices} from '../../generic/hooks/useServices';
import {ListRow} from '../../generic/layout/ListRow';
import {Sheet} from '../../generic/overlays/Sheet';
import {useRecordQuery} from '../../queries/useRecordQuery';

/** The sheet renders every row, and a swim can have hundreds of scans. */
const MAX_LISTED_PING_COUNT = 50;

function useNearbyPings(
  scans: Scan[],
  position: Position,
): UseQueryResult<PingSearchResult> {
  const {pingFinder} = useServices();
  return useQuery({
    queryKey: [
      'scans',
      'nearbyPings',
      position,
      scans.map(({id, name, frameCount}) => [id, name, frameCount]),
    ],
    queryFn: ({signal}) =>
      pingFinder.findNearestPings(scans, position, Task.fromSignal(signal)),
    gcTime: 0,
  });
}

/** Offers the nearest ping of each scan with echoes, and opens playback there. A water without echoes shows nothing. */
export function NearbyPings({
  waterId,
  position,
}: {
  waterId: string | null;
  position: Position;
}): ReactElement | null {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const [isListOpen, setIsListOpen] = useState(false);
  const {data: scans = []} = useRecordQuery(
    'scans',
    ['ofWater', waterId],
    records => records.scans.list({waterId}),
  );
  const {data: result} = useNearbyPings(scans, position);
  if (!scans.some(scan => scan.hasEcho)) {
    return null;
  }

  const pings = result?.pings ?? [];
  const formatPingDate = ({scan, timeMs}: NearbyPing): string =>
    formatter.formatDateTime(
      getScanTiming(scan) === 'absolute'
        ? getEndedAt(scan.startedAt, timeMs)
        : scan.startedAt,
    );
  const describePing = ({depthM, distanceM}: NearbyPing): string =>
    joinDetails(
      depthM !== null &&
        t('map.card.depthReading', {depth: formatter.formatDepth(depthM)}),
      t('terrain.pings.distance', {
        distance: formatter.formatDistance(distanceM),
      }),
    );
  const describeResult = (): string => {
    if (!result) {
      return t('terrain.pings.searching');
    }
    const [nearest] = pings;
    return joinDetails(
      pings.length === 0 &&
        t('terrain.pings.none', {
          distance: formatter.formatDistance(PING_SEARCH_RADIUS_M),
        }),
      pings.length === 1 && formatPingDate(nearest),
      pings.length > 1 && t('records.totals.scans', {count: pings.length}),
      pings.length > 0 && describePing(nearest),
      result.unreadableScanCount > 0 && t('terrain.pings.unreadable'),
    );
  };
  const openPlayback = ({scan, frameIndex}: NearbyPing): void =>
    navigation.navigate('Playback', {scanId: scan.id, frameIndex});

  return (
    <>
      <ListRow
        icon="waveform"
        title={t('terrain.pings.show')}
        subtitle={describeResult()}
        disabled={pings.length === 0}
        trailing={pings.length === 0 ? null : undefined}
        onPress={() =>
          pings.length === 1 ? openPlayback(pings[0]) : setIsListOpen(true)
        }
      />
      <Sheet
        visible={isListOpen}
        title={t('terrain.pings.title')}
        onClose={() => setIsListOpen(false)}>
        <View>
          {pings.slice(0, MAX_LISTED_PING_COUNT).map(ping => (
            <ListRow
              key={ping.scan.id}
              title={formatPingDate(ping)}
              subtitle={joinDetails(describePing(ping), ping.scan.name)}
              onPress={() => openPlayback(ping)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
