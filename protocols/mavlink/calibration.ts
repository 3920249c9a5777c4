import {clamp} from '../../models/math';
import {AXIS_SCALE} from './constants';
import type {ParameterReader} from './Parameters';

const MAP_PARAMETERS = ['RCMAP_THROTTLE', 'RCMAP_ROLL'];
const SUFFIXES = ['MIN', 'MAX', 'TRIM', 'DZ', 'REVERSED'];

/** The radio calibration of one input channel, through which the boat also reads MANUAL_CONTROL. */
interface ChannelCalibration {
  minUs: number;
  maxUs: number;
  trimUs: number;
  deadZoneUs: number;
  isReversed: boolean;
}

export interface Calibration {
  throttle: ChannelCalibration;
  steering: ChannelCalibration;
}

function getChannelParameterNames(
  parameters: ParameterReader,
  mapParameter: string,
): string[] {
  const channel = parameters.get(mapParameter);
  return channel === null ? [] : SUFFIXES.map(name => `RC${channel}_${name}`);
}

export function getCalibrationParameterNames(
  parameters: ParameterReader,
): string[] {
  return MAP_PARAMETERS.flatMap(name => [
    name,
    ...getChannelParameterNames(parameters, name),
  ]);
}

/** Null until every parameter has been read. */
export function getCalibration(
  parameters: ParameterReader,
): Calibration | null {
  const names = getCalibrationParameterNames(parameters);
  if (names.some(name => parameters.get(name) === null)) {
    return null;
  }
  const [throttle, steering] = MAP_PARAMETERS.map(mapParameter => {
    const [minUs, maxUs, trimUs, deadZoneUs, reversed] =
      getChannelParameterNames(parameters, mapParameter).map(
        name => parameters.get(name) ?? 0,
      );
    return {minUs, maxUs, trimUs, deadZoneUs, isReversed: reversed !== 0};
  });
  return {throttle, steering};
}

/**
 * The MANUAL_CONTROL axis that the boat reads as `value`, in [-1, 1]. The boat spreads the axis from the channel's minimum
 * to its maximum, but measures the result from its trim.
 */
export function toAxis(
  value: number,
  {minUs, maxUs, trimUs, deadZoneUs, isReversed}: ChannelCalibration,
): number {
  const deflection = clamp(isReversed ? -value : value, -1, 1);
  const startUs = trimUs + Math.sign(deflection) * deadZoneUs;
  const endUs = deflection > 0 ? maxUs : minUs;
  const pulseUs = Math.round(
    startUs + Math.abs(deflection) * (endUs - startUs),
  );
  // Rounded up, because the boat truncates the pulse.
  const offset = Math.ceil(
    (2 * AXIS_SCALE * (pulseUs - minUs)) / (maxUs - minUs),
  );
  return clamp(offset - AXIS_SCALE, -AXIS_SCALE, AXIS_SCALE);
}
