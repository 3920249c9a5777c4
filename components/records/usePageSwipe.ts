import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {Gesture, type PanGesture} from 'react-native-gesture-handler';
import {
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const ACTIVATION_DISTANCE = 20;
const SCROLL_DISTANCE = 16;
const PAGE_CHANGE_DISTANCE = 100;
/** A flick counts with the distance that it would cover in this time. */
const FLICK_DURATION_S = 0.2;
/** The fraction of a drag that moves the first or last page. */
const OVERSCROLL_FRACTION = 0.25;
const SNAP_ANIMATION = {duration: 200};
/** Leaves the screen's edge to the system's back gesture. */
const EDGE_WIDTH = 32;

interface PageSwipeOptions {
  id: string;
  previousId?: string;
  nextId?: string;
  onChange(id: string): void;
}

interface PageSwipe {
  gesture: PanGesture;
  /** The displacement of the page `id`; null at rest. */
  dragX: SharedValue<number> | null;
  /** The page that the drag uncovers. None is rendered at rest, because each page holds a map. */
  neighborId?: string;
}

export function usePageSwipe({
  id,
  previousId,
  nextId,
  onChange,
}: PageSwipeOptions): PageSwipe {
  const {width} = useWindowDimensions();
  const dragX = useSharedValue(0);
  const [drag, setDrag] = useState<{id: string; neighborId?: string} | null>(
    null,
  );

  const endDrag = (targetId?: string): void => {
    if (targetId) {
      onChange(targetId);
    }
    setDrag(null);
  };

  const gesture = Gesture.Pan()
    .withTestId('recordSwipe')
    .enabled(Boolean(previousId ?? nextId))
    .hitSlop({left: -EDGE_WIDTH})
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onStart(() => dragX.set(0))
    .onUpdate(({translationX}) => {
      const neighborId = translationX < 0 ? nextId : previousId;
      if (Math.sign(translationX) !== Math.sign(dragX.get())) {
        scheduleOnRN(setDrag, {id, neighborId});
      }
      dragX.set(translationX * (neighborId ? 1 : OVERSCROLL_FRACTION));
    })
    .onEnd(({translationX, velocityX}, isCompleted) => {
      const direction = Math.sign(translationX);
      const distance =
        direction * (translationX + velocityX * FLICK_DURATION_S);
      const neighborId = direction < 0 ? nextId : previousId;
      const targetId =
        isCompleted && distance > PAGE_CHANGE_DISTANCE ? neighborId : undefined;
      dragX.set(
        withTiming(
          targetId ? direction * width : 0,
          SNAP_ANIMATION,
          isFinished => {
            if (isFinished) {
              scheduleOnRN(endDrag, targetId);
            }
          },
        ),
      );
    });

  return drag?.id === id
    ? {gesture, dragX, neighborId: drag.neighborId}
    : {gesture, dragX: null};
}
