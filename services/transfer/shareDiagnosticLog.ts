import {strToU8} from 'fflate';

import type {CoreServices} from '../core';
import type {Workspace} from './Workspace';

const LOG_FILE = {
  title: 'Leadline diagnostic log',
  extension: 'txt',
  mimeType: 'text/plain',
};

/** Opens the share sheet; false when the user cancels it. */
export function shareDiagnosticLog({
  adapters,
  diagnosticLog,
  workspace,
}: CoreServices & {workspace: Workspace}): Promise<boolean> {
  return workspace.shareFile(LOG_FILE, async path =>
    adapters.files.write(path, strToU8(`${await diagnosticLog.getText()}\n`)),
  );
}
