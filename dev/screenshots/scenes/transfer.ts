import {range} from 'd3-array';

import type {PreviewPage} from '../../browser/PreviewPage';
import type {Scene, SceneContext} from '../Scene';

function createGpx(): string {
  const names = [
    'Gravel bar',
    'Reed bed',
    'Dam wall',
    'Second drop-off behind the island, left of the dead oak',
  ];
  const spots = names.map(
    (name, index) =>
      `<wpt lat="${52.1 + index / 1e3}" lon="13.1"><name>${name}</name></wpt>`,
  );
  const points = range(46).map(
    index =>
      `<rtept lat="${52.1 + index / 1e4}" lon="${13.1 + Math.sin(index / 3) / 2e3}"/>`,
  );
  return `<gpx>${spots.join('')}<rte><name>Margins</name>${points.join('')}</rte><trk><name>Walk to the swim</name></trk></gpx>`;
}

function createCsv(): string {
  const rows = range(6000).map(index => {
    const lon = 13.1 + Math.sin(index / 40) / 1e3;
    const position = index % 3 ? ',' : `${52.1 + index / 5e6},${lon}`;
    const depth = index % 997 === 5 ? 'error' : 4 + 3 * Math.sin(index / 300);
    return `${position},${depth},${1_715_000_000 + index}`;
  });
  return ['lat,lon,depth,time', ...rows].join('\n');
}

export function setPickedFile(
  preview: PreviewPage,
  name: string,
  text: string,
): Promise<void> {
  return preview.evaluate(
    ({phone}, file) => {
      phone.pickFile = async () => ({
        name: file.name,
        bytes: new TextEncoder().encode(file.text),
      });
    },
    {name, text},
  );
}

/** Stops all file writes after `appendCount`, which holds a progress screen still. */
function stallWrites(preview: PreviewPage, appendCount: number): Promise<void> {
  return preview.evaluate(({files}, limit) => {
    const append = files.append.bind(files);
    let count = 0;
    files.append = (path, bytes) =>
      count++ < limit ? append(path, bytes) : new Promise(() => undefined);
  }, appendCount);
}

async function openSettingsRow(
  {preview, t}: SceneContext,
  key: string,
): Promise<void> {
  await preview.openTab(t('common.tabs.settings'));
  await preview.press(t(key));
}

export const scenes: Record<string, Scene> = {
  async import(context) {
    const {preview, t, capture} = context;
    await openSettingsRow(context, 'settings.import');
    await capture('import-intro');

    await setPickedFile(preview, 'survey.csv', '52.1,13.1,2.5');
    await preview.press(t('transfer.import.chooseFile'));
    await preview.waitForText(t('transfer.import.refusedTitle'));
    await capture('import-refused');

    await setPickedFile(preview, 'Plotter spots.gpx', createGpx());
    await preview.press(t('transfer.import.chooseAnother'));
    await preview.waitForText(t('transfer.import.simplify'));
    await capture('import-preview-spots');

    await preview.press(t('transfer.import.submit'));
    await preview.waitForText(t('transfer.import.doneTitle'));
    await capture('import-result');

    await preview.press(t('transfer.import.importAnother'));
    await preview.waitForText(t('transfer.import.nothingNew'));
    await capture('import-duplicate');

    await setPickedFile(preview, 'Mill pond.csv', createCsv());
    await preview.press(t('transfer.import.changeFile'));
    await preview.waitForText(t('transfer.import.feet'));
    await capture('import-preview-soundings');

    await stallWrites(preview, 8);
    await preview.press(t('transfer.import.submit'));
    await preview.waitForText(t('transfer.import.importing'));
    await capture('import-progress');
  },

  async export({preview, t, capture}) {
    await preview.evaluate(({loadSampleData}) => loadSampleData());
    await preview.openTab(t('common.tabs.records'));
    await preview.press(t('records.export'));
    await preview.waitForText(t('transfer.export.gpx'));
    await capture('export');

    await stallWrites(preview, 6);
    await preview.press(t('transfer.export.csv'));
    await preview.waitForText(t('transfer.export.writing'));
    await capture('export-progress');
  },

  async backup(context) {
    const {preview, t, capture} = context;
    await preview.evaluate(({loadSampleData}) => loadSampleData());
    await openSettingsRow(context, 'transfer.deleteAll.title');
    await preview.waitForText(t('transfer.deleteAll.confirmTitle'));
    await capture('delete-all');
    await preview.press(t('common.close'));

    await preview.press(t('settings.backup'));
    await capture('backup');

    await preview.press(t('common.save'));
    await preview.waitForText(t('transfer.backup.created'));
    await preview.evaluate(({phone}) => {
      phone.pickFile = async () => phone.savedFiles[0];
    });
    await preview.press(t('transfer.backup.restore'));
    await preview.waitForText(t('transfer.backup.confirm'));
    await capture('restore-confirm');

    await preview.press(t('transfer.backup.confirm'));
    await preview.waitForText(t('transfer.backup.restored'));
    await capture('restore-done');

    await preview.evaluate(async ({files, services}) => {
      const [scan] = await services.records.scans.list();
      await files.remove(scan.filePath);
    });
    await preview.press(t('common.save'));
    await preview.waitForText(t('transfer.backup.createdIncomplete'));
    await capture('backup-missing-file');

    await setPickedFile(preview, 'cut.leadline', 'LEADLINE-BACKUP 1 900\n');
    await preview.press(t('transfer.backup.restore'));
    await preview.waitForText(t('transfer.errors.truncatedBackup'));
    await capture('restore-refused');

    await preview.evaluate(async ({connectDevice, services}) => {
      await connectDevice('wifiSonar');
      services.recorder.start();
    });
    await preview.waitForText(t('transfer.errors.recording'));
    await capture('backup-blocked');
  },
};
