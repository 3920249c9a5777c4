import {openSampleRecords} from '../openSampleRecords';
import type {Scene} from '../Scene';

export const scenes: Record<string, Scene> = {
  noDevice: async ({preview, t, capture}) => {
    for (const tab of ['devices', 'live', 'records']) {
      await preview.openTab(t(`common.tabs.${tab}`));
      await capture(`no-device-${tab}`);
    }
  },

  swipe: async context => {
    const {preview, t, capture} = context;
    await openSampleRecords(context, 'spots');
    const [first, second] = await preview.evaluate(({services}) =>
      services.records.spots.list({limit: 2}),
    );
    await preview.press(first.name);
    await preview.getByRole('button', t('records.next')).waitFor();
    await capture('record-before-swipe');
    const {mouse} = preview.page;
    // Beside the title: a browser sends a click to the button on which a mouse drag starts.
    await mouse.move(300, 150);
    await mouse.down();
    await mouse.move(110, 150, {steps: 8});
    await capture('record-swipe');
    await mouse.up();
    await preview.getByRole('heading', second.name).waitFor();
    await capture('record-swiped');
  },
};
