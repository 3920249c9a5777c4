import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {isClosedKind} from '../../../models/mapArea';
import {
  toScreenOffset,
  type MapCamera,
  type Size,
} from '../../../models/mapCamera';
import type {OutlineProblem} from '../../../models/outlineProblem';
import type {Position} from '../../../models/position';
import {TOUCH_TARGET} from '../../../stylesheets';
import {useServices} from '../../generic/hooks/useServices';
import type {MapMarker} from '../../map/content/mapMarker';
import type {MapViewport} from '../../map/view/MapViewport';

const MIN_MARKER_SPACING_DP = 0.75 * TOUCH_TARGET;

export function getMidpoint(from: Position, to: Position): Position {
  return {lat: (from.lat + to.lat) / 2, lon: (from.lon + to.lon) / 2};
}

/** Returns a filter that passes each position in view that is clear of those it has passed before. */
function createSpacingFilter(
  camera: MapCamera,
  {width, height}: Size,
): (position: Position) => boolean {
  const passed: {x: number; y: number}[] = [];
  return position => {
    const {x, y} = toScreenOffset(camera, position);
    const isShown =
      Math.abs(x) < width / 2 + TOUCH_TARGET &&
      Math.abs(y) < height / 2 + TOUCH_TARGET &&
      passed.every(
        other => Math.hypot(other.x - x, other.y - y) >= MIN_MARKER_SPACING_DP,
      );
    if (isShown) {
      passed.push({x, y});
    }
    return isShown;
  };
}

/** The draft's corners, the midpoints that add one, and a crossing. Zooming in reveals those that do not fit. */
export function useCornerMarkers(
  viewport: MapViewport,
  problem: OutlineProblem | null,
): MapMarker[] {
  const {t} = useTranslation();
  const {areaEditor} = useServices();
  const {draft, selectedIndex, trace} = useStore(areaEditor.store);
  const camera = useStore(viewport.store, state => state.camera);
  const size = useStore(viewport.store, state => state.size);

  return useMemo(() => {
    if (!draft || trace || !camera || !size) {
      return [];
    }
    const {corners, kind} = draft;
    const claimSpace = createSpacingFilter(camera, size);
    if (selectedIndex !== null) {
      claimSpace(corners[selectedIndex]);
    }
    const isShown = corners.map(
      (corner, index) => index === selectedIndex || claimSpace(corner),
    );
    const markers: MapMarker[] = [];
    for (const [index, position] of corners.entries()) {
      if (!isShown[index]) {
        continue;
      }
      const isSelected = index === selectedIndex;
      markers.push({
        id: `corner/${index}`,
        kind: isSelected ? 'selectedCorner' : 'corner',
        position,
        accessibilityLabel: t('map.markers.corner', {number: index + 1}),
        onPress: () => areaEditor.selectCorner(isSelected ? null : index),
        onDrag: target => areaEditor.moveCorner(index, target),
      });
      const nextIndex = isClosedKind(kind)
        ? (index + 1) % corners.length
        : index + 1;
      const midpoint =
        isShown[nextIndex] && getMidpoint(position, corners[nextIndex]);
      if (midpoint && claimSpace(midpoint)) {
        const insertCorner = (target = midpoint): void =>
          areaEditor.insertCorner(index + 1, target);
        markers.push({
          id: `midpoint/${index}`,
          kind: 'midpoint',
          position: midpoint,
          accessibilityLabel: t('areas.corners.insertAfter', {
            number: index + 1,
          }),
          onPress: () => insertCorner(),
          onDrag: insertCorner,
        });
      }
    }
    if (problem?.reason === 'selfCrossing') {
      markers.push({
        id: 'crossing',
        kind: 'crossing',
        position: problem.position,
        accessibilityLabel: t('areas.crossing'),
        caption: t('areas.crossing'),
      });
    }
    return markers;
  }, [areaEditor, draft, trace, selectedIndex, problem, camera, size, t]);
}
