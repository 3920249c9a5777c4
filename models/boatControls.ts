import {getFeatureAccess, hasCapability, type DeviceInfo} from './device';

export interface BoatControls {
  hopperCount: number;
  hasGps: boolean;
  hasJoystick: boolean;
  hasLights: boolean;
  hasArming: boolean;
  /** True for a locked Autopilot too. */
  hasAutopilot: boolean;
  /** The boat can drive hoppers and lights, but the user has not said where they are wired. */
  needsOutputSetup: boolean;
}

/** Shown, disabled, while there is no boat. */
const TYPICAL_CONTROLS: BoatControls = {
  hopperCount: 1,
  hasGps: true,
  hasJoystick: true,
  hasLights: true,
  hasArming: false,
  hasAutopilot: true,
  needsOutputSetup: false,
};

export function getBoatControls(device: DeviceInfo | undefined): BoatControls {
  if (!device) {
    return TYPICAL_CONTROLS;
  }
  const hopperCount = hasCapability(device, 'hopper') ? device.hopperCount : 0;
  const hasLights = hasCapability(device, 'lights');
  return {
    hopperCount,
    hasGps: hasCapability(device, 'gps'),
    hasJoystick: hasCapability(device, 'joystick'),
    hasLights,
    hasArming: hasCapability(device, 'arming'),
    hasAutopilot: getFeatureAccess(device, 'autopilot') !== 'unsupported',
    needsOutputSetup:
      hasCapability(device, 'outputChannels') &&
      hopperCount === 0 &&
      !hasLights,
  };
}
