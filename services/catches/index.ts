import type {BoatServices} from '../boat';
import type {DeviceServices} from '../connection';
import type {CoreServices} from '../core';
import type {DepthMapServices} from '../depthMap';
import type {RodServices} from '../rods';
import type {SonarServices} from '../sonar';
import {CatchLog} from './CatchLog';
import {PhotoLibrary} from './PhotoLibrary';
import {recordWaterTemperature} from './recordWaterTemperature';
import {reportVisitActivity} from './reportVisitActivity';
import {VisitService} from './VisitService';

export interface CatchServices {
  catchLog: CatchLog;
  photoLibrary: PhotoLibrary;
  visits: VisitService;
}

export function createCatchServices(
  services: CoreServices &
    DeviceServices &
    SonarServices &
    DepthMapServices &
    BoatServices &
    RodServices,
): CatchServices {
  const visits = new VisitService(services);
  const withVisits = {...services, visits};
  reportVisitActivity(withVisits);
  recordWaterTemperature(withVisits);
  return {
    catchLog: new CatchLog(withVisits),
    photoLibrary: new PhotoLibrary(services),
    visits,
  };
}
