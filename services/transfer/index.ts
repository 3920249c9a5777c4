import type {BackupDependencies} from './backup/BackupDependencies';
import {ExportService} from './export/ExportService';
import {ImportService} from './import/ImportService';
import {Workspace} from './Workspace';

export interface TransferServices {
  importer: ImportService;
  exporter: ExportService;
  workspace: Workspace;
}

export function createTransferServices(
  services: Omit<BackupDependencies, 'workspace'>,
): TransferServices {
  const dependencies = {...services, workspace: new Workspace(services)};
  return {
    importer: new ImportService(dependencies),
    exporter: new ExportService(dependencies),
    workspace: dependencies.workspace,
  };
}
