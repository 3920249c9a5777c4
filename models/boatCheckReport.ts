import {isPackTypePlausible, usesPackType} from './battery';
import {
  type Finding,
  FINDING_RULES,
  type FindingCode,
  type FindingRule,
  isCorrectable,
  isDrivingBlocked,
  isUnreadCode,
  type UnreadCode,
} from './boatCheck';
import type {BoatStatus} from './boatStatus';
import type {Device} from './device';

/** Most severe first. */
export const SEVERITIES = ['driving', 'trips', 'nothing'] as const;

export type Severity = FindingRule['blocks'];

export type ProblemCode =
  Exclude<FindingCode, UnreadCode> | 'packTypeMissing' | 'packTypeMismatch';

export interface Problem extends FindingRule {
  code: ProblemCode;
  hopperIndex?: number;
}

/** The boat's own findings, merged with those that only the app can make. */
export interface BoatCheckReport {
  /** Most severe first. */
  problems: Problem[];
  /** What one tap corrects. */
  correctableFindings: Finding[];
}

/** The findings that a problem of the pack type replaces. */
const PACK_TYPE_FINDING_CODES: FindingCode[] = [
  'packTypeUnknown',
  // Its correction would write the threshold of the wrong pack.
  'batteryFailsafeOff',
];

function findPackTypeProblem(
  device: Device,
  status: BoatStatus,
): Problem | null {
  const blocks = usesPackType(device, status) ? 'trips' : 'nothing';
  if (!device.packType) {
    return blocks === 'trips'
      ? {code: 'packTypeMissing', blocks, correction: 'manual'}
      : null;
  }
  return isPackTypePlausible(device.packType, status)
    ? null
    : {code: 'packTypeMismatch', blocks, correction: 'manual'};
}

/** Null until the boat's parameters have been read. */
export function createBoatCheckReport(
  device: Device,
  status: BoatStatus | null,
): BoatCheckReport | null {
  if (!status) {
    return null;
  }
  const packTypeProblem = findPackTypeProblem(device, status);
  const problems = packTypeProblem ? [packTypeProblem] : [];
  const correctableFindings: Finding[] = [];
  for (const finding of status.findings) {
    const {code, hopperIndex} = finding;
    if (isUnreadCode(code)) {
      return null;
    }
    if (packTypeProblem && PACK_TYPE_FINDING_CODES.includes(code)) {
      continue;
    }
    problems.push({code, hopperIndex, ...FINDING_RULES[code]});
    if (isCorrectable(finding)) {
      correctableFindings.push(finding);
    }
  }
  return {
    problems: SEVERITIES.flatMap(severity =>
      problems.filter(problem => problem.blocks === severity),
    ),
    correctableFindings,
  };
}

/** What the boat is set to do after a lost link. `status.failsafe` is only what it would do now, such as while disarmed. */
export function returnsAlongTrack(status: BoatStatus | null): boolean {
  return (
    !isDrivingBlocked(status) &&
    !status?.findings.some(
      ({code}) =>
        code === 'failsafeReturnsStraight' || code === 'failsafeDoesNotReturn',
    )
  );
}
