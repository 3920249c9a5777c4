import {Roboto_700Bold} from '@expo-google-fonts/roboto/700Bold';
import {useFont} from '@shopify/react-native-skia';
import {useMemo} from 'react';

import {PALETTES} from '../../stylesheets/palettes';
import {useFormatter} from '../generic/hooks/useFormatter';
import {useSettings} from '../generic/hooks/useSettings';
import type {EchogramAppearance} from './drawing/scene';
import type {EchogramLayout} from './echogramLayout';
import {usePaletteName} from './usePaletteName';

const FISH_LABEL_FONT_SIZE = 12;

export function useEchogramAppearance(
  layout: EchogramLayout,
  transducerOffsetM: number,
): EchogramAppearance {
  const palette = PALETTES[usePaletteName()];
  const gain = useSettings(settings => settings.gain);
  const noiseFilter = useSettings(settings => settings.noiseFilter);
  const showsFish = useSettings(settings => settings.fishIcons);
  const font = useFont(Roboto_700Bold, FISH_LABEL_FONT_SIZE);
  const formatter = useFormatter();
  return useMemo(
    () => ({
      layout,
      palette,
      gain,
      noiseFilter,
      transducerOffsetM,
      fishLabels: showsFish
        ? {font, format: depthM => formatter.formatDepthValue(depthM)}
        : null,
    }),
    [
      layout,
      palette,
      gain,
      noiseFilter,
      transducerOffsetM,
      showsFish,
      font,
      formatter,
    ],
  );
}
