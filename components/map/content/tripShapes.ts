import type {MapShapes} from '../../../adapters/map';
import type {AcceptedPlan} from '../../../models/missionPlan';
import type {MapColors} from '../../../stylesheets/mapColors';
import {createCasedLine, createLine} from './shapes';

/** The whole path of a plan. Dashes mark the unsurveyed parts, so that they show in the night theme too. */
export function createTripShapes(
  {mission, stretches}: AcceptedPlan,
  colors: MapColors,
): MapShapes {
  const {waypoints, kind, turnIndex = waypoints.length - 1} = mission;
  const widthDp = kind === 'survey' ? 2 : 4;
  const color = colors.route;
  const gapStyle = {color: colors.outline, widthDp: 0.6 * widthDp, dashDp: 7};
  const [wayOut, wayBack] = [
    waypoints.slice(0, turnIndex + 1),
    waypoints.slice(turnIndex),
  ];
  return {
    polygons: [],
    lines: [
      ...createCasedLine('trip/back', wayBack, {color, widthDp: 2}, colors),
      ...createCasedLine('trip/out', wayOut, {color, widthDp}, colors),
      // Each lies on a solid line, or the dashes of the way back would fill the gaps of the way out.
      ...stretches.flatMap(({positions}, index) => [
        createLine(`trip/stretch/${index}/base`, positions, {
          color,
          widthDp: gapStyle.widthDp,
        }),
        createLine(`trip/stretch/${index}`, positions, gapStyle),
      ]),
    ],
  };
}
