import type {TFunction} from 'i18next';

import {getPathLengthM} from '../../../models/geometry';
import {
  getEnclosedAreaM2,
  isClosedKind,
  type AreaOutline,
  type MapArea,
  type MapAreaKind,
} from '../../../models/mapArea';
import type {Formatter} from '../../../translation/formatter';
import type {IconName} from '../../generic/display/Icon';

export const AREA_ICONS: Record<MapAreaKind, IconName> = {
  shoreline: 'waves',
  island: 'island',
  exclusionZone: 'cancel',
  exclusionLine: 'vector-line',
};

export function getAreaName(
  t: TFunction,
  {kind, name}: Pick<MapArea, 'kind' | 'name'>,
): string {
  return name.trim() || t(`areas.kinds.${kind}`);
}

/** The enclosed area, or a line's length. */
export function formatAreaSize(
  formatter: Formatter,
  {kind, corners}: AreaOutline,
): string {
  return isClosedKind(kind)
    ? formatter.formatArea(getEnclosedAreaM2(corners))
    : formatter.formatDistance(getPathLengthM(corners));
}
