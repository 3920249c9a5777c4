import {zipSync} from 'fflate';

import type {PreviewPage} from '../../browser/PreviewPage';
import {createPings} from '../../logWriters/createPings';
import {writeDeeperScan} from '../../logWriters/writeDeeperScan';
import {writeLowranceLog} from '../../logWriters/writeLowranceLog';
import type {Scene} from '../Scene';

const GPX =
  '<gpx><wpt lat="52.1003" lon="13.1002"><name>Gravel bar</name></wpt><wpt lat="52.1009" lon="13.0993"><name>Reed bed</name></wpt></gpx>';

function openFile(
  preview: PreviewPage,
  name: string,
  bytes: Uint8Array,
): Promise<void> {
  return preview.evaluate(
    ({phone}, file) =>
      phone.openFile({
        name: file.name,
        bytes: Uint8Array.from(atob(file.base64), text => text.charCodeAt(0)),
      }),
    {name, base64: Buffer.from(bytes).toString('base64')},
  );
}

export const scenes: Record<string, Scene> = {
  async openedFiles({preview, t, capture}) {
    await openFile(preview, 'USERDATA.ADM', new Uint8Array(64));
    await preview.waitForText(t('transfer.import.refusedTitle'));
    await capture('import-foreign-format');

    const card = zipSync({
      'Chart 12.sl2': writeLowranceLog(createPings(3000), {sampleCount: 480}),
      'Waypoints.gpx': Buffer.from(GPX),
      'Waypoints.usr': new Uint8Array(64),
    });
    await openFile(preview, 'Mill pond.zip', card);
    await preview.waitForText(t('transfer.import.skippedTitle'));
    await capture('import-preview-archive');

    // Slow writes leave time to cancel, and to fill the storage midway.
    await preview.evaluate(({files}) => {
      const append = files.append.bind(files);
      files.append = async (path, bytes) => {
        await new Promise(resolve => setTimeout(resolve, 40));
        return append(path, bytes);
      };
    });
    await preview.press(t('transfer.import.submit'));
    await preview.press(t('common.cancel'));
    await preview.press(t('transfer.import.submit'));
    await preview.waitForText(t('transfer.import.importing'));
    await preview.evaluate(({files}) => void (files.isDiskFull = true));
    await preview.waitForText(t('transfer.errors.diskFull'));
    await capture('import-storage-full');

    await preview.evaluate(({files}) => void (files.isDiskFull = false));
    await preview.press(t('transfer.import.submit'));
    await preview.waitForText(t('transfer.import.doneTitle'));
  },

  async logWithoutGps({preview, t, capture}) {
    const pings = createPings(600).map(ping => ({...ping, position: null}));
    await openFile(preview, 'Jetty.zip', zipSync(writeDeeperScan(pings)));
    await preview.waitForText(t('transfer.import.changeFile'));
    await capture('import-preview-no-gps');

    await preview.press(t('transfer.import.submit'));
    await preview.waitForText(t('transfer.import.doneTitle'));
    await capture('import-result-no-gps');
    await preview.press(t('transfer.import.showRecords'));
    await preview.press(/Jetty/);
    await preview.press(t('records.scan.play'));
    await preview.press(t('playback.pause'));
    await preview.press(t('playback.forward'));
    await capture('playback-deeper');
  },
};
