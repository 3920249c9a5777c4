import type {Position} from '../../models/position';
import type {MapMarker} from '../map/content/mapMarker';

export function createNamedMarkers(
  kind: MapMarker['kind'],
  records: (Position & {name: string})[],
): MapMarker[] {
  return records.map(({name, lat, lon}, index) => ({
    id: `${kind}/${index}`,
    kind,
    position: {lat, lon},
    caption: name,
    accessibilityLabel: name,
  }));
}
