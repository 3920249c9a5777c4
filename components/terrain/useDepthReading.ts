import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {createProjection, type Point} from '../../models/geometry';
import {containsPosition, type AreaOutline} from '../../models/mapArea';
import type {Position} from '../../models/position';
import {pickBottom} from '../../services/terrain/rayCasting';
import {
  unprojectPoint,
  type TerrainView,
} from '../../services/terrain/terrainCamera';
import type {MapMarker} from '../map/content/mapMarker';
import {useFormatter} from '../generic/hooks/useFormatter';
import type {DepthMapView} from '../queries/useDepthMap';

interface DepthReading {
  /** Null before the first tap. */
  text: string | null;
  marker: MapMarker | null;
  readDepth(view: TerrainView, screenPoint: Point): void;
}

function isOnLand(areas: readonly AreaOutline[], position: Position): boolean {
  const shorelines = areas.filter(area => area.kind === 'shoreline');
  return (
    areas.some(
      area => area.kind === 'island' && containsPosition(area, position),
    ) ||
    (shorelines.length > 0 &&
      !shorelines.some(area => containsPosition(area, position)))
  );
}

/** The depth at the tapped bottom, as a tap on the flat map reads it. */
export function useDepthReading(
  depthMap: DepthMapView,
  origin: Position,
  areas: readonly AreaOutline[],
): DepthReading {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const [target, setTarget] = useState<Position | 'land' | 'unsurveyed' | null>(
    null,
  );
  const position = typeof target === 'string' ? null : target;
  const depth = position && depthMap.getDepth(position);
  const depthText = depth && formatter.formatDepth(depth.depthM);
  const text = depth
    ? t(
        depth.isMeasured
          ? 'map.card.depthReading'
          : 'map.card.estimatedReading',
        {depth: depthText},
      )
    : t(target === 'land' ? 'terrain.land' : 'map.card.notSurveyed');
  return {
    text: target && text,
    marker: useMemo(
      () =>
        position && {
          id: 'cursor',
          kind: 'cursor',
          position,
          caption: depthText ?? undefined,
          accessibilityLabel: text,
        },
      [position, depthText, text],
    ),
    readDepth(view, screenPoint) {
      const {unproject} = createProjection(origin);
      if (isOnLand(areas, unproject(unprojectPoint(view, screenPoint, 0)))) {
        setTarget('land');
      } else {
        const point = pickBottom(view, screenPoint);
        setTarget(point ? unproject(point) : 'unsurveyed');
      }
    },
  };
}
