import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import type {MapShapes} from '../../../adapters/map';
import {NO_SHAPES} from '../../../adapters/mapContent';
import {createProjection, type Point} from '../../../models/geometry';
import {fromScreenOffset, type MapCamera} from '../../../models/mapCamera';
import {listRingRadiiM} from '../../../models/mapScale';
import type {Position} from '../../../models/position';
import {useFormatter} from '../../generic/hooks/useFormatter';
import type {MapMarker} from '../content/mapMarker';
import {createRingShapes} from '../content/shapes';
import {useMapColors} from '../useMapColors';
import type {NumericLabel} from './layOutLabels';

export interface HomeOptions {
  homePosition?: Position | null;
  onHomePress?(): void;
}

interface HomeContent {
  markers: MapMarker[];
  rings: MapShapes;
  numericLabels: NumericLabel[];
}

const NO_HOME: HomeContent = {markers: [], rings: NO_SHAPES, numericLabels: []};
/** Closer to the middle of the view than this, Home gives no useful direction for the ring labels. */
const MIN_LABEL_DIRECTION_M = 5;
/** A fitted route runs from Home through the middle of the view, so the labels turn away from it. */
const ROUTE_LABEL_OFFSET_RAD = Math.PI / 8;

/** Home's marker and range rings, which are labelled on the side that faces the middle of the view. */
export function useHomeContent(
  {homePosition, onHomePress}: HomeOptions,
  camera: MapCamera,
  freeArea: Point,
  hasRoute: boolean,
): HomeContent {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const colors = useMapColors();
  return useMemo(() => {
    if (!homePosition) {
      return NO_HOME;
    }
    const radiiM = listRingRadiiM(camera, formatter.units.distanceUnit);
    const {project, unproject} = createProjection(homePosition);
    const {x, y} = project(fromScreenOffset(camera, freeArea));
    const centreAngle =
      Math.hypot(x, y) < MIN_LABEL_DIRECTION_M ? Math.PI / 2 : Math.atan2(y, x);
    const angle = centreAngle - (hasRoute ? ROUTE_LABEL_OFFSET_RAD : 0);
    const numericLabels = radiiM.map((radiusM): NumericLabel => {
      const position = unproject({
        x: radiusM * Math.cos(angle),
        y: radiusM * Math.sin(angle),
      });
      return {kind: 'range', text: formatter.formatDistance(radiusM), position};
    });
    const marker: MapMarker = {
      id: 'home',
      kind: 'home',
      position: homePosition,
      accessibilityLabel: t('map.markers.home'),
      onPress: onHomePress,
    };
    const rings = createRingShapes(homePosition, radiiM, colors);
    return {markers: [marker], rings, numericLabels};
  }, [
    homePosition,
    onHomePress,
    camera,
    freeArea,
    hasRoute,
    colors,
    formatter,
    t,
  ]);
}
