import type {CoreServices} from '../core';
import {CompassService} from './CompassService';

export interface CastingServices {
  compass: CompassService;
}

export function createCastingServices({
  adapters,
  location,
}: CoreServices): CastingServices {
  return {compass: new CompassService(adapters, location)};
}
