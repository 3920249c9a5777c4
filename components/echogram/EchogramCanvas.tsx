import {
  Canvas,
  Group,
  Picture,
  createPicture,
  type SkPicture,
} from '@shopify/react-native-skia';
import {memo, useEffect, useRef, useState, type ReactElement} from 'react';
import {PixelRatio, StyleSheet} from 'react-native';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnUI} from 'react-native-worklets';

import type {EchogramSource} from '../../services/echogram/EchogramSource';
import {useServices} from '../generic/hooks/useServices';
import type {DepthViewport} from '../../services/echogram/DepthViewport';
import {MAX_SCROLL_LAG_COLUMNS, type EchogramAppearance} from './drawing/scene';
import {EchogramPresenter, type EchogramFrame} from './EchogramPresenter';
import {createScrollEasing} from './redrawRate';

interface EchogramCanvasProps {
  source: EchogramSource;
  viewport: DepthViewport;
  appearance: EchogramAppearance;
}

/**
 * Shows the presenter's pictures. The UI thread scrolls them, so the motion stays smooth while JavaScript is busy.
 * It also disposes of them, because only that thread knows when a picture is no longer drawn.
 */
export const EchogramCanvas = memo(function EchogramCanvas({
  source,
  viewport,
  appearance,
}: EchogramCanvasProps): ReactElement {
  const {lifecycle} = useServices();
  const [emptyPicture] = useState(() => createPicture(() => undefined));
  const scrollingPicture = useSharedValue(emptyPicture);
  const fixedPicture = useSharedValue(emptyPicture);
  const ownedPictures = useSharedValue<SkPicture[]>([]);
  const recordedIndex = useSharedValue(0);
  const shownIndex = useSharedValue(0);
  const columnWidth = useSharedValue(0);
  const pixelRatio = PixelRatio.get();
  // An unchanged number notifies nobody, so Skia redraws only when the picture has moved by a pixel.
  const offsetPx = useDerivedValue(() =>
    Math.round(
      (recordedIndex.get() - shownIndex.get()) * columnWidth.get() * pixelRatio,
    ),
  );
  const transform = useDerivedValue(() => [
    {translateX: offsetPx.get() / pixelRatio},
  ]);
  const presenterRef = useRef<EchogramPresenter | null>(null);

  useEffect(() => {
    const replacePictures = (pictures: SkPicture[]): void => {
      'worklet';
      const [scrolling = emptyPicture, fixed = emptyPicture] = pictures;
      scrollingPicture.set(scrolling);
      fixedPicture.set(fixed);
      ownedPictures.get().forEach(picture => picture.dispose());
      ownedPictures.set(pictures);
    };
    const showFrame = (frame: EchogramFrame): void => {
      'worklet';
      const {layers, scrollIndex, scrollDurationMs: duration} = frame;
      replacePictures([layers.scrolling, layers.fixed]);
      recordedIndex.set(scrollIndex);
      columnWidth.set(frame.columnWidth);
      const lag = scrollIndex - shownIndex.get();
      if (duration === 0 || lag < 0 || lag > MAX_SCROLL_LAG_COLUMNS) {
        shownIndex.set(scrollIndex);
      } else if (duration !== null) {
        shownIndex.set(
          withTiming(scrollIndex, {
            duration,
            easing: createScrollEasing(duration),
          }),
        );
      }
    };
    const presenter = new EchogramPresenter(
      source,
      viewport,
      lifecycle,
      frame => scheduleOnUI(showFrame, frame),
    );
    presenterRef.current = presenter;
    return () => {
      presenter.dispose();
      scheduleOnUI(replacePictures, []);
    };
  }, [
    source,
    viewport,
    lifecycle,
    emptyPicture,
    scrollingPicture,
    fixedPicture,
    ownedPictures,
    recordedIndex,
    shownIndex,
    columnWidth,
  ]);

  // A new source or viewport has a new presenter, which needs the appearance too.
  useEffect(
    () => presenterRef.current?.setAppearance(appearance),
    [appearance, source, viewport],
  );

  // Skia reads the pictures on the JavaScript thread whenever its children change, so they are created once.
  const [layers] = useState(() => (
    <>
      <Group transform={transform}>
        <Picture picture={scrollingPicture} />
      </Group>
      <Picture picture={fixedPicture} />
    </>
  ));
  return (
    <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
      {layers}
    </Canvas>
  );
});
