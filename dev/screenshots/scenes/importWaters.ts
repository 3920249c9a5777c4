import {range} from 'd3-array';

import {CSV_HEADER} from '../../../services/transfer/export/writeSoundingsCsv';
import type {Scene} from '../Scene';
import {setPickedFile} from './transfer';

const ROWS_PER_SCAN = 600;

/** The app's own export of two scans about 3 km apart. */
function createExport(): string {
  const rows = range(2 * ROWS_PER_SCAN).map(index => {
    const scanIndex = Math.floor(index / ROWS_PER_SCAN);
    const lat = 52.1 + (index % ROWS_PER_SCAN) / 1e5;
    const lon = 13.1 + scanIndex / 20 + Math.sin(index / 20) / 300;
    return `${lat},${lon},${4 + Math.sin(index / 90)},,,,${scanIndex + 1}`;
  });
  return CSV_HEADER + rows.join('\n');
}

export const scenes: Record<string, Scene> = {
  async importWaters({preview, t, capture}) {
    await preview.openTab(t('common.tabs.settings'));
    await preview.press(t('settings.import'));
    await setPickedFile(preview, 'Leadline.csv', createExport());
    await preview.press(t('transfer.import.chooseFile'));
    await preview.page
      .getByText(t('transfer.import.newWater'), {exact: true})
      .scrollIntoViewIfNeeded();
    await capture('import-several-waters');
  },
};
