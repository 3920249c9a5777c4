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

const READ_TIMEOUT_MS = 15_000;

export type BoatCheck =
  | {state: 'disconnected' | 'checking' | 'unreadable'}
  | {state: 'checked'; report: BoatCheckReport};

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
    return {state: 'disconnected'};
  }
  if (!report) {
    return {state: hasTimedOut ? 'unreadable' : 'checking'};
  }
  return {state: 'checked', report};
}
