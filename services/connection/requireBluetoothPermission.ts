import type {PermissionAdapter} from '../../adapters/system';
import {ConnectionError} from '../../models/connectionError';

/** Prompts if necessary, and rejects with a `ConnectionError` when the permission is denied. */
export async function requireBluetoothPermission(
  permissions: PermissionAdapter,
): Promise<void> {
  if (!(await permissions.request('bluetooth'))) {
    throw new ConnectionError('permissionDenied');
  }
}
