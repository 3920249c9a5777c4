import {useNavigation} from '@react-navigation/native';
import {
  useLayoutEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';

import type {Scan} from '../../../models/scan';
import {ScanPlayer} from '../../../services/scans/playback/ScanPlayer';
import {ScanFileError} from '../../../services/scans/storage/ScanFileError';
import type {ScanReader} from '../../../services/scans/storage/ScanReader';
import {createThemedStyles} from '../../../stylesheets';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {InstrumentScreen} from '../../generic/layout/InstrumentScreen';
import {LoadingState} from '../../generic/states/LoadingState';
import type {RootScreenProps} from '../../navigation';
import {RecordLoader} from '../RecordLoader';
import {PlaybackFailure} from './playback/PlaybackFailure';
import {PlaybackView} from './playback/PlaybackView';
import {useFindsArches} from './playback/useFindsArches';
import {useScanReader} from './playback/useScanReader';
import {getScanTitle} from './scanText';

export function PlaybackScreen({
  route,
}: RootScreenProps<'Playback'>): ReactElement {
  return (
    <InstrumentScreen>
      <Background>
        <RecordLoader kind="scans" id={route.params.scanId}>
          {scan => (
            <ScanPlayback scan={scan} frameIndex={route.params.frameIndex} />
          )}
        </RecordLoader>
      </Background>
    </InstrumentScreen>
  );
}

function Background({children}: PropsWithChildren): ReactElement {
  return <View style={useStyles().background}>{children}</View>;
}

interface ScanPlaybackProps {
  scan: Scan;
  frameIndex?: number;
}

function ScanPlayback({scan, frameIndex}: ScanPlaybackProps): ReactElement {
  const navigation = useNavigation();
  const title = getScanTitle(useFormatter(), scan);
  useLayoutEffect(() => navigation.setOptions({title}), [navigation, title]);

  const {data: reader, error, refetch} = useScanReader(scan);
  const findsArches = useFindsArches(scan);
  if (error) {
    return error instanceof ScanFileError ? (
      <PlaybackFailure reason={error.failure} />
    ) : (
      <PlaybackFailure reason="unreadable" onRetry={refetch} />
    );
  }
  if (!reader || findsArches === undefined) {
    return <LoadingState />;
  }
  return reader.frameCount === 0 ? (
    <PlaybackFailure reason="empty" />
  ) : (
    <OpenedScan
      scan={scan}
      frameIndex={frameIndex}
      reader={reader}
      findsArches={findsArches}
      onRetry={refetch}
    />
  );
}

interface OpenedScanProps extends ScanPlaybackProps {
  reader: ScanReader;
  findsArches: boolean;
  onRetry(): void;
}

function OpenedScan({
  scan,
  frameIndex,
  reader,
  findsArches,
  onRetry,
}: OpenedScanProps): ReactElement {
  const player = useMemo(
    () => new ScanPlayer(reader, {findsArches}),
    [reader, findsArches],
  );
  const hasFailed = useStore(player.store, state => state.hasFailed);
  return hasFailed ? (
    <PlaybackFailure reason="unreadable" onRetry={onRetry} />
  ) : (
    <PlaybackView scan={scan} frameIndex={frameIndex} player={player} />
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  background: {flex: 1, backgroundColor: colors.background},
}));
