import type {Finding} from '../../../models/boatCheck';
import type {BoatSettings} from '../../../models/device';
import type {FirmwareTraits} from '../firmware';
import type {Health} from '../Health';
import type {ParameterReader} from '../Parameters';

export interface CheckFacts {
  parameters: ParameterReader;
  traits: FirmwareTraits;
  settings: BoatSettings;
  health: Pick<Health, 'hasReceiver' | 'isRadioLost'>;
  /** A pack reports a voltage, but no percentage. */
  isVoltageOnly: boolean;
  /** The first battery's monitor is not running. */
  isBatterySilent: boolean;
  isSounderSilent: boolean;
  /** Another component on the link sends depths. */
  hasExternalSounder: boolean;
  /** The boat is armed, and its track is not known to begin at Home; see `ReturnAction`. */
  mayNeedStraightReturn: boolean;
}

/** Parameter values by name. */
export type Correction = Record<string, number>;

export interface CheckResult extends Finding {
  isFailed: boolean;
  /** Missing where the user must act. */
  correction?: Correction;
}

/** False while `name` is unknown. */
export function differsFrom(
  parameters: ParameterReader,
  name: string,
  expectedValue: number,
): boolean {
  return (parameters.get(name) ?? expectedValue) !== expectedValue;
}

/** The check that one parameter has one value. */
export function checkValue(
  parameters: ParameterReader,
  code: Finding['code'],
  name: string,
  expectedValue: number,
): CheckResult {
  return {
    code,
    isFailed: differsFrom(parameters, name, expectedValue),
    correction: {[name]: expectedValue},
  };
}
