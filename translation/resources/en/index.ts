import {alerts} from './alerts';
import {areas} from './areas';
import {autopilot} from './autopilot';
import {background} from './background';
import {boatCheck} from './boatCheck';
import {casting} from './casting';
import {catches} from './catches';
import {common} from './common';
import {deviceless} from './deviceless';
import {devices} from './devices';
import {firmware} from './firmware';
import {importFormats} from './importFormats';
import {live} from './live';
import {map} from './map';
import {playback} from './playback';
import {profile} from './profile';
import {records} from './records';
import {rods} from './rods';
import {ruler} from './ruler';
import {settings} from './settings';
import {sharing} from './sharing';
import {sonar} from './sonar';
import {terrain} from './terrain';
import {transfer} from './transfer';

export const en = {
  alerts,
  areas,
  autopilot,
  background,
  boatCheck,
  casting,
  catches,
  common,
  deviceless,
  devices,
  firmware,
  importFormats,
  live,
  map,
  playback,
  profile,
  records,
  rods,
  ruler,
  settings,
  sharing,
  sonar,
  terrain,
  transfer,
};

export type Translation = typeof en;
