import type {ListedKind} from '../../../components/navigation';
import {openSampleRecords} from '../openSampleRecords';
import type {Scene, SceneContext} from '../Scene';

async function openFirstRecord(
  {preview}: SceneContext,
  kind: Exclude<ListedKind, 'catches'>,
): Promise<void> {
  const name = await preview.evaluate(
    async ({services}, table) =>
      (await services.records[table].list({limit: 1}))[0].name,
    kind,
  );
  await preview.press(name);
}

export const scenes: Record<string, Scene> = {
  empty: async ({preview, t, capture}) => {
    await preview.openTab(t('common.tabs.records'));
    for (const kind of ['spots', 'scans', 'routes', 'waters']) {
      await preview.press(t(`records.kinds.${kind}`), 'radio');
      await capture(`records-${kind}-empty`);
    }
  },

  spots: async context => {
    const {preview, t, capture} = context;
    await openSampleRecords(context, 'spots');
    await capture('records-spots');
    await preview.press(t('records.sortAndFilter'));
    await capture('records-filter');
    await preview.press(t('common.close'));
    await preview.fillField(t('records.search'), 'zander');
    await capture('records-no-matches');
    await preview.press(t('records.showAll'));
    await preview.evaluate(controls => controls.connectDevice('fullBoat'));
    await openFirstRecord(context, 'spots');
    await capture('spot-detail');
    await preview.press(t('records.spot.copyCoordinates'));
    await capture('spot-copied');
    await preview.press(t('common.delete'));
    await capture('spot-delete');
    await preview.press(t('common.close'));
    await preview.press(t('common.edit'));
    await capture('spot-edit');
    await preview.fillField(t('records.spot.latitude'), '95');
    await capture('spot-edit-invalid');
  },

  scans: async context => {
    const {preview, t, capture} = context;
    await openSampleRecords(context, 'scans');
    await capture('records-scans');
    await preview.press(t('records.scan.compare'));
    await capture('records-pick-scans');
    await preview.press(t('common.cancel'));
    await openFirstRecord(context, 'scans');
    await capture('scan-detail');
    await preview.press(t('common.edit'));
    await capture('scan-edit');
  },

  routes: async context => {
    const {preview, t, capture} = context;
    await openSampleRecords(context, 'routes');
    await capture('records-routes');
    await openFirstRecord(context, 'routes');
    await preview.waitForText('Weed edge');
    await capture('route-detail');
    await preview.press(t('records.water'));
    await capture('water-picker');
    await preview.press(t('common.close'));
    await preview.evaluate(async ({services: {records}}) => {
      const [route] = await records.routes.list({limit: 1});
      await records.routes.update(route.id, {
        waypoints: route.waypoints.slice(0, 1),
      });
    });
    await preview
      .getByRole('button', t('records.rename'))
      .scrollIntoViewIfNeeded();
    await capture('route-invalid');
  },

  waters: async context => {
    const {preview, t, capture} = context;
    await openSampleRecords(context, 'waters');
    await capture('records-waters');
    await openFirstRecord(context, 'waters');
    await capture('water-detail');
    // A build that waits for its scans lasts through every variant.
    const failBuild = await preview.page.evaluateHandle(async () => {
      const {records, depthMaps} = leadlineDev.services;
      const [water] = await records.waters.list();
      const waterMap = depthMaps.find(water.id)!;
      await waterMap.requestUpdate();
      let rejectScans: (error: Error) => void;
      const scans = new Promise<never>((_resolve, reject) => {
        rejectScans = reject;
      });
      records.scans.list = () => scans;
      void waterMap.reloadScans();
      waterMap.store.setState({status: 'building', progress: 0.4, map: null});
      return () => rejectScans(new Error('expected read failure'));
    });
    await capture('water-detail-building');
    await failBuild.evaluate(rejectScans => rejectScans());
    await preview.waitForText(t('map.notices.buildFailed'));
    await capture('water-detail-failed');
  },
};
