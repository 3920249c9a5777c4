import {readFileSync} from 'node:fs';
import path from 'node:path';

import {summarizeMavlinkLog, summarizeNmeaLog} from './logs/summarizeLog';

const SUMMARIZERS = new Map([
  ['mavlink', summarizeMavlinkLog],
  ['nmea', summarizeNmeaLog],
]);

const [protocol, filePath] = process.argv.slice(2);
const summarizeLog = SUMMARIZERS.get(protocol);
if (!summarizeLog || !filePath) {
  console.error('Usage: npm run -s inspect-log -- mavlink|nmea FILE');
  process.exit(2);
}

try {
  // npm runs scripts in the package's directory, and keeps the caller's in INIT_CWD.
  const bytes = readFileSync(
    path.resolve(process.env.INIT_CWD ?? '', filePath),
  );
  console.log(JSON.stringify(summarizeLog(bytes)));
} catch (error) {
  console.error(`Cannot inspect ${filePath}: ${String(error)}`);
  process.exit(1);
}
