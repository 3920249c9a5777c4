import type {CoreServices} from '../core';
import {OnlineMapService} from './OnlineMapService';

export interface MapServices {
  onlineMap: OnlineMapService;
}

export function createMapServices(dependencies: CoreServices): MapServices {
  return {onlineMap: new OnlineMapService(dependencies)};
}
