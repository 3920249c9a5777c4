// Usage: npm run -s inspect-file -- FILE
// Runs the app's importer on a file and prints what it found as JSON.
import fs from 'node:fs';
import path from 'node:path';

import {getTransferErrorText} from '../../components/transfer/transferText';
import {parseFile} from '../../services/transfer/import/parseFile';
import {summarizeFile} from '../../services/transfer/import/summarizeFile';
import {Task} from '../../services/core/Task';
import {TransferError} from '../../services/transfer/TransferError';
import {createTranslator} from '../../translation';
import {createNodeFileAdapter} from '../adapters/nodeFileAdapter';

function exitWithMessage(message: string, exitCode: number): never {
  console.error(message);
  process.exit(exitCode);
}

async function inspectFile(argument: string | undefined): Promise<void> {
  if (!argument) {
    exitWithMessage('Usage: npm run -s inspect-file -- FILE', 2);
  }
  // npm runs scripts in the package's directory, and keeps the caller's in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', argument);
  if (!fs.statSync(filePath, {throwIfNoEntry: false})?.isFile()) {
    exitWithMessage(`No such file: ${filePath}`, 1);
  }
  try {
    const files = createNodeFileAdapter(path.dirname(filePath));
    const file = await parseFile(files, path.basename(filePath), new Task());
    console.log(JSON.stringify(summarizeFile(file)));
  } catch (error) {
    if (!(error instanceof TransferError)) {
      throw error;
    }
    exitWithMessage(getTransferErrorText(createTranslator(['en']).t, error), 1);
  }
}

void inspectFile(process.argv[2]);
