import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {clamp} from '../../../models/math';
import {Slider} from '../../generic/forms/Slider';
import {useServices} from '../../generic/hooks/useServices';
import {useSettings} from '../../generic/hooks/useSettings';
import {DisplayRow} from './DisplayRow';

const LEVEL_STEP = 0.05;

export function LevelRow({name}: {name: 'gain' | 'noiseFilter'}): ReactElement {
  const {t} = useTranslation();
  const {settings} = useServices();
  const level = useSettings(state => state[name]);
  // Feeding the level back during a drag makes the native thumb jump.
  const [initialLevel] = useState(level);
  const label = t(`sonar.display.${name}`);
  return (
    <DisplayRow
      label={label}
      controlsWidth="60%"
      value={t('sonar.display.percent', {value: Math.round(level * 100)})}>
      <Slider
        accessibilityLabel={label}
        value={initialLevel}
        step={LEVEL_STEP}
        onValueChange={value => settings.update({[name]: clamp(value, 0, 1)})}
        style={styles.slider}
      />
    </DisplayRow>
  );
}

const styles = StyleSheet.create({slider: {flex: 1}});
