import type {Feature} from '../../models/device';

/** The codes that the simulated devices accept. */
export const ACTIVATION_CODES: Record<Feature, string> = {
  sonar: 'SONAR7K2M9X4Q6TB',
  autopilot: 'AUTO5H8N3W7C2R9D',
};

/** Refused with `codeUsed`; any other code is refused with `invalidCode`. */
export const USED_ACTIVATION_CODE = 'USED4F6J8P2V5Z3G';
