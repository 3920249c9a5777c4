import type {Position} from '../../models/position';
import type {MapMarker} from '../map/content/mapMarker';

export function createNamedMarkers(
  kind: MapMarker['kind'],
  records: (Position & {name: string} & Pick<MapMarker, 'bottomType'>)[],
): MapMarker[] {
  return records.map(({name, lat, lon, bottomType}, index) => ({
    id: `${kind}/${index}`,
    kind,
    position: {lat, lon},
    bottomType,
    caption: name,
    accessibilityLabel: name,
  }));
}
