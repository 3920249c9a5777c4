import type {DeviceServices} from '../connection';
import type {CoreServices} from '../core';
import type {DepthMapServices} from '../depthMap';
import type {SonarServices} from '../sonar';
import {isSourceLive} from '../sonar/sonarSource';
import {AutopilotService} from './AutopilotService';
import {BoatControlService} from './BoatControlService';
import {ChartService} from './ChartService';
import {CorrectionService} from './CorrectionService';
import {CrossedWater} from './CrossedWater';
import {DrivingService} from './DrivingService';
import {HomeService} from './HomeService';
import {MissionService} from './MissionService';
import {monitorBatteries} from './monitorBatteries';
import {raiseBoatAlerts} from './raiseBoatAlerts';
import {raiseHazardAlerts} from './raiseHazardAlerts';
import {RangeService} from './RangeService';
import {recordBaitDrops} from './recordBaitDrops';
import {reportTripEnds} from './reportTripEnds';
import {shareBoatLink} from './shareBoatLink';
import {sendHomeToBoat} from './sendHomeToBoat';
import {SurveyRecorder} from './SurveyRecorder';
import {SurveyStorage} from './SurveyStorage';

export interface BoatServices {
  autopilot: AutopilotService;
  boatControls: BoatControlService;
  charts: ChartService;
  corrections: CorrectionService;
  driving: DrivingService;
  home: HomeService;
  missions: MissionService;
  range: RangeService;
  surveys: SurveyStorage;
}

export function createBoatServices(
  dependencies: CoreServices &
    DeviceServices &
    SonarServices &
    DepthMapServices,
): BoatServices {
  const {connections, sonar} = dependencies;
  const autopilot = new AutopilotService(dependencies);
  const driving = new DrivingService({...dependencies, autopilot});
  const home = new HomeService({...dependencies, driving});
  const boatControls = new BoatControlService({connections, driving});
  const range = new RangeService({...dependencies, autopilot, driving});
  const charts = new ChartService(dependencies);
  const surveys = new SurveyStorage(dependencies);
  const withBoat = {...dependencies, autopilot, driving, home};
  new SurveyRecorder({...withBoat, surveys});
  raiseBoatAlerts(withBoat);
  raiseHazardAlerts({...withBoat, charts});
  recordBaitDrops({...withBoat, boatControls});
  reportTripEnds(withBoat);
  shareBoatLink(withBoat);
  sendHomeToBoat(withBoat);
  monitorBatteries(dependencies);
  return {
    autopilot,
    boatControls,
    charts,
    corrections: new CorrectionService({...dependencies, boatControls}),
    driving,
    home,
    range,
    surveys,
    missions: new MissionService({
      autopilot,
      charts,
      connections,
      crossedWater: new CrossedWater(withBoat),
      home,
      range,
      canRecord: () => isSourceLive(sonar.store.getState().source),
    }),
  };
}
