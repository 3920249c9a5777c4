import {ORIENTATION_DOWN} from './constants';
import type {Message} from './messages';

export interface DepthReading {
  source: 'WATER_DEPTH' | 'DISTANCE_SENSOR';
  sensorId: number;
  depthM: number | null;
  tempC: number | null;
}

/** Null for a message that is not from a sounder. */
export function getDepthReading(message: Message): DepthReading | null {
  if (message.name === 'WATER_DEPTH') {
    const {id, healthy, distance, temperature} = message;
    const hasDepth = healthy !== 0 && distance > 0 && Number.isFinite(distance);
    // A sounder without a thermometer reports 0.
    const hasTemperature = temperature !== 0 && Number.isFinite(temperature);
    return {
      source: message.name,
      sensorId: id,
      depthM: hasDepth ? distance : null,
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
    return {
      source: message.name,
      sensorId: id,
      depthM: hasDepth ? distanceCm / 100 : null,
      tempC: null,
    };
  }
  return null;
}
