import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import {toPosition} from '../../../../models/position';
import type {Scan} from '../../../../models/scan';
import type {ScanPlayer} from '../../../../services/scans/playback/ScanPlayer';
import {createThemedStyles, RADIUS, SPACING} from '../../../../stylesheets';
import {RecordMap} from '../../../map/RecordMap';
import {useScanSeries} from '../../../queries/useScanSeries';
import {DepthProfileChart} from '../DepthProfileChart';
import {ScanStats} from '../ScanStats';

const STACKED_HEIGHT = 132;

interface PlaybackProps {
  scan: Scan;
  player: ScanPlayer;
}

function CursorProfile({scan, player}: PlaybackProps): ReactElement {
  const timeMs = useStore(player.store, state => state.ping?.t ?? 0);
  return (
    <DepthProfileChart
      scan={scan}
      cursorTimeMs={timeMs}
      onCursorChange={point => player.seekToFrame(point.frameIndex)}
    />
  );
}

function CursorMap({scan, player}: PlaybackProps): ReactElement {
  const position = useStore(
    player.store,
    useShallow(({ping}) => ping && toPosition(ping)),
  );
  return (
    <RecordMap waterId={scan.waterId} scan={scan} cursorPosition={position} />
  );
}

/** The whole scan beside the replay: its profile, its track and its statistics. */
export function ScanOverview({
  scan,
  player,
  isSidebar,
}: PlaybackProps & {isSidebar: boolean}): ReactElement {
  const styles = useStyles();
  const hasTrack = useScanSeries(scan).data?.track.length !== 0;
  return (
    <View style={isSidebar ? styles.sidebar : styles.footer}>
      <View style={isSidebar ? styles.chartColumn : styles.chartRow}>
        <View style={[styles.card, !isSidebar && styles.wideCard]}>
          <CursorProfile scan={scan} player={player} />
        </View>
        {hasTrack && (
          <View style={styles.card}>
            <CursorMap scan={scan} player={player} />
          </View>
        )}
      </View>
      <ScanStats scan={scan} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  sidebar: {width: '37%', gap: SPACING.sm, padding: SPACING.sm},
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
  chartColumn: {flex: 1, gap: SPACING.sm},
  chartRow: {height: STACKED_HEIGHT, flexDirection: 'row', gap: SPACING.sm},
  card: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  wideCard: {flex: 1.7},
}));
