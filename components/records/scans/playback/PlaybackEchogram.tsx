import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import type {Box} from '../../../../models/labelLayout';
import {getReading} from '../../../../models/ping';
import type {Scan} from '../../../../models/scan';
import type {ScanPlayer} from '../../../../services/scans/playback/ScanPlayer';
import {DepthViewport} from '../../../../services/echogram/DepthViewport';
import {DisplayControls} from '../../../echogram/display/DisplayControls';
import {Echogram} from '../../../echogram/Echogram';
import {
  EchogramButton,
  EchogramButtonRow,
} from '../../../echogram/EchogramButtons';
import {Readouts} from '../../../echogram/Readouts';
import {useSavePingSpot} from '../../../echogram/useSavePingSpot';

const SKIP_MS = 10_000;

interface PlaybackEchogramProps {
  scan: Scan;
  player: ScanPlayer;
}

function PlaybackReadouts({
  scan,
  player,
  onBoxesChange,
}: PlaybackEchogramProps & {
  onBoxesChange(readoutBoxes: Box[]): void;
}): ReactElement {
  const ping = useStore(player.store, state => state.ping);
  const {depthM, tempC} = getReading(ping, scan.transducerOffsetM);
  return (
    <Readouts
      onBoxesChange={onBoxesChange}
      depthM={depthM}
      tempC={tempC}
      weedHeightM={ping?.weed?.heightM}
    />
  );
}

export function PlaybackEchogram({
  scan,
  player,
}: PlaybackEchogramProps): ReactElement {
  const {hasEcho, transducerOffsetM} = scan;
  const {t} = useTranslation();
  const [viewport] = useState(() => new DepthViewport());
  const savePingSpot = useSavePingSpot(transducerOffsetM);
  const [readoutBoxes, setReadoutBoxes] = useState<Box[]>();

  const selectPing = useCallback(
    (index: number) => {
      player.pause();
      player.seekToFrame(index);
    },
    [player],
  );

  function saveSpot(): void {
    player.pause();
    savePingSpot(player.store.getState().ping);
  }

  return (
    <>
      <Echogram
        source={player}
        viewport={viewport}
        hasEcho={hasEcho}
        hasButtons
        readoutBoxes={readoutBoxes}
        transducerOffsetM={transducerOffsetM}
        onSelectPing={selectPing}
      />
      <PlaybackReadouts
        scan={scan}
        player={player}
        onBoxesChange={setReadoutBoxes}
      />
      <EchogramButtonRow>
        <EchogramButton
          icon="rewind-10"
          caption={t('sonar.captions.earlier')}
          accessibilityLabel={t('playback.back')}
          onPress={() => player.skip(-SKIP_MS)}
        />
        <EchogramButton
          icon="fast-forward-10"
          caption={t('sonar.captions.later')}
          accessibilityLabel={t('playback.forward')}
          onPress={() => player.skip(SKIP_MS)}
        />
        <EchogramButton
          icon="map-marker-plus"
          caption={t('sonar.captions.saveSpot')}
          accessibilityLabel={t('sonar.savePausedSpot')}
          onPress={saveSpot}
        />
        <DisplayControls viewport={viewport} hasEcho={hasEcho} />
      </EchogramButtonRow>
    </>
  );
}
