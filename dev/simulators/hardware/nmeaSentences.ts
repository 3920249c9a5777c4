import type {Position} from '../../../models/position';
import {FEET_PER_METRE} from '../../../models/units';
import {
  formatSentence,
  METRES_PER_FATHOM,
  MPS_PER_KNOT,
} from '../../../protocols/nmea/sentence';
import type {BoatPhysics} from '../BoatPhysics';
import {getBottom, WATER_TEMPERATURE_C} from '../lake/lake';

export interface SounderState {
  physics: BoatPhysics;
  /** The reported position; null without a fix. */
  fix: Position | null;
}

const GATEWAY_TRANSDUCER_OFFSET_M = 0.2;

function formatCoordinate(degrees: number, degreeDigitCount: number): string {
  const wholeDegrees = Math.floor(degrees);
  const minutes = ((degrees - wholeDegrees) * 60).toFixed(5).padStart(8, '0');
  return String(wholeDegrees).padStart(degreeDigitCount, '0') + minutes;
}

/** The lake is north and east of 0,0. */
function formatPosition({fix}: SounderState): string {
  return fix
    ? `${formatCoordinate(fix.lat, 2)},N,${formatCoordinate(fix.lon, 3)},E`
    : ',,,';
}

function formatTime(date: Date): string {
  return date.toISOString().slice(11, 19).replaceAll(':', '');
}

function formatDate(date: Date): string {
  return date.toISOString().slice(2, 10).split('-').reverse().join('');
}

function formatDbt(depthM: number): string {
  const feet = (depthM * FEET_PER_METRE).toFixed(2);
  const fathoms = (depthM / METRES_PER_FATHOM).toFixed(2);
  return `SDDBT,${feet},f,${depthM.toFixed(2)},M,${fathoms},F`;
}

/** One second of a Deeper's output, in its order. Its DBT has no checksum. */
export function createDeeperSentences(state: SounderState): string {
  const {physics} = state;
  const hasFix = state.fix !== null;
  const date = new Date();
  const position = formatPosition(state);
  const course = physics.headingDeg.toFixed(1);
  const knots = Math.abs(physics.speedMps / MPS_PER_KNOT).toFixed(2);
  return [
    formatSentence(`GPGSA,A,${hasFix ? 3 : 1},,,,,,,,,,,,,1.6,0.9,1.3`),
    formatSentence(
      `GNRMC,${formatTime(date)},${hasFix ? 'A' : 'V'},${position},${knots},${course},${formatDate(date)},,`,
    ),
    formatSentence(`GNVTG,${course},T,,M,${knots},N,,K`),
    formatSentence(
      `GNGGA,${formatTime(date)},${position},${hasFix ? '1,11' : '0,02'},0.9,32.0,M,,M,,`,
    ),
    `$${formatDbt(getBottom(physics.position).depthM)}\r\n`,
    formatSentence(`YXMTW,${WATER_TEMPERATURE_C},C`),
  ].join('');
}

/** One second of a plotter's output: GLL alone for position, and each depth twice. */
export function createGatewaySentences(state: SounderState): string {
  const depthM =
    getBottom(state.physics.position).depthM - GATEWAY_TRANSDUCER_OFFSET_M;
  return [
    `IIGLL,${formatPosition(state)},${formatTime(new Date())},${state.fix ? 'A' : 'V'}`,
    formatDbt(depthM),
    `SDDPT,${depthM.toFixed(2)},${GATEWAY_TRANSDUCER_OFFSET_M},`,
    `SDMTW,${WATER_TEMPERATURE_C},C`,
  ]
    .map(formatSentence)
    .join('');
}
