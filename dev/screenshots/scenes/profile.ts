import {openSampleRecords} from '../openSampleRecords';
import type {Scene, SceneContext} from '../Scene';

async function openProfile(
  {preview, t}: SceneContext,
  scanName: string,
): Promise<void> {
  await preview.press(scanName);
  await preview.press(t('records.scan.profile'));
}

export const scenes: Record<string, Scene> = {
  profile: async context => {
    const {preview, t, capture} = context;
    await openSampleRecords(context, 'scans');
    await openProfile(context, 'Bar line');
    await preview
      .getByRole('img', t('profile.chart'))
      .click({position: {x: 180, y: 100}});
    await capture('scan-profile');
    await preview.press(t('records.spot.save'));
    await capture('scan-profile-save-spot');
  },

  unreadable: async context => {
    const {preview, t, capture} = context;
    await openSampleRecords(context, 'scans');
    await preview.evaluate(({adapters}) => adapters.files.remove('scans'));
    await openProfile(context, 'Margins');
    await preview.waitForText(t('common.retry'));
    await capture('scan-profile-unreadable');
  },

  compare: async context => {
    const {preview, t, capture} = context;
    await openSampleRecords(context, 'scans');
    await preview.press(t('records.scan.compare'));
    await preview.press('Bar line', 'checkbox');
    await preview.press('Bar line after rain', 'checkbox');
    await preview.getByRole('img', t('profile.compare.chart')).waitFor();
    await capture('compare');
  },
};
