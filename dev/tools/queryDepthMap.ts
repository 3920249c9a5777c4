// Prints the app's depth at each query point, in metres, or an empty line where the map is unpainted.
import fs from 'node:fs';
import {parseArgs} from 'node:util';

import Papa from 'papaparse';

import type {Position} from '../../models/position';
import {parseDecimal} from '../../models/units';
import {buildDepthMap} from '../depthMap/buildDepthMap';
import {readScans} from '../depthMap/readScans';
import {reportFailure} from './reportFailure';
import {resolveFile} from './resolveFile';

const USAGE = 'Usage: npm run -s query-depth-map -- FILE... --query POINTS.csv';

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
  if (positionals.length === 0 || values.query === undefined) {
    throw new Error(USAGE);
  }
  const points = readQueryPoints(resolveFile(values.query));
  const {getDepth} = buildDepthMap(
    await readScans(positionals.map(resolveFile)),
  );
  process.stdout.write(
    points
      .map(point => `${getDepth(point)?.depthM.toFixed(3) ?? ''}\n`)
      .join(''),
  );
}

queryDepthMap().catch(reportFailure);
