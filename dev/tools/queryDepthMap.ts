// Prints the app's depth at each query point, in metres, or an empty line where the map is unpainted.
import fs from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';

import Papa from 'papaparse';

import {getTransferErrorText} from '../../components/transfer/transferText';
import type {Position} from '../../models/position';
import {parseDecimal} from '../../models/units';
import {TransferError} from '../../services/transfer/TransferError';
import {createTranslator} from '../../translation';
import {buildDepthMap} from '../depthMap/buildDepthMap';
import {readSoundingRows, toSoundings} from '../depthMap/soundingRows';

const USAGE =
  'Usage: npm run -s query-depth-map -- SOUNDINGS.csv --query POINTS.csv';

function resolveFile(argument: string): string {
  // npm runs scripts in the package's directory, and keeps the caller's in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', argument);
  if (!fs.statSync(filePath, {throwIfNoEntry: false})?.isFile()) {
    throw new Error(`No such file: ${filePath}`);
  }
  return filePath;
}

function readQueryPoints(filePath: string): Position[] {
  const {data} = Papa.parse<Partial<Record<keyof Position, string>>>(
    fs.readFileSync(filePath, 'utf8'),
    {
      header: true,
      skipEmptyLines: 'greedy',
      transformHeader: name => name.trim().toLowerCase(),
    },
  );
  return data.map((row, index) => {
    const lat = parseDecimal(row.lat ?? '');
    const lon = parseDecimal(row.lon ?? '');
    if (lat === null || lon === null) {
      throw new Error(
        `Point ${index + 1} of ${filePath} has no numeric lat and lon`,
      );
    }
    return {lat, lon};
  });
}

async function queryDepthMap(): Promise<void> {
  const {positionals, values} = parseArgs({
    allowPositionals: true,
    options: {query: {type: 'string'}},
  });
  if (positionals.length !== 1 || values.query === undefined) {
    throw new Error(USAGE);
  }
  const points = readQueryPoints(resolveFile(values.query));
  const rows = await readSoundingRows(resolveFile(positionals[0]));
  const {builder} = buildDepthMap([toSoundings(rows)]);
  process.stdout.write(
    points
      .map(point => `${builder.getDepthM(point)?.toFixed(3) ?? ''}\n`)
      .join(''),
  );
}

queryDepthMap().catch((error: Error) => {
  console.error(
    error instanceof TransferError
      ? getTransferErrorText(createTranslator(['en']).t, error)
      : error.message,
  );
  process.exitCode = 1;
});
