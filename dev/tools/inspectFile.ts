// Runs the app's importer on a file and prints what it found as JSON.
import {parseLocalFile} from '../adapters/parseLocalFile';
import {reportFailure} from './reportFailure';
import {resolveFile} from './resolveFile';
import {summarizeFile} from './summarizeFile';

async function inspectFile([filePath]: string[]): Promise<void> {
  if (!filePath) {
    throw new Error('Usage: npm run -s inspect-file -- FILE');
  }
  const file = await parseLocalFile(resolveFile(filePath));
  console.log(JSON.stringify(summarizeFile(file)));
}

inspectFile(process.argv.slice(2)).catch(reportFailure);
