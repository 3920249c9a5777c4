import {range} from 'd3-array';
import {zipSync} from 'fflate';

import {createPings} from '../../../../dev/logWriters/createPings';
import {writeDeeperScan} from '../../../../dev/logWriters/writeDeeperScan';
import {NO_ECHO} from '../../../../services/transfer/import/resampleEcho';
import {createScan} from '../../../support/createScan';
import {createTestServices} from '../../../support/createTestServices';
import {exportText, importContent, previewContent} from '../support';

let app;

beforeEach(async () => {
  app = await createTestServices();
});

async function countNewTracks(name, content) {
  return (await previewContent(app, name, content)).tracks.length;
}

describe("version 1.0's export of scans a minute apart", () => {
  /** Stores a scan at each of `latitudes`, and exports them without the `scan` column. */
  async function exportScans(latitudes) {
    for (const [scanIndex, lat] of latitudes.entries()) {
      const frames = range(12).map(index => ({
        ...NO_ECHO,
        t: index * 100,
        lat: lat + index * 1e-5,
        lon: 13,
        depthM: 2 + index / 10,
        tempC: null,
        fish: [],
      }));
      await createScan(app.services, frames, {
        transducerOffsetM: scanIndex / 10,
      });
    }
    const text = await exportText(app, {type: 'all'}, 'csv');
    return text.replace(/,\w+\r\n/g, '\r\n');
  }

  test('adds nothing', async () => {
    const text = await exportScans([52, 52.001, 52.002]);
    expect(await countNewTracks('a.csv', text)).toBe(0);
  });

  test('is imported when it has a row that no scan has', async () => {
    const text = await exportScans([52, 52.001]);
    expect(await countNewTracks('a.csv', `${text}52.002,13,4,,,\r\n`)).toBe(1);
  });

  test('keeps two waters apart on another phone', async () => {
    const text = await exportScans([52, 53]);
    app = await createTestServices();
    expect(await countNewTracks('a.csv', text)).toBe(2);
  });
});

describe("Deeper's export", () => {
  const scanFiles = writeDeeperScan(createPings(40), {samplesPerMetre: 20});
  const table = scanFiles['bathymetry.csv'];

  test('adds nothing as a table after its ZIP', async () => {
    await importContent(app, 'a.zip', zipSync(scanFiles));
    expect(await countNewTracks('bathymetry.csv', table)).toBe(0);
  });

  test('adds its echoes as a ZIP after its table', async () => {
    await importContent(app, 'bathymetry.csv', table);
    expect(await countNewTracks('a.zip', zipSync(scanFiles))).toBe(1);
  });
});
