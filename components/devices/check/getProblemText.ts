import type {TFunction} from 'i18next';

import type {Problem} from '../../../models/boatCheckReport';

export function getProblemText(
  t: TFunction,
  {code, hopperIndex = 0}: Problem,
): {title: string; message: string} {
  return {
    title: t(`boatCheck.problems.${code}.title`, {number: hopperIndex + 1}),
    message: t(`boatCheck.problems.${code}.message`),
  };
}
