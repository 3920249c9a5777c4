import path from 'node:path';

import {Task} from '../../services/common/Task';
import type {ParsedFile} from '../../services/transfer/import/parsedFile';
import {parseFile} from '../../services/transfer/import/parseFile';
import {createNodeFileAdapter} from './nodeFileAdapter';

/** Reads a file on this computer with the app's importer, which rejects with a `TransferError`. */
export function parseLocalFile(filePath: string): Promise<ParsedFile> {
  const files = createNodeFileAdapter(path.dirname(filePath));
  return parseFile(files, path.basename(filePath), new Task());
}
