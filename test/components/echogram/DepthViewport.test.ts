import {DepthViewport} from '../../../components/echogram/DepthViewport';
import {BUTTON_ROW_HEIGHT} from '../../../components/echogram/echogramLayout';
import {getDepthY} from '../../../models/depthWindow';
import {createPings} from '../../support/createFrames';

test.each([120, 160, 220, 420])(
  'the bed lies above the buttons of a picture %i dp high',
  height => {
    for (const depthM of [1.1, 3, 4.6, 7.6, 20]) {
      const viewport = new DepthViewport(BUTTON_ROW_HEIGHT);
      viewport.followBottom(
        createPings(10, () => ({depthM})),
        0,
        16,
        height,
      );
      const {depthWindow} = viewport.store.getState();
      expect(getDepthY(depthWindow, depthM, height)).toBeLessThan(
        height - BUTTON_ROW_HEIGHT,
      );
    }
  },
);
