import type {Position} from '../../models/position';
import type {BottomType} from '../../models/spot';
import {LAKE_PROJECTION, LANDMARKS} from '../simulators/lake/lake';
import {createIslandLap, createPasses, createShoreLap} from './samplePaths';
import type {SampleScan} from './writeSampleScan';

export const SAMPLE_WATER_NAME = 'Heron Lake';

interface SampleSpot {
  name: string;
  position: Position;
  bottomType: BottomType;
  notes: string;
  ageDays: number;
}

export const SAMPLE_SPOTS: SampleSpot[] = [
  {
    name: 'Gravel bar',
    position: LANDMARKS.gravelBar,
    bottomType: 'gravel',
    notes: 'Clean top, about a rod length wide. Best at first light.',
    ageDays: 2,
  },
  {
    name: 'Drop-off',
    position: LANDMARKS.dropOff,
    bottomType: 'clay',
    notes: 'Fish patrol the foot of the slope in the afternoon.',
    ageDays: 9,
  },
  {
    name: 'Weed edge',
    position: LANDMARKS.weedBed,
    bottomType: 'weed',
    notes: 'Use a pop-up.',
    ageDays: 23,
  },
  {
    name: 'Silt hole',
    position: LANDMARKS.siltBed,
    bottomType: 'silt',
    notes: 'Bloodworm. Worth a rod in cold weather.',
    ageDays: 37,
  },
  {
    name: 'Behind the island',
    position: LANDMARKS.behindIsland,
    bottomType: 'sand',
    notes: 'Go round the west side.',
    ageDays: 58,
  },
  {
    name: 'Sunken tree',
    position: LAKE_PROJECTION.unproject({x: -150, y: -48}),
    bottomType: 'snag',
    notes: '',
    ageDays: 58,
  },
];

/** Each stop is the name of a sample spot, or a plain waypoint. */
export const SAMPLE_ROUTES: {name: string; stops: (string | Position)[]}[] = [
  {
    name: 'Round the island',
    stops: [
      LAKE_PROJECTION.unproject({x: 25, y: -70}),
      LAKE_PROJECTION.unproject({x: 40, y: -5}),
      LAKE_PROJECTION.unproject({x: 80, y: 18}),
      'Behind the island',
    ],
  },
  {name: 'Evening baiting', stops: ['Weed edge', 'Gravel bar', 'Drop-off']},
];

/** A date `ageDays` ago, at `hour` local time. */
export function getPastDate(ageDays: number, hour: number): string {
  const date = new Date();
  date.setDate(date.getDate() - ageDays);
  date.setHours(hour, (7 * ageDays) % 60, 0, 0);
  return date.toISOString();
}

export function createSampleScans(): SampleScan[] {
  const depthsOnly = {pingRateHz: 1, echoSampleCount: 0};
  const fullEchoes = {pingRateHz: 12, echoSampleCount: 480};
  return [
    {
      name: 'Whole lake',
      startedAt: getPastDate(58, 9),
      levelM: 0,
      // The gap leaves a strip of estimated depths.
      path: [...createPasses(-189, -110, 14), ...createPasses(-77, 200, 14)],
      ...depthsOnly,
    },
    {
      name: 'Margins',
      startedAt: getPastDate(57, 16),
      levelM: 0,
      path: createShoreLap(),
      ...depthsOnly,
    },
    {
      name: 'Island margin',
      startedAt: getPastDate(37, 11),
      levelM: -0.2,
      path: createIslandLap(),
      ...depthsOnly,
    },
    {
      name: 'South swim',
      startedAt: getPastDate(23, 8),
      levelM: 0,
      path: createPasses(-98, 30, 14, 60),
      pingRateHz: 3,
      echoSampleCount: 240,
    },
    {
      name: 'Bar line after rain',
      startedAt: getPastDate(9, 17),
      levelM: 0.3,
      path: [
        {x: -46, y: -120},
        {x: -14, y: 30},
      ],
      ...fullEchoes,
    },
    {
      name: 'Bar line',
      startedAt: getPastDate(2, 7),
      levelM: 0,
      path: [
        {x: -50, y: -118},
        {x: -12, y: 34},
      ],
      ...fullEchoes,
    },
  ];
}
