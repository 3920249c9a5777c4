import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useLinkState} from './useDevice';

/** A command to `deviceId`, whose outcome is cleared when the device reconnects. */
export function useDeviceCommand(
  deviceId: string,
  sendCommand: () => Promise<void>,
): UseMutationResult<void, Error, void> {
  const mutation = useMutation({mutationFn: sendCommand});
  const isLinked = useLinkState(deviceId).state === 'connected';
  const {reset} = mutation;
  useEffect(() => {
    if (isLinked) {
      reset();
    }
  }, [isLinked, reset]);
  return mutation;
}
