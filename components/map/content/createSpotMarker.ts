import type {TFunction} from 'i18next';

import type {Spot} from '../../../models/spot';
import type {Formatter} from '../../../translation/formatter';
import type {MapMarker} from './mapMarker';

export function createSpotMarker(
  spot: Spot,
  t: TFunction,
  formatter: Formatter,
): MapMarker {
  const {bottomType, depthM} = spot;
  const name = bottomType
    ? `${spot.name}, ${t(`records.spot.bottomTypes.${bottomType}`)}`
    : spot.name;
  return {
    id: `spot/${spot.id}`,
    kind: 'spot',
    position: spot,
    bottomType,
    caption: spot.name,
    accessibilityLabel:
      depthM === null
        ? name
        : t('map.markers.spot', {name, depth: formatter.formatDepth(depthM)}),
  };
}
