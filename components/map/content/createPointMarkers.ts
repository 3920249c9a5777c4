import type {Position} from '../../../models/position';
import type {MapMarker} from './mapMarker';

interface Options {
  getLabel(number: number): string;
  selectedIndex?: number | null;
  onPress?(index: number): void;
}

/** Numbered markers for the waypoints of a route or the corners of an area. */
export function createPointMarkers(
  points: readonly Position[],
  {getLabel, selectedIndex, onPress}: Options,
): MapMarker[] {
  return points.map((position, index) => ({
    id: `point/${index}`,
    kind: index === selectedIndex ? 'selectedWaypoint' : 'waypoint',
    position,
    badge: String(index + 1),
    accessibilityLabel: getLabel(index + 1),
    onPress: onPress && (() => onPress(index)),
  }));
}

export function createCursorMarker(
  position: Position,
  accessibilityLabel: string,
): MapMarker {
  return {id: 'cursor', kind: 'cursor', position, accessibilityLabel};
}
