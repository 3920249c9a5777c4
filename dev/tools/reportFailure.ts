import {getTransferErrorText} from '../../components/transfer/transferText';
import {TransferError} from '../../services/transfer/TransferError';
import {createTranslator} from '../../translation';

/** Prints why a tool failed, in the app's words for a refused file, and sets the exit code to 1. */
export function reportFailure(error: Error): void {
  console.error(
    error instanceof TransferError
      ? getTransferErrorText(createTranslator(['en']).t, error)
      : error.message,
  );
  process.exitCode = 1;
}
