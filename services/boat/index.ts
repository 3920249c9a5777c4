import type {DeviceServices} from '../connection';
import type {CoreServices} from '../core';
import type {SonarServices} from '../sonar';
import {isSourceLive} from '../sonar/sonarSource';
import {AutopilotService} from './AutopilotService';
import {BoatControlService} from './BoatControlService';
import {BoatSession} from './BoatSession';
import {DrivingService} from './DrivingService';
import {HomeService} from './HomeService';
import {MissionService} from './MissionService';
import {monitorBatteries} from './monitorBatteries';
import {recordSurveys} from './recordSurveys';

export interface BoatServices {
  autopilot: AutopilotService;
  boatControls: BoatControlService;
  boatSession: BoatSession;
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
  recordSurveys({...dependencies, autopilot});
  monitorBatteries(dependencies);
  return {
    autopilot,
    boatControls: new BoatControlService({connections, driving}),
    boatSession: new BoatSession({...dependencies, autopilot, driving, home}),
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
