import type {PreviewPage} from '../../browser/PreviewPage';
import {createSampleAreas} from '../../sampleData/sampleAreas';
import {SAMPLE_WATER_NAME} from '../../sampleData/sampleRecords';
import {openSampleRecords} from '../openSampleRecords';
import type {Scene, SceneContext} from '../Scene';

async function openShareScreen(context: SceneContext): Promise<void> {
  const {preview, t} = context;
  await openSampleRecords(context, 'waters');
  await preview.evaluate(async ({services: {records}}, areas) => {
    const [{id: waterId}] = await records.waters.list();
    for (const area of areas) {
      await records.mapAreas.create({...area, waterId});
    }
  }, createSampleAreas());
  await preview.press(new RegExp(SAMPLE_WATER_NAME));
  await preview.press(t('sharing.title'));
  await preview
    .getByRole('button', t('sharing.sharePicture'))
    .click({trial: true});
}

/** Fills the disk after `appendCount` more writes, for one write. */
function failLaterWrite(
  preview: PreviewPage,
  appendCount: number,
): Promise<void> {
  return preview.evaluate(({files}, limit) => {
    const append = files.append.bind(files);
    let count = 0;
    files.append = (path, bytes) => {
      files.isDiskFull ||= count++ === limit;
      return append(path, bytes).finally(() => (files.isDiskFull = false));
    };
  }, appendCount);
}

export const scenes: Record<string, Scene> = {
  async shareWater(context) {
    const {preview, t, capture} = context;
    await openShareScreen(context);
    await capture('share-water');
    for (const kind of ['spots', 'launchSites', 'routes']) {
      await preview.press(
        `${t(`sharing.kinds.${kind}`)}: ${t('sharing.selectAll')}`,
      );
    }
    await capture('share-water-selected');

    await failLaterWrite(preview, 10);
    await preview.press(t('sharing.shareFile'));
    await preview.waitForText(t('transfer.errors.diskFull'));
    await capture('share-water-failed');
    await preview.press(t('sharing.shareFile'));
    await preview.page.waitForFunction('leadlineDev.phone.sharedFiles.length');

    // The same phone then stands in for the friend's.
    await preview.evaluate(async ({phone, services: {records}}) => {
      const {routes, spots, launchSites, scans, waters} = records;
      for (const table of [routes, spots, launchSites, scans, waters]) {
        await table.removeAll();
      }
      phone.openFile(phone.sharedFiles[0]);
    });
    await preview.waitForText(t('transfer.import.waterTitle'));
    await capture('shared-water-preview');
    await failLaterWrite(preview, 10);
    await preview.press(t('transfer.import.submit'));
    await preview.waitForText(t('transfer.import.failedTitle'));
    await capture('shared-water-failed');
    await preview.press(t('transfer.import.submit'));
    await preview.waitForText(t('transfer.import.doneTitle'));
    await capture('shared-water-done');
  },
};
