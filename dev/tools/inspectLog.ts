// Feeds a log through the app's decoder and prints what it found as JSON.
import {readFile} from 'node:fs/promises';

import {summarizeMavlinkLog, summarizeNmeaLog} from './logs/summarizeLog';
import {reportFailure} from './reportFailure';
import {resolveFile} from './resolveFile';

const SUMMARIZERS = new Map([
  ['mavlink', summarizeMavlinkLog],
  ['nmea', summarizeNmeaLog],
]);

async function inspectLog([protocol, filePath]: string[]): Promise<void> {
  const summarizeLog = SUMMARIZERS.get(protocol);
  if (!summarizeLog || !filePath) {
    throw new Error('Usage: npm run -s inspect-log -- mavlink|nmea FILE');
  }
  const bytes = await readFile(resolveFile(filePath));
  console.log(JSON.stringify(summarizeLog(bytes)));
}

inspectLog(process.argv.slice(2)).catch(reportFailure);
