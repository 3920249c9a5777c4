import {toValidReading} from '../../models/readingLimits';
import {ORIENTATION_DOWN} from './constants';
import type {Message} from './messages';

/** The depth limit that the Boat check sets. A reading beyond it is noise. */
export const SOUNDER_RANGE_M = 100;

export interface DepthReading {
  source: 'WATER_DEPTH' | 'DISTANCE_SENSOR';
  sensorId: number;
  depthM: number | null;
  tempC: number | null;
  /** The boat's depth limit, when the sounder measured more. */
  exceededLimitM?: number;
}

/** Null for a message that is not from a sounder. */
export function getDepthReading(message: Message): DepthReading | null {
  if (message.name === 'WATER_DEPTH') {
    const {id, healthy, distance, temperature} = message;
    // A sounder without a thermometer reports 0.
    const hasTemperature = temperature !== 0 && Number.isFinite(temperature);
    return {
      source: message.name,
      sensorId: id,
      depthM: healthy === 0 ? null : toValidReading('depthM', distance),
      tempC: hasTemperature ? temperature : null,
    };
  }
  if (
    message.name === 'DISTANCE_SENSOR' &&
    message.orientation === ORIENTATION_DOWN
  ) {
    const {id, currentDistance: distanceCm, minDistance, maxDistance} = message;
    const hasDepth =
      distanceCm > 0 && distanceCm >= minDistance && distanceCm <= maxDistance;
    const isBeyondLimit =
      distanceCm > maxDistance && maxDistance < SOUNDER_RANGE_M * 100;
    return {
      source: message.name,
      sensorId: id,
      depthM: hasDepth ? distanceCm / 100 : null,
      tempC: null,
      ...(isBeyondLimit && {exceededLimitM: maxDistance / 100}),
    };
  }
  return null;
}
