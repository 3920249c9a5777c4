import type {BoatServices} from '../../boat';
import type {DeviceServices} from '../../connection';
import type {CoreServices} from '../../core';
import type {DepthMapServices} from '../../depthMap';
import type {FirmwareServices} from '../../firmware';
import type {OperationServices} from '../../operations';
import type {RodServices} from '../../rods';
import type {SonarServices} from '../../sonar';
import type {Workspace} from '../Workspace';

export type BackupDependencies = CoreServices &
  DeviceServices &
  SonarServices &
  BoatServices &
  RodServices &
  FirmwareServices &
  OperationServices &
  DepthMapServices & {workspace: Workspace};
