import {replaceEqualDeep} from '@tanstack/react-query';
import {useRef} from 'react';
import {useStore} from 'zustand';

import {
  type BoatCheckReport,
  createBoatCheckReport,
} from '../../../models/boatCheckReport';
import {
  findConnection,
  getFreshStatus,
} from '../../../services/connection/selectors';
import {useHasTimedOut} from '../../generic/hooks/useHasTimedOut';
import {useServices} from '../../generic/hooks/useServices';
import {useLinkState} from '../useDevice';
import type {Verdict} from './verdicts';

const READ_TIMEOUT_MS = 15_000;

export interface BoatCheck extends BoatCheckReport {
  verdict: Verdict;
}

const EMPTY_REPORT: BoatCheckReport = {problems: [], correctableFindings: []};

/** Keeps its identity while statuses repeat the same findings. */
function useReport(deviceId: string): BoatCheckReport | null {
  const lastReport = useRef<BoatCheckReport | null>(null);
  return useStore(useServices().connections.store, connections => {
    const connection = findConnection(connections, deviceId);
    const report =
      connection &&
      createBoatCheckReport(connection.device, getFreshStatus(connection));
    lastReport.current = replaceEqualDeep(lastReport.current, report);
    return lastReport.current;
  });
}

/** A problem that locks driving or trips takes precedence over a pending reboot. */
function getVerdict({problems}: BoatCheckReport): Verdict {
  const verdict = problems.at(0)?.blocks ?? 'passed';
  const isRebootPending = problems.some(({code}) => code === 'rebootPending');
  return verdict === 'nothing' && isRebootPending ? 'rebootPending' : verdict;
}

/** A report comes only from a live status, because the settings can change while there is no link. */
export function useBoatCheck(deviceId: string): BoatCheck {
  const isLinked = useLinkState(deviceId).state === 'connected';
  const report = useReport(deviceId);
  const hasTimedOut = useHasTimedOut(READ_TIMEOUT_MS, isLinked && !report);
  if (!isLinked) {
    return {...EMPTY_REPORT, verdict: 'disconnected'};
  }
  if (!report) {
    return {...EMPTY_REPORT, verdict: hasTimedOut ? 'unreadable' : 'checking'};
  }
  return {...report, verdict: getVerdict(report)};
}
