import type {DeviceServices} from '../connection';
import type {CoreServices} from '../core';
import type {SonarServices} from '../sonar';
import {isSourceLive} from '../sonar/sonarSource';
import {AutopilotService} from './AutopilotService';
import {BoatControlService} from './BoatControlService';
import {BoatSession} from './BoatSession';
import {CorrectionService} from './CorrectionService';
import {DrivingService} from './DrivingService';
import {HomeService} from './HomeService';
import {MissionService} from './MissionService';
import {monitorBatteries} from './monitorBatteries';
import {recordSurveys} from './recordSurveys';

export interface BoatServices {
  autopilot: AutopilotService;
  boatControls: BoatControlService;
  boatSession: BoatSession;
  corrections: CorrectionService;
  driving: DrivingService;
  home: HomeService;
  missions: MissionService;
}

export function createBoatServices(
  dependencies: CoreServices & DeviceServices & SonarServices,
): BoatServices {
  const {connections, sonar} = dependencies;
  // Created first, so that it has seen each status before the services that read its state.
  const autopilot = new AutopilotService(dependencies);
  const home = new HomeService({...dependencies, autopilot});
  const driving = new DrivingService({...dependencies, autopilot});
  const boatControls = new BoatControlService({connections, driving});
  recordSurveys({...dependencies, autopilot});
  monitorBatteries(dependencies);
  return {
    autopilot,
    boatControls,
    boatSession: new BoatSession({...dependencies, autopilot, driving, home}),
    corrections: new CorrectionService({...dependencies, boatControls}),
    driving,
    home,
    missions: new MissionService({
      autopilot,
      connections,
      home,
      canRecord: () => isSourceLive(sonar.store.getState().source),
    }),
  };
}
