// Prints the app's plan for a trip or a survey as JSON.
import {parseArgs} from 'node:util';

import {sum} from 'd3-array';

import type {
  Refusal,
  SurveyPartPlan,
  SurveyRequest,
  TripPlan,
} from '../../models/plan';
import {type Position, positionSchema} from '../../models/position';
import {parseDecimal} from '../../models/units';
import {Task} from '../../services/common/Task';
import {type Chart, createChart} from '../../services/planner/Chart';
import {planSurveyPart} from '../../services/planner/planSurveyPart';
import {planTrip} from '../../services/planner/planTrip';
import {buildDepthMap} from '../depthMap/buildDepthMap';
import {readScans} from '../depthMap/readScans';
import {readAreas, readSurveyArea} from '../planner/readGeoJson';
import {reportFailure} from './reportFailure';
import {resolveFile} from './resolveFile';

const USAGE =
  'Usage: npm run -s plan-path -- [SOUNDINGS...] [--areas AREAS.geojson] --from LAT,LON (--to LAT,LON | --survey AREA.geojson --spacing METRES)';
const MAX_WAYPOINT_COUNT = 250;
const MIN_SPACING_M = 0.5;

type PrintedPlan = Pick<
  TripPlan,
  'status' | 'waypoints' | 'lengthM' | 'unsurveyedLengthM'
>;

function parsePosition(option: string, text: string): Position {
  const [lat, lon, ...rest] = text.split(',').map(parseDecimal);
  const {data} = positionSchema.safeParse({lat, lon});
  if (!data || rest.length > 0) {
    throw new Error(`--${option} must be LAT,LON in degrees, got "${text}"`);
  }
  return data;
}

/** `parseArgs` would take a southern latitude for an option. */
function joinNegativeValues(args: string[]): string[] {
  const isNegative = (arg = ''): boolean => /^-[\d.]/.test(arg);
  return args.flatMap((arg, index) => {
    if (isNegative(arg)) {
      return [];
    }
    return isNegative(args[index + 1]) ? `${arg}=${args[index + 1]}` : arg;
  });
}

/** Joins the parts, each of which is one mission from the start and back to it. */
async function planWholeSurvey(
  chart: Chart,
  request: SurveyRequest,
): Promise<PrintedPlan | Refusal> {
  const parts: SurveyPartPlan[] = [];
  for (
    let last = parts.at(-1);
    last?.remainingPassCount !== 0;
    last = parts.at(-1)
  ) {
    const passes = last?.passes.map((pass, index) => ({
      ...pass,
      isRecorded:
        pass.isRecorded || parts[parts.length - 1].passIndexes.includes(index),
    }));
    const part = await planSurveyPart(chart, {...request, passes}, new Task());
    if (part.status === 'ok') {
      parts.push(part);
    } else if (last) {
      console.error(
        `${last.remainingPassCount} passes are left out: ${part.reason}`,
      );
      break;
    } else {
      return part;
    }
  }
  if (parts.length > 1) {
    const counts = parts.map(({waypoints}) => waypoints.length).join(', ');
    console.error(`${parts.length} parts, with ${counts} waypoints`);
  }
  return {
    status: 'ok',
    waypoints: [
      request.start,
      ...parts.flatMap(({waypoints}) => waypoints.slice(1)),
    ],
    lengthM: sum(parts, part => part.lengthM),
    unsurveyedLengthM: sum(parts, part => part.unsurveyedLengthM),
  };
}

async function createPlan(): Promise<PrintedPlan | Refusal> {
  const {positionals, values} = parseArgs({
    args: joinNegativeValues(process.argv.slice(2)),
    allowPositionals: true,
    options: {
      areas: {type: 'string'},
      from: {type: 'string'},
      to: {type: 'string'},
      survey: {type: 'string'},
      spacing: {type: 'string'},
    },
  });
  const {areas, from, to, survey, spacing} = values;
  if (!from || !to === !survey || !survey !== !spacing) {
    throw new Error(USAGE);
  }
  const start = parsePosition('from', from);
  const surveyArea = survey ? readSurveyArea(resolveFile(survey)) : null;
  const outlines = [
    ...(areas ? readAreas(resolveFile(areas)) : []),
    ...(surveyArea?.islands ?? []),
  ];
  const scans = await readScans(positionals.map(resolveFile));
  const {builder, map} = buildDepthMap(scans, undefined, outlines);
  const task = new Task();
  const chart = await createChart(
    {centre: start, areas: outlines, depthGrid: map && builder.getDepthGrid(0)},
    task,
  );
  const request = {start, maxWaypointCount: MAX_WAYPOINT_COUNT};
  if (!surveyArea) {
    return planTrip(
      chart,
      {...request, targets: [parsePosition('to', to!)]},
      task,
    );
  }

  const spacingM = parseDecimal(spacing!);
  if (spacingM === null || spacingM < MIN_SPACING_M) {
    throw new Error(
      `--spacing must be at least ${MIN_SPACING_M} m, got "${spacing}"`,
    );
  }
  const {outline} = surveyArea;
  return planWholeSurvey(chart, {...request, home: start, outline, spacingM});
}

async function printPlan(): Promise<void> {
  const plan = await createPlan();
  if (plan.status === 'blocked') {
    console.error(
      `${plan.reason} at ${plan.position.lat},${plan.position.lon}`,
    );
  }
  const {waypoints, lengthM, unsurveyedLengthM} =
    plan.status === 'ok'
      ? plan
      : {waypoints: [], lengthM: 0, unsurveyedLengthM: 0};
  console.log(
    JSON.stringify({
      status: plan.status,
      waypoints,
      lengthM,
      unsurveyedLengthM,
    }),
  );
}

printPlan().catch(reportFailure);
