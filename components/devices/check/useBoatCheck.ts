import {useEffect, useState} from 'react';

import {
  type BoatCheckReport,
  createBoatCheckReport,
} from '../../../models/boatCheckReport';
import {
  getFreshStatus,
  isConnected,
} from '../../../services/connection/selectors';
import {useConnection} from '../useDevice';
import type {Verdict} from './verdicts';

const READ_TIMEOUT_MS = 15_000;

export interface BoatCheck extends BoatCheckReport {
  verdict: Verdict;
}

const EMPTY_REPORT: BoatCheckReport = {problems: [], correctableFindings: []};

function useHasTimedOut(isWaiting: boolean): boolean {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    if (!isWaiting) {
      return;
    }
    const timer = setTimeout(() => setHasTimedOut(true), READ_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setHasTimedOut(false);
    };
  }, [isWaiting]);
  return hasTimedOut;
}

/** A report comes only from a live status, because the settings can change while there is no link. */
export function useBoatCheck(deviceId: string): BoatCheck {
  const connection = useConnection(deviceId);
  const report =
    connection &&
    createBoatCheckReport(connection.device, getFreshStatus(connection));
  const hasTimedOut = useHasTimedOut(isConnected(connection) && !report);
  if (!isConnected(connection)) {
    return {...EMPTY_REPORT, verdict: 'disconnected'};
  }
  if (!report) {
    return {...EMPTY_REPORT, verdict: hasTimedOut ? 'unreadable' : 'checking'};
  }
  return {...report, verdict: report.problems.at(0)?.blocks ?? 'passed'};
}
