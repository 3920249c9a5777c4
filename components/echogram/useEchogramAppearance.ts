import {Roboto_700Bold} from '@expo-google-fonts/roboto/700Bold';
import {useFont} from '@shopify/react-native-skia';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import type {Box} from '../../models/labelLayout';
import {PALETTES} from '../../stylesheets/palettes';
import {useFormatter} from '../generic/hooks/useFormatter';
import {useSettings} from '../generic/hooks/useSettings';
import {listAxisChips} from './axisChips';
import type {EchogramAppearance} from './drawing/scene';
import type {EchogramLayout} from './echogramLayout';
import {usePaletteName} from './usePaletteName';

const LABEL_FONT_SIZE = 12;

export function useEchogramAppearance(
  layout: EchogramLayout,
  transducerOffsetM: number,
  readoutBoxes?: Box[],
): EchogramAppearance {
  const {t} = useTranslation();
  const palette = PALETTES[usePaletteName()];
  const gain = useSettings(settings => settings.gain);
  const noiseFilter = useSettings(settings => settings.noiseFilter);
  const showsFish = useSettings(settings => settings.fishIcons);
  const showsWeed = useSettings(settings => settings.weedMarks);
  const font = useFont(Roboto_700Bold, LABEL_FONT_SIZE);
  const formatter = useFormatter();
  return useMemo(
    () => ({
      layout,
      palette,
      gain,
      noiseFilter,
      transducerOffsetM,
      showsFish,
      showsWeed,
      readoutBoxes,
      labels: font && {
        font,
        formatDepth: depthM => formatter.formatDepthValue(depthM),
        listAxisBoxes: scene => listAxisChips(scene, formatter),
        formatGap: durationMs =>
          t('sonar.gap', {duration: formatter.formatDuration(durationMs)}),
      },
    }),
    [
      layout,
      palette,
      gain,
      noiseFilter,
      transducerOffsetM,
      showsFish,
      showsWeed,
      readoutBoxes,
      font,
      formatter,
      t,
    ],
  );
}
