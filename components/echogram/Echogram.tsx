import {useIsFocused} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import type {Box} from '../../models/labelLayout';
import type {EchogramSource} from '../../services/echogram/EchogramSource';
import {DepthAxis} from './DepthAxis';
import type {DepthViewport} from '../../services/echogram/DepthViewport';
import {EchogramCanvas} from './EchogramCanvas';
import {getEchogramLayout} from './echogramLayout';
import {useEchogramAppearance} from './useEchogramAppearance';
import {useEchogramGestures} from './useEchogramGestures';

interface EchogramProps {
  source: EchogramSource;
  viewport: DepthViewport;
  /** False draws a bottom profile from the depths alone. */
  hasEcho: boolean;
  /** An `EchogramButtonRow` covers the lower edge. */
  hasButtons?: boolean;
  /** From `EchogramButtonRow`. */
  buttonsEndX?: number;
  /** From `Readouts`. */
  readoutBoxes?: Box[];
  transducerOffsetM: number;
  onSelectPing?(index: number): void;
}

/** The sonar picture with its depth axis and gestures. It fills its parent, and draws only while its screen is shown. */
export function Echogram({
  source,
  viewport,
  hasEcho,
  hasButtons,
  buttonsEndX,
  readoutBoxes,
  transducerOffsetM,
  onSelectPing,
}: EchogramProps): ReactElement {
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  const [{width, height}, setSize] = useState({width: 0, height: 0});
  const layout = useMemo(
    () => getEchogramLayout(width, height, hasEcho, hasButtons),
    [width, height, hasEcho, hasButtons],
  );
  const appearance = useEchogramAppearance(
    layout,
    transducerOffsetM,
    readoutBoxes,
  );
  const gesture = useEchogramGestures({source, viewport, layout, onSelectPing});
  const isDrawn = isFocused && layout.plotWidth > 0 && height > 0;
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="image"
        accessibilityLabel={t(
          hasEcho ? 'sonar.echogram' : 'sonar.bottomProfile',
        )}
        collapsable={false}
        onLayout={event => setSize(event.nativeEvent.layout)}
        style={[
          StyleSheet.absoluteFill,
          {backgroundColor: appearance.palette.background},
        ]}>
        {isDrawn && (
          <>
            <EchogramCanvas
              source={source}
              viewport={viewport}
              appearance={appearance}
            />
            <DepthAxis
              viewport={viewport}
              layout={layout}
              buttonsEndX={buttonsEndX}
            />
          </>
        )}
      </View>
    </GestureDetector>
  );
}
