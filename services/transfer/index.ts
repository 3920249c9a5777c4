import {BackupService, type BackupDependencies} from './backup/BackupService';
import {ExportService, type ExportDependencies} from './export/ExportService';
import {ImportService} from './import/ImportService';
import {Workspace} from './Workspace';

export interface TransferServices {
  importer: ImportService;
  exporter: ExportService;
  backups: BackupService;
  /** Call `clear` at launch. */
  transferWorkspace: Workspace;
}

export function createTransferServices(
  dependencies: BackupDependencies & ExportDependencies,
): TransferServices {
  const workspace = new Workspace(dependencies);
  return {
    importer: new ImportService({...dependencies, workspace}),
    exporter: new ExportService({...dependencies, workspace}),
    backups: new BackupService({...dependencies, workspace}),
    transferWorkspace: workspace,
  };
}
