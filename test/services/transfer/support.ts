import {range} from 'd3-array';

import {SqlFileAdapter} from '../../../dev/adapters/SqlFileAdapter';
import {createSqlJsAdapter} from '../../../dev/adapters/sqlJsAdapter';
import {summarizeFile} from '../../../dev/tools/summarizeFile';
import {RECORD_KIND_NAMES} from '../../../models/recordKinds';
import {Task} from '../../../services/common/Task';
import {parseFile} from '../../../services/transfer/import/parseFile';

export function toBytes(content) {
  return typeof content === 'string'
    ? new TextEncoder().encode(content)
    : content;
}

export async function parseContent(content) {
  const sqlite = await createSqlJsAdapter();
  const files = await SqlFileAdapter.create(await sqlite.open('files.db'));
  await files.write('input', toBytes(content));
  return parseFile(files, 'input', new Task());
}

export async function summarizeContent(content) {
  return summarizeFile(await parseContent(content));
}

/** The refusal that `promise` rejects with. */
export function getRefusal(promise) {
  return promise.then(
    () => null,
    error => error.refusal ?? Promise.reject(error),
  );
}

/** Rows of latitude, longitude and depth, rounded to the precision of the test files. */
export function listRows({soundings}) {
  return range(soundings.count).map(index => [
    Number(soundings.lat[index].toFixed(6)),
    Number(soundings.lon[index].toFixed(6)),
    Number(soundings.depthM[index].toFixed(2)),
  ]);
}

export function createDocument({files}, name, content) {
  const bytes = toBytes(content);
  return {
    name,
    sizeBytes: bytes.length,
    copyTo: path => files.write(path, bytes),
  };
}

export function previewContent(app, name, content) {
  return app.services.importer.createPreview(
    [createDocument(app, name, content)],
    new Task(),
  );
}

export async function importContent(
  app,
  name,
  content,
  options = {},
  task = new Task(),
) {
  const preview = await previewContent(app, name, content);
  return app.services.importer.commit(
    preview,
    {
      water: preview.suggestedWater,
      longRoutes: 'split',
      depthUnit: 'm',
      areaKind: preview.suggestedAreaKind,
      ...options,
    },
    task,
  );
}

export async function exportText({services, phone}, scope, format) {
  await services.exporter.share(scope, format, new Task());
  return new TextDecoder().decode(phone.sharedFiles.at(-1).bytes);
}

export function createGpx(body) {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1">\n${body}\n</gpx>`;
}

export function createZigzagRoute(pointCount, name = 'Zigzag') {
  const points = range(pointCount).map(
    index =>
      `<rtept lat="${52 + index / 1e4}" lon="${13 + ((index % 2) * index) / 1e5}"/>`,
  );
  return `<rte><name>${name}</name>${points.join('')}</rte>`;
}

/** A bowl sounded on a 2 m grid, from 1 m deep at its corners to 5 m in its centre. */
export function createBowlCsv(sideCount, header = 'lat,lon,depth_m') {
  const rows = range(sideCount ** 2).map(index => {
    const row = Math.floor(index / sideCount);
    const column =
      row % 2 ? sideCount - 1 - (index % sideCount) : index % sideCount;
    const [x, y] = [column, row].map(
      value => (2 * value) / (sideCount - 1) - 1,
    );
    const depthM = 5 - 2 * (x ** 2 + y ** 2);
    return `${(52 + row * 18e-6).toFixed(6)},${(13 + column * 29e-6).toFixed(6)},${depthM.toFixed(2)}`;
  });
  return [header, ...rows].join('\n');
}

/** All records and settings, and the hash of every attached file. */
export async function takeSnapshot({services, files}) {
  const fileHashes = {};
  for (const directory of ['scans', 'photos']) {
    for (const name of await files.list(directory)) {
      fileHashes[name] = await files.computeSha256(`${directory}/${name}`);
    }
  }
  const lists = {};
  for (const kind of RECORD_KIND_NAMES) {
    lists[kind] = await services.records[kind].list();
  }
  return {
    ...lists,
    settings: services.settings.store.getState(),
    fileHashes,
  };
}

/** A task that cancels itself once its progress reaches `fraction`. */
export function createCancellingTask(fraction) {
  const task = new Task(progress => progress >= fraction && task.cancel());
  return task;
}
