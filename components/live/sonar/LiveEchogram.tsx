import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import type {Box} from '../../../models/labelLayout';
import type {SonarSource} from '../../../services/sonar/sonarSource';
import {DisplayControls} from '../../echogram/display/DisplayControls';
import {Echogram} from '../../echogram/Echogram';
import {
  EchogramButton,
  EchogramButtonRow,
} from '../../echogram/EchogramButtons';
import {useSavePingSpot} from '../../echogram/useSavePingSpot';
import {useServices} from '../../generic/hooks/useServices';
import {LiveReadouts, PausedReadouts} from './LiveReadouts';
import {RecordButton} from './RecordButton';

interface LiveEchogramProps {
  source: SonarSource;
  onSaveSpot(): void;
}

export function LiveEchogram({
  source,
  onSaveSpot,
  children,
}: PropsWithChildren<LiveEchogramProps>): ReactElement {
  const {hasEcho, hasFish, transducerOffsetM} = source;
  const {t} = useTranslation();
  const {history, viewport} = useServices().sonar;
  const isPaused = useStore(history.store, state => state.isPaused);
  const isEmpty = useStore(history.store, state => state.isEmpty);
  const savePingSpot = useSavePingSpot(transducerOffsetM);
  const [readoutBoxes, setReadoutBoxes] = useState<Box[]>();
  const [buttonsEndX, setButtonsEndX] = useState(0);

  // A panel that appears again must not show an old picture.
  useEffect(() => () => history.resume(), [history]);

  const saveSpotAt = useCallback(
    (index: number) => {
      const ping = history.pings.get(index);
      if (ping) {
        history.moveCursor(index);
        savePingSpot(ping);
      }
    },
    [history, savePingSpot],
  );

  const displayControls = (
    <DisplayControls viewport={viewport} hasEcho={hasEcho} hasFish={hasFish} />
  );

  return (
    <>
      <Echogram
        source={history}
        viewport={viewport}
        hasEcho={hasEcho}
        hasButtons
        buttonsEndX={buttonsEndX}
        readoutBoxes={readoutBoxes}
        transducerOffsetM={transducerOffsetM}
        onSelectPing={isPaused ? saveSpotAt : undefined}
      />
      {isPaused ? (
        <>
          <PausedReadouts
            onBoxesChange={setReadoutBoxes}
            transducerOffsetM={transducerOffsetM}
          />
          <EchogramButtonRow onEndXChange={setButtonsEndX}>
            <RecordButton />
            <EchogramButton
              icon="chevron-left"
              caption={t('sonar.captions.earlier')}
              accessibilityLabel={t('sonar.earlier')}
              onPress={() => history.stepCursor(-1)}
            />
            <EchogramButton
              isActive
              icon="play"
              caption={t('sonar.captions.resume')}
              color="accent"
              accessibilityLabel={t('sonar.resume')}
              onPress={() => history.resume()}
            />
            <EchogramButton
              icon="chevron-right"
              caption={t('sonar.captions.later')}
              accessibilityLabel={t('sonar.later')}
              onPress={() => history.stepCursor(1)}
            />
            <EchogramButton
              icon="map-marker-plus"
              caption={t('sonar.captions.saveSpot')}
              accessibilityLabel={t('sonar.savePausedSpot')}
              onPress={() => savePingSpot(history.store.getState().cursorPing)}
            />
            {displayControls}
          </EchogramButtonRow>
        </>
      ) : (
        <>
          <LiveReadouts
            onBoxesChange={setReadoutBoxes}
            isConnected={source.state === 'connected'}>
            {children}
          </LiveReadouts>
          <EchogramButtonRow onEndXChange={setButtonsEndX}>
            <RecordButton />
            <EchogramButton
              icon="pause"
              caption={t('sonar.captions.pause')}
              accessibilityLabel={t('sonar.pause')}
              disabled={isEmpty}
              onPress={() => history.pause()}
            />
            <EchogramButton
              icon="map-marker-plus"
              caption={t('sonar.captions.saveSpot')}
              accessibilityLabel={t('sonar.saveSpot')}
              onPress={onSaveSpot}
            />
            {displayControls}
          </EchogramButtonRow>
        </>
      )}
    </>
  );
}
