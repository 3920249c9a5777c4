import {TransferError} from '../TransferError';

/** Invalid bytes decode as the replacement character, which would corrupt a name silently. */
export function assertUtf8(text: string): void {
  if (text.includes('\uFFFD')) {
    throw new TransferError({reason: 'notUtf8'});
  }
}
