import {
  type Capability,
  type Feature,
  getFeatureAccess,
  hasCapability,
} from '../../../models/device';
import type {Message} from '../../../protocols/leadline/messages';
import type {RequestType} from '../../../protocols/leadline/requestPolicies';
import {ACTIVATION_CODES, USED_ACTIVATION_CODE} from '../activationCodes';
import type {DeviceState} from './DeviceState';
import {refuseUnless} from './refuseUnless';

const MIN_UPDATE_BATTERY_PCT = 30;

export type CommandMessage = Message<Exclude<RequestType, 'hello'>>;

/** Abort needs no capability: every device accepts it. */
const REQUIRED_CAPABILITIES: Record<CommandMessage['type'], Capability | null> =
  {
    releaseHopper: 'hopper',
    setLights: 'lights',
    routeChunk: 'autopilot',
    routeSpeed: 'tripSpeed',
    go: 'autopilot',
    pause: 'autopilot',
    resume: 'autopilot',
    abort: null,
    activate: 'activation',
    firmwareBegin: 'firmwareUpdate',
    firmwareChunk: 'firmwareUpdate',
    firmwareCommit: 'firmwareUpdate',
  };

export function isCommand(message: Message): message is CommandMessage {
  return message.type in REQUIRED_CAPABILITIES;
}

function activateFeature(device: DeviceState, code: string): void {
  refuseUnless(code !== USED_ACTIVATION_CODE, 'codeUsed');
  const features = Object.keys(ACTIVATION_CODES) as Feature[];
  const feature = features.find(name => ACTIVATION_CODES[name] === code);
  refuseUnless(feature, 'invalidCode');
  device.updateInfo({
    entitlements: {...device.info.entitlements, [feature]: 'active'},
  });
}

function checkPreconditions(device: DeviceState, {type}: CommandMessage): void {
  const capability = REQUIRED_CAPABILITIES[type];
  if (capability) {
    refuseUnless(hasCapability(device.info, capability), 'unsupported');
  }
  if (capability === 'autopilot') {
    const access = getFeatureAccess(device.info, 'autopilot');
    refuseUnless(access === 'active', 'locked');
  }
  if (type === 'go' || type === 'resume') {
    refuseUnless(device.getStatus().lat !== null, 'noFix');
  }
  if (type === 'firmwareBegin') {
    const {batteryPct} = device.getStatus();
    refuseUnless(!device.boat.autopilot.isActive, 'busy');
    refuseUnless(
      batteryPct.every(pct => pct === null || pct >= MIN_UPDATE_BATTERY_PCT),
      'lowBattery',
    );
  }
}

/** Throws a `Refusal` if the device declines `command`. */
export function executeCommand(
  device: DeviceState,
  command: CommandMessage,
): void {
  checkPreconditions(device, command);
  const {boat, firmware} = device;
  switch (command.type) {
    case 'releaseHopper':
      return boat.releaseHopper(command.hopperIndex);
    case 'setLights':
      boat.lightsOn = command.lightsOn;
      return;
    case 'routeChunk': {
      const waypoints = boat.autopilot.storeChunk(command);
      if (waypoints) {
        device.receivedCommands.push({type: 'uploadRoute', waypoints});
      }
      return;
    }
    case 'routeSpeed':
      return boat.autopilot.storeSpeed(command.speedMps);
    case 'go':
      boat.autopilot.start();
      return boat.stopMotors();
    case 'pause':
      boat.autopilot.pause();
      return boat.stopMotors();
    case 'resume':
      boat.autopilot.resume();
      return boat.stopMotors();
    case 'abort':
      boat.autopilot.abort();
      return boat.stopMotors();
    case 'activate':
      return activateFeature(device, command.code);
    case 'firmwareBegin':
      return firmware.begin(command);
    case 'firmwareChunk':
      return firmware.writeChunk(command);
    case 'firmwareCommit':
      device.updateInfo({firmware: firmware.commit().version});
      return;
  }
}
