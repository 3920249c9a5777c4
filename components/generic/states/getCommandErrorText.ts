import type {TFunction} from 'i18next';

import {CommandError} from '../../../models/deviceCommand';

export function getCommandErrorText(t: TFunction, error: unknown): string {
  if (!(error instanceof CommandError)) {
    return t('common.commandErrors.other');
  }
  return error.deviceMessage
    ? t('common.commandErrors.deviceMessage', {message: error.deviceMessage})
    : t(`common.commandErrors.${error.failure}`);
}
