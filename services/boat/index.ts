import type {DeviceServices} from '../connection';
import type {CoreServices} from '../core';
import type {SonarServices} from '../sonar';
import {isSourceLive} from '../sonar/sonarSource';
import {AutopilotService} from './AutopilotService';
import {BoatControlService} from './BoatControlService';
import {CorrectionService} from './CorrectionService';
import {DrivingService} from './DrivingService';
import {HomeService} from './HomeService';
import {keepAwakeUnderWay} from './keepAwakeUnderWay';
import {MissionService} from './MissionService';
import {monitorBatteries} from './monitorBatteries';
import {raiseBoatAlerts} from './raiseBoatAlerts';
import {RangeService} from './RangeService';
import {recordBaitDrops} from './recordBaitDrops';
import {reportTripEnds} from './reportTripEnds';
import {shareBoatLink} from './shareBoatLink';
import {sendHomeToBoat} from './sendHomeToBoat';
import {SurveyRecorder} from './SurveyRecorder';

export interface BoatServices {
  autopilot: AutopilotService;
  boatControls: BoatControlService;
  corrections: CorrectionService;
  driving: DrivingService;
  home: HomeService;
  missions: MissionService;
  range: RangeService;
}

export function createBoatServices(
  dependencies: CoreServices & DeviceServices & SonarServices,
): BoatServices {
  const {connections, sonar} = dependencies;
  const autopilot = new AutopilotService(dependencies);
  const driving = new DrivingService({...dependencies, autopilot});
  const home = new HomeService({...dependencies, driving});
  const boatControls = new BoatControlService({connections, driving});
  const range = new RangeService({...dependencies, driving});
  const withBoat = {...dependencies, autopilot, driving, home};
  new SurveyRecorder(withBoat);
  keepAwakeUnderWay(withBoat);
  raiseBoatAlerts(withBoat);
  recordBaitDrops({...withBoat, boatControls});
  reportTripEnds(withBoat);
  shareBoatLink(withBoat);
  sendHomeToBoat(withBoat);
  monitorBatteries(dependencies);
  return {
    autopilot,
    boatControls,
    corrections: new CorrectionService({...dependencies, boatControls}),
    driving,
    home,
    range,
    missions: new MissionService({
      autopilot,
      connections,
      home,
      canRecord: () => isSourceLive(sonar.store.getState().source),
    }),
  };
}
