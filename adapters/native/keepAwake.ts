import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import type {KeepAwakeAdapter} from '../system';

export const keepAwakeAdapter: KeepAwakeAdapter = {
  setEnabled: enabled =>
    enabled ? activateKeepAwake() : deactivateKeepAwake(),
};
