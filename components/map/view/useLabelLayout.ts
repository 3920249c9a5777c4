import {useMemo} from 'react';

import type {MapShapes} from '../../../adapters/map';
import {useFormatter} from '../../generic/hooks/useFormatter';
import {formatLevel} from '../content/formatLevel';
import type {DepthOverlay} from '../content/useDepthOverlay';
import {
  layOutLabels,
  type LabelContent,
  type LabelLayout,
} from './layOutLabels';
import type {LabelView} from './pickContourLabels';

interface Content extends Omit<LabelContent, 'routeLines' | 'contours'> {
  overlay: DepthOverlay | null;
  route: MapShapes;
}

export function useLabelLayout(
  {
    markers,
    numericLabels,
    toolShape,
    controlBoxes,
    hasCrosshair,
    overlay,
    route,
  }: Content,
  {camera, size, freeArea}: LabelView,
): LabelLayout {
  const formatter = useFormatter();
  return useMemo(() => {
    const contours = overlay && {
      layer: overlay.layer,
      formatLevel: (level: number) => formatLevel(level, formatter),
    };
    const routeLines = route.lines.map(line => line.points);
    return layOutLabels(
      {
        markers,
        numericLabels,
        routeLines,
        toolShape,
        controlBoxes,
        hasCrosshair,
        contours,
      },
      {camera, size, freeArea},
    );
  }, [
    markers,
    numericLabels,
    toolShape,
    controlBoxes,
    hasCrosshair,
    overlay,
    route,
    camera,
    size,
    freeArea,
    formatter,
  ]);
}
