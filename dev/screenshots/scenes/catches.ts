import {openSampleRecords} from '../openSampleRecords';
import type {Scene, SceneContext} from '../Scene';

function scrollTo({preview}: SceneContext, text: string): Promise<void> {
  return preview.getByText(text).evaluate(element => element.scrollIntoView());
}

/** Makes the files and the database refuse every write. */
function setStorageFull(
  {preview}: SceneContext,
  isFull: boolean,
): Promise<void> {
  return preview.evaluate(async ({adapters, files}, isDiskFull) => {
    files.isDiskFull = isDiskFull;
    const connection = await adapters.sqlite.open('leadline.db');
    await connection.execute(`PRAGMA query_only = ${isDiskFull}`);
  }, isFull);
}

export const scenes: Record<string, Scene> = {
  empty: async ({preview, t, capture}) => {
    await preview.openTab(t('common.tabs.records'));
    await preview.press(t('records.kinds.catches'), 'radio');
    await capture('catches-empty');
    await preview.press(t('catches.statistics.title'));
    await capture('statistics-empty');
    await preview.press(t('catches.add'));
    await preview.fillField(t('catches.form.day'), '32');
    await capture('catch-add-invalid');
  },

  detail: async context => {
    const {preview, t, capture} = context;
    await openSampleRecords(context, 'catches');
    await capture('catches');
    await preview.press(t('records.sortAndFilter'));
    await preview.press(t('records.sorts.weight'), 'radio');
    await capture('catches-filter');
    await preview.press(t('common.close'));
    await preview.page
      .getByRole('button', {name: 'Mirror carp'})
      .first()
      .click();
    await capture('catch-detail');
    await preview.press(t('catches.photos.camera'));
    await preview.press(t('catches.photos.position', {number: 2, total: 2}));
    await capture('catch-photos');
    await preview.press(t('catches.photos.delete'));
    await preview.press(t('common.delete'));
    await preview.waitForText(
      t('catches.photos.position', {number: 1, total: 1}),
    );
    await preview.press(t('catches.photos.delete'));
    await preview.press(t('common.delete'));
    await preview.setFailure('permissionDenied', true);
    await preview.press(t('catches.photos.camera'));
    await capture('catch-camera-denied');
    await preview.press(t('common.edit'));
    await capture('catch-edit');
  },

  statistics: async context => {
    const {preview, t, capture} = context;
    await openSampleRecords(context, 'catches');
    await preview.press(t('catches.statistics.title'));
    await capture('statistics');
    await scrollTo(context, t('catches.statistics.byMonth'));
    await capture('statistics-months');
    await scrollTo(context, t('catches.statistics.bySpot'));
    await capture('statistics-spots');
    await preview.press('Gravel bar');
    await capture('catches-of-spot');
    await preview.press(t('catches.visits.title'));
    await capture('visits');
    await preview.page
      .getByRole('button', {name: 'Heron Lake'})
      .first()
      .click();
    await capture('visit-detail');
  },

  log: async context => {
    const {preview, t, capture} = context;
    await openSampleRecords(context, 'catches');
    await preview.evaluate(async ({services, connectDevice}) => {
      const [{id: spotId, waterId}] = await services.records.spots.list();
      await connectDevice('fullBoat');
      await services.rods.assignSpot({waterId: waterId!, number: 2, spotId});
      const [rod] = await services.records.rods.list({spotId});
      await services.rods.markCast(rod.id);
    });
    await preview.page.waitForFunction(
      () => leadlineDev.services.visits.store.getState().visit,
    );
    await preview.setFailure('gpsLoss', true);
    await preview.openTab(t('common.tabs.map'));
    await preview.press(t('catches.fishOnRod', {number: 2}));
    await capture('catch-log');
    await setStorageFull(context, true);
    await preview.press(t('catches.save'));
    await preview.waitForText(t('common.saveFailed'));
    await capture('catch-log-failed');
    await setStorageFull(context, false);
    await preview.press(t('catches.save'));
    await preview.press(t('catches.addDetails'));
    await setStorageFull(context, true);
    await preview.press(t('catches.photos.camera'));
    await capture('catch-photo-failed');
    await setStorageFull(context, false);
    await preview.press(t('common.retry'));
    await capture('catch-logged');
    await preview.press(t('catches.visits.visit'));
    await capture('visit-unfinished');
  },
};
