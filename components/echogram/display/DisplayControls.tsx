import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {SwitchRow} from '../../generic/forms/SwitchRow';
import {useServices} from '../../generic/hooks/useServices';
import {useSettings} from '../../generic/hooks/useSettings';
import {Sheet} from '../../generic/overlays/Sheet';
import type {DepthViewport} from '../../../services/echogram/DepthViewport';
import {EchogramButton} from '../EchogramButtons';
import {LevelRow} from './LevelRow';
import {PalettePicker} from './PalettePicker';
import {RangeRow} from './RangeRow';

interface DisplayControlsProps {
  viewport: DepthViewport;
  hasEcho: boolean;
  /** The sonar reports fish itself. */
  hasFish?: boolean;
}

function MarkRow({name}: {name: 'fishIcons' | 'weedMarks'}): ReactElement {
  const {t} = useTranslation();
  const {settings} = useServices();
  return (
    <SwitchRow
      title={t(`sonar.display.${name}`)}
      value={useSettings(state => state[name])}
      onChange={value => settings.update({[name]: value})}
    />
  );
}

/** The Display button with its sheet, and the way back to the automatic range after a zoom. */
export function DisplayControls({
  viewport,
  hasEcho,
  hasFish,
}: DisplayControlsProps): ReactElement {
  const {t} = useTranslation();
  const [isSheetVisible, setSheetVisible] = useState(false);
  const mode = useStore(viewport.store, state => state.mode);
  return (
    <>
      <EchogramButton
        icon="tune-variant"
        caption={t('sonar.display.title')}
        accessibilityLabel={t('sonar.display.title')}
        onPress={() => setSheetVisible(true)}
      />
      {mode !== 'auto' && !isSheetVisible && (
        <EchogramButton
          icon="arrow-expand-vertical"
          color="accent"
          caption={t('sonar.display.auto')}
          accessibilityLabel={t('sonar.display.autoRange')}
          onPress={() => viewport.setMode('auto')}
        />
      )}
      <Sheet
        low
        visible={isSheetVisible}
        title={t('sonar.display.title')}
        onClose={() => setSheetVisible(false)}>
        <PalettePicker />
        <View>
          {hasEcho && <LevelRow name="gain" />}
          {hasEcho && <LevelRow name="noiseFilter" />}
          <RangeRow viewport={viewport} />
          {hasEcho && (
            <SwitchRow
              title={t('sonar.display.bottomLock')}
              subtitle={t('sonar.display.bottomLockHint')}
              value={mode === 'bottomLock'}
              onChange={isOn => viewport.setMode(isOn ? 'bottomLock' : 'auto')}
            />
          )}
          {(hasEcho || hasFish) && <MarkRow name="fishIcons" />}
          {hasEcho && <MarkRow name="weedMarks" />}
        </View>
      </Sheet>
    </>
  );
}
