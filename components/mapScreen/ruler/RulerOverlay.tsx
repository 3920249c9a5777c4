import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, Text, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {useStore} from 'zustand';

import {
  findSegmentFraction,
  getSegmentPosition,
} from '../../../models/crossSection';
import {toScreenOffset, type MapCamera} from '../../../models/mapCamera';
import {createThemedStyles} from '../../../stylesheets';
import {MAP_COLORS} from '../../../stylesheets/mapColors';
import type {MapViewport} from '../../map/view/MapViewport';
import {RulerHandle} from './RulerHandle';
import type {RulerStore} from './rulerStore';

/** The line is a view of this length that a transform stretches, so a pan needs no layout. */
const LINE_LENGTH_DP = 256;
const LINE_WIDTH_DP = 5;
export const END_SIZE_DP = 26;
export const CURSOR_SIZE_DP = 18;
const END_LETTERS = {start: 'A', end: 'B'};

interface RulerOverlayProps {
  ruler: RulerStore;
  camera: SharedValue<MapCamera>;
  viewport: MapViewport;
}

/** The ruler's line, ends and cursor, above either renderer. */
export function RulerOverlay({
  ruler,
  camera,
  viewport,
}: RulerOverlayProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const state = useStore(ruler);
  const {start, end} = state;
  const linePlacement = useAnimatedStyle(() => {
    const from = toScreenOffset(camera.get(), start);
    const to = toScreenOffset(camera.get(), end);
    return {
      transform: [
        {translateX: (from.x + to.x) / 2},
        {translateY: (from.y + to.y) / 2},
        {rotate: `${Math.atan2(to.y - from.y, to.x - from.x)}rad`},
        {scaleX: Math.hypot(to.x - from.x, to.y - from.y) / LINE_LENGTH_DP},
      ],
    };
  });
  const revealLine = (): void => {
    const segment = ruler.getState();
    viewport.revealPositions([segment.start, segment.end]);
  };
  return (
    <View style={styles.layer}>
      <Animated.View style={[styles.line, linePlacement]} />
      <RulerHandle
        id="ruler/cursor"
        camera={camera}
        position={getSegmentPosition(state, state.cursorFraction)}
        accessibilityLabel={t('ruler.cursor')}
        onMove={position =>
          ruler.setState({cursorFraction: findSegmentFraction(state, position)})
        }>
        <View style={styles.cursor} />
      </RulerHandle>
      {(['start', 'end'] as const).map(name => (
        <RulerHandle
          key={name}
          id={`ruler/${name}`}
          camera={camera}
          position={state[name]}
          accessibilityLabel={t('ruler.end', {letter: END_LETTERS[name]})}
          onMove={position => {
            // The card can grow during a drag, which must not move the map under the finger.
            viewport.releaseFocus();
            ruler.setState({[name]: position});
          }}
          onDrop={revealLine}>
          <View style={styles.end}>
            <Text allowFontScaling={false} style={styles.letter}>
              {END_LETTERS[name]}
            </Text>
          </View>
        </RulerHandle>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({name}) => {
  const {outline, route, spot, onMarker} = MAP_COLORS[name];
  return {
    layer: {...StyleSheet.absoluteFill, pointerEvents: 'box-none'},
    line: {
      position: 'absolute',
      left: '50%',
      top: '50%',
      width: LINE_LENGTH_DP,
      height: LINE_WIDTH_DP,
      marginLeft: -LINE_LENGTH_DP / 2,
      marginTop: -LINE_WIDTH_DP / 2,
      borderTopWidth: 1,
      borderBottomWidth: 1,
      borderColor: outline,
      backgroundColor: route,
      pointerEvents: 'none',
    },
    cursor: {
      width: CURSOR_SIZE_DP,
      height: CURSOR_SIZE_DP,
      borderRadius: CURSOR_SIZE_DP / 2,
      borderWidth: 3,
      borderColor: outline,
      backgroundColor: spot,
    },
    end: {
      width: END_SIZE_DP,
      height: END_SIZE_DP,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: END_SIZE_DP / 2,
      borderWidth: 2,
      borderColor: outline,
      backgroundColor: route,
    },
    letter: {fontSize: 13, fontWeight: '700', color: onMarker},
  };
});
