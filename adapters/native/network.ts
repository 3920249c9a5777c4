import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {Platform} from 'react-native';

import {Emitter} from '../../models/emitter';
import type {NetworkAdapter} from '../system';

function isOnlineState({
  isConnected,
  isInternetReachable,
}: NetInfoState): boolean {
  // Android knows whether a network reaches the internet. On iOS the value is always false without the request.
  const lacksInternet =
    Platform.OS === 'android' && isInternetReachable === false;
  return isConnected !== false && !lacksInternet;
}

export function createNetworkAdapter(): NetworkAdapter {
  // By default the library polls a Google server.
  NetInfo.configure({reachabilityShouldRun: () => false});
  const changes = new Emitter<boolean>();
  let isOnline = true;
  NetInfo.addEventListener(state => {
    if (isOnlineState(state) !== isOnline) {
      isOnline = !isOnline;
      changes.emit(isOnline);
    }
  });
  return {isOnline: () => isOnline, onChange: changes.subscribe};
}
