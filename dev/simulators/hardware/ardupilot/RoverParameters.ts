export type ParameterValues = Record<string, number>;

const OUTPUT_COUNT = 16;
const FUNCTION_BY_SERVO = new Map([
  [1, 26],
  [3, 70],
]);
/** The firmware reads these once, at boot. */
const BOOT_PARAMETERS = ['BATT_MONITOR', 'BATT2_MONITOR', 'RNGFND1_TYPE'];

function createChannelParameters(): ParameterValues {
  const values: ParameterValues = {};
  for (let number = 1; number <= OUTPUT_COUNT; number++) {
    Object.assign(values, {
      [`RC${number}_MIN`]: 1100,
      [`RC${number}_MAX`]: 1900,
      [`RC${number}_TRIM`]: 1500,
      [`RC${number}_DZ`]: 30,
      [`RC${number}_REVERSED`]: 0,
      [`SERVO${number}_FUNCTION`]: FUNCTION_BY_SERVO.get(number) ?? 0,
      [`SERVO${number}_TRIM`]: 1500,
      [`RELAY${number}_FUNCTION`]: 0,
      [`RELAY${number}_PIN`]: -1,
    });
  }
  return values;
}

/** Two battery monitors, an NMEA sounder and the lights. */
const WIRING: ParameterValues = {
  BATT_MONITOR: 4,
  BATT2_MONITOR: 4,
  RNGFND1_TYPE: 17,
  RNGFND1_ORIENT: 25,
  RELAY1_FUNCTION: 1,
  RELAY1_PIN: 54,
};

/** The firmware's defaults, apart from the wiring. */
export const FACTORY_PARAMETERS: ParameterValues = {
  ...createChannelParameters(),
  ...WIRING,
  FRAME_CLASS: 1,
  MAV_GCS_SYSID: 255,
  FS_GCS_ENABLE: 0,
  FS_GCS_TIMEOUT: 5,
  FS_THR_ENABLE: 1,
  FS_TIMEOUT: 1.5,
  FS_ACTION: 2,
  FS_OPTIONS: 0,
  RCMAP_ROLL: 1,
  RCMAP_THROTTLE: 3,
  RC_OVERRIDE_TIME: 3,
  RC_OPTIONS: 32,
  MIS_RESTART: 0,
  MIS_DONE_BEHAVE: 0,
  BATT_CAPACITY: 3300,
  BATT_LOW_VOLT: 0,
  BATT_FS_LOW_ACT: 0,
  BATT2_CAPACITY: 3300,
  BATT2_LOW_VOLT: 0,
  BATT2_FS_LOW_ACT: 0,
  RNGFND1_MAX: 7,
  FENCE_ENABLE: 0,
  FENCE_RADIUS: 300,
  FENCE_ACTION: 1,
};

/** Values for which the Boat check has no finding. */
export function getCorrectedParameters(hasReceiver: boolean): ParameterValues {
  return {
    ...FACTORY_PARAMETERS,
    FRAME_CLASS: 2,
    FS_GCS_ENABLE: 1,
    FS_GCS_TIMEOUT: 2,
    FS_THR_ENABLE: Number(hasReceiver),
    FS_TIMEOUT: 1,
    FS_ACTION: 4,
    BATT_CAPACITY: 10_000,
    BATT_LOW_VOLT: 10.5,
    BATT_FS_LOW_ACT: 4,
    BATT2_CAPACITY: 10_000,
    BATT2_LOW_VOLT: 10.5,
    BATT2_FS_LOW_ACT: 4,
    RNGFND1_MAX: 100,
  };
}

/** Each name before 4.7, with the present name and the factor from its unit to the old one. */
const LEGACY_NAMES = new Map([
  ['SYSID_MYGCS', {name: 'MAV_GCS_SYSID', scale: 1}],
  ['RNGFND1_MAX_CM', {name: 'RNGFND1_MAX', scale: 100}],
]);

/** The stored parameters, by their names in 4.7. */
export class RoverParameters extends Map<string, number> {
  /** The firmware is 4.6, which has other names on the link. */
  isLegacy = false;
  private readonly valuesAtBoot = new Map<string, number>();
  /** The firmware stores a parameter only when a write changes it; the others follow their defaults. */
  private readonly storedNames = new Set<string>();

  /** Takes effect at once, as if followed by a reboot. */
  setAll(values: ParameterValues): void {
    Object.entries(values).forEach(([name, value]) => this.set(name, value));
  }

  /** The value that the firmware acts on. */
  getActive(name: string): number {
    return this.valuesAtBoot.get(name) ?? this.get(name) ?? 0;
  }

  readFromLink(linkName: string): number | undefined {
    const {name, scale} = this.resolveLinkName(linkName);
    const value = this.get(name);
    return value === undefined ? undefined : value * scale;
  }

  writeFromLink(linkName: string, value: number): void {
    const {name, scale} = this.resolveLinkName(linkName);
    if (BOOT_PARAMETERS.includes(name)) {
      this.valuesAtBoot.set(name, this.getActive(name));
    }
    if (this.has(name) && this.get(name) !== value / scale) {
      this.set(name, value / scale);
      this.storedNames.add(name);
    }
  }

  reboot(): void {
    this.valuesAtBoot.clear();
    const hasBecomeBoat =
      this.storedNames.has('FRAME_CLASS') && this.get('FRAME_CLASS') === 2;
    // A boat's default is to loiter after a mission.
    if (hasBecomeBoat && !this.storedNames.has('MIS_DONE_BEHAVE')) {
      this.set('MIS_DONE_BEHAVE', 1);
    }
  }

  /** The name is empty for a parameter that this version lacks. */
  private resolveLinkName(linkName: string): {name: string; scale: number} {
    if (!this.isLegacy) {
      return {name: linkName, scale: 1};
    }
    const isNewName = [...LEGACY_NAMES.values()].some(
      ({name}) => name === linkName,
    );
    return (
      LEGACY_NAMES.get(linkName) ?? {name: isNewName ? '' : linkName, scale: 1}
    );
  }
}
