import {useMemo} from 'react';
import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';

import type {EchogramSource} from '../../services/echogram/EchogramSource';
import type {DepthViewport} from '../../services/echogram/DepthViewport';
import {getPingIndex, type EchogramLayout} from './echogramLayout';

const DRAG_THRESHOLD = 8;

interface EchogramGestureOptions {
  source: EchogramSource;
  viewport: DepthViewport;
  layout: EchogramLayout;
  onSelectPing?(index: number): void;
}

/** Pinch zooms the depth range, two fingers pan it, one finger moves through time, and a tap selects a ping. */
export function useEchogramGestures({
  source,
  viewport,
  layout,
  onSelectPing,
}: EchogramGestureOptions): ComposedGesture {
  return useMemo(() => {
    const pinch = Gesture.Pinch()
      .withTestId('echogramPinch')
      .runOnJS(true)
      .onChange(({scaleChange, focalY}) =>
        viewport.zoom(scaleChange, focalY / layout.height),
      );
    const depthPan = Gesture.Pan()
      .withTestId('echogramDepthPan')
      .runOnJS(true)
      .minPointers(2)
      .averageTouches(true)
      .onChange(({changeY}) => viewport.pan(-changeY / layout.height));
    const timePan = Gesture.Pan()
      .withTestId('echogramTimePan')
      .runOnJS(true)
      .maxPointers(1)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onChange(({changeX}) => source.scrollBy(-changeX / layout.columnWidth));
    const tap = Gesture.Tap()
      .withTestId('echogramTap')
      .runOnJS(true)
      .enabled(onSelectPing !== undefined)
      .maxDistance(DRAG_THRESHOLD)
      .onEnd(({x}, isSuccessful) => {
        if (isSuccessful) {
          onSelectPing?.(getPingIndex(layout, source.scrollIndex, x));
        }
      });
    return Gesture.Race(Gesture.Simultaneous(pinch, depthPan), timePan, tap);
  }, [source, viewport, layout, onSelectPing]);
}
