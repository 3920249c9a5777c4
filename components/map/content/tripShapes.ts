import type {MapShapes} from '../../../adapters/map';
import type {AcceptedPlan} from '../../../models/missionPlan';
import type {Position} from '../../../models/position';
import type {MapColors} from '../../../stylesheets/mapColors';
import {createCasedLine, createLine} from './shapes';

/** Dashes start at a line's first point, so those of the way back would fill the gaps of the way out. */
function orientNorthward(positions: readonly Position[]): readonly Position[] {
  const [first, last] = [positions[0], positions[positions.length - 1]];
  const isNorthward = (last.lat - first.lat || last.lon - first.lon) >= 0;
  return isNorthward ? positions : [...positions].reverse();
}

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
      ...stretches.map(({positions}, index) =>
        createLine(
          `trip/stretch/${index}`,
          orientNorthward(positions),
          gapStyle,
        ),
      ),
    ],
  };
}
