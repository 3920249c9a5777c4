import type {SimulationContext} from '../SimulatedDevice';
import {ArduPilotBoat} from './ardupilot/ArduPilotBoat';
import {KoggerSonar} from './KoggerSonar';
import {DEEPER, NMEA_GATEWAY, NmeaSounder} from './NmeaSounder';
import {SonarCarrier} from './SonarCarrier';

export interface HardwareDevices {
  ardupilotBoat: ArduPilotBoat;
  deeperSonar: NmeaSounder;
  nmeaSounder: NmeaSounder;
  koggerSonar: KoggerSonar;
}

/** The third-party devices, each at the default address of its preset. */
export function createHardwareDevices(
  context: SimulationContext,
): HardwareDevices {
  const ardupilotBoat = new ArduPilotBoat(context);
  return {
    ardupilotBoat,
    deeperSonar: new NmeaSounder(
      DEEPER,
      new SonarCarrier(ardupilotBoat),
      context,
    ),
    nmeaSounder: new NmeaSounder(
      NMEA_GATEWAY,
      new SonarCarrier(ardupilotBoat),
      context,
    ),
    koggerSonar: new KoggerSonar(new SonarCarrier(ardupilotBoat), context),
  };
}
