import {TransferError} from '../TransferError';
import type {BackupDependencies} from './BackupDependencies';

export function assertNoOperation({
  getActiveOperation,
}: BackupDependencies): void {
  const operation = getActiveOperation();
  if (operation) {
    throw new TransferError({reason: operation});
  }
}

/** Precedes a change of all records, because a connected device would write its own record back. */
export async function disconnectDevices(
  dependencies: BackupDependencies,
): Promise<void> {
  const {connections, driving, recorder} = dependencies;
  await driving.holdNearHome();
  assertNoOperation(dependencies);
  connections.disconnect('boat');
  connections.disconnect('sonar');
  await recorder.waitUntilSaved();
}
