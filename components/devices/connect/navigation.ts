import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {DeviceAddress, DeviceKind} from '../../../models/device';
import type {DevicePreset, DevicePresetId} from '../../../models/devicePreset';

export type ConnectStackParams = {
  ChooseDevice: {kind?: DeviceKind};
  NetworkSetup: {preset: DevicePreset};
  BluetoothScan: {preset: DevicePreset};
  Connecting: {preset: DevicePreset; address: DeviceAddress};
  Help: {
    presetId: DevicePresetId;
    endpointType: DeviceAddress['endpoint']['type'];
  };
  Connected: {preset: DevicePreset; deviceId: string};
};

export type ConnectScreenProps<Name extends keyof ConnectStackParams> =
  NativeStackScreenProps<ConnectStackParams, Name>;
