import {useEffect, useState} from 'react';

import {getSegmentPosition} from '../../../models/crossSection';
import type {ToolShape} from '../../map/view/layOutLabels';
import {CURSOR_SIZE_DP, END_SIZE_DP} from './RulerOverlay';
import type {RulerState, RulerStore} from './rulerStore';

/** A drag changes the ruler in each frame, which must not render the map. */
const DEBOUNCE_DELAY_MS = 250;

function toToolShape(state: RulerState): ToolShape {
  const {start, end, cursorFraction} = state;
  const cursor = getSegmentPosition(state, cursorFraction);
  return {
    line: [start, end],
    handles: [
      {position: start, sizeDp: END_SIZE_DP},
      {position: end, sizeDp: END_SIZE_DP},
      {position: cursor, sizeDp: CURSOR_SIZE_DP},
    ],
  };
}

/** What `ruler` covered of the map when it last came to rest. */
export function useRulerShape(ruler: RulerStore | null): ToolShape | null {
  const [shape, setShape] = useState<ToolShape | null>(null);
  useEffect(() => {
    const updateShape = (): void =>
      setShape(ruler && toToolShape(ruler.getState()));
    let timer: ReturnType<typeof setTimeout> | undefined;
    updateShape();
    const unsubscribe = ruler?.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(updateShape, DEBOUNCE_DELAY_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe?.();
    };
  }, [ruler]);
  return shape;
}
