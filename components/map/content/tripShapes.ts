import type {MapLine, MapShapes} from '../../../adapters/map';
import {
  type AcceptedPlan,
  getStretchLengthM,
} from '../../../models/missionPlan';
import type {Position} from '../../../models/position';
import type {MapColors} from '../../../stylesheets/mapColors';
import {createCasedLine, createLine} from './shapes';

/** So much wider than the path that a stretch shorter than one dash still shows. */
const CAUTION_BAND_WIDTH_DP = 11;
const CAUTION_BORDER_WIDTH_DP = 1.5;
/** With a larger share of a survey unsurveyed, the bands would hide its passes. */
const MAX_BANDED_SURVEY_FRACTION = 0.25;

type LineStyle = Parameters<typeof createLine>[2];

/** Dashes start at a line's first point, so those of the way back would fill the gaps of the way out. */
function orientNorthward(positions: readonly Position[]): readonly Position[] {
  const [first, last] = [positions[0], positions[positions.length - 1]];
  const isNorthward = (last.lat - first.lat || last.lon - first.lon) >= 0;
  return isNorthward ? positions : [...positions].reverse();
}

/** From the lowest line up. Width and dashes carry the cue, so that it shows in the night theme too. */
function listStretchStyles(
  {mission, stretches, outboundLengthM}: AcceptedPlan,
  colors: MapColors,
): LineStyle[] {
  if (
    mission.kind === 'survey' &&
    getStretchLengthM(stretches) > MAX_BANDED_SURVEY_FRACTION * outboundLengthM
  ) {
    return [{color: colors.outline, widthDp: 1.2, dashDp: 7}];
  }
  return [
    {
      color: colors.onCaution,
      widthDp: CAUTION_BAND_WIDTH_DP + 2 * CAUTION_BORDER_WIDTH_DP,
    },
    {color: colors.caution, widthDp: CAUTION_BAND_WIDTH_DP},
    {color: colors.onCaution, widthDp: 2.5, dashDp: 5},
  ];
}

/** The whole path of a plan, with its unsurveyed stretches marked. */
export function createTripShapes(
  plan: AcceptedPlan,
  colors: MapColors,
): MapShapes {
  const {mission, stretches} = plan;
  const {waypoints, kind, turnIndex = waypoints.length - 1} = mission;
  const widthDp = kind === 'survey' ? 2 : 4;
  const color = colors.route;
  const [wayOut, wayBack] = [
    waypoints.slice(0, turnIndex + 1),
    waypoints.slice(turnIndex),
  ];
  // Ordered by style, so that adjacent stretches join into one band on either renderer.
  const stretchLines = listStretchStyles(plan, colors).flatMap(
    (style, styleIndex): MapLine[] =>
      stretches.map(({positions}, index) =>
        createLine(
          `trip/stretch/${index}/${styleIndex}`,
          orientNorthward(positions),
          style,
        ),
      ),
  );
  return {
    polygons: [],
    lines: [
      ...createCasedLine('trip/back', wayBack, {color, widthDp: 2}, colors),
      ...createCasedLine('trip/out', wayOut, {color, widthDp}, colors),
      ...stretchLines,
    ],
  };
}
