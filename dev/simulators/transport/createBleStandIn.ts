import type {BleAdapter} from '../../../adapters/transport';
import {ConnectionError} from '../../../models/connectionError';
import type {Failures} from '../failures';
import type {
  BleAdvertisement,
  SimulatedDevice,
  SimulationContext,
} from '../SimulatedDevice';
import {createMemoryLink} from './createMemoryLink';

const ADVERTISING_INTERVAL_MS = 500;
/** The smallest payload that a phone can negotiate. */
const PAYLOAD_BYTES = 20;
const BYTES_PER_S = 100_000;

interface Advertiser {
  device: SimulatedDevice;
  advertisement: BleAdvertisement;
}

function findRadioError(failures: Failures): ConnectionError | null {
  if (failures.permissionDenied) {
    return new ConnectionError('permissionDenied');
  }
  return failures.bluetoothOff ? new ConnectionError('bluetoothOff') : null;
}

export function createBleStandIn(
  devices: readonly SimulatedDevice[],
  context: SimulationContext,
): BleAdapter {
  const {failures} = context;

  function findAdvertisers(serviceUuid: string): Advertiser[] {
    return devices
      .filter(device => device.isReachable && !failures.getState().signalLoss)
      .flatMap(device =>
        device.endpoints
          .filter(endpoint => endpoint.type === 'ble')
          .filter(advertisement => advertisement.serviceUuid === serviceUuid)
          .map(advertisement => ({device, advertisement})),
      );
  }

  return {
    scan: (serviceUuid, listener, signal) =>
      new Promise((resolve, reject) => {
        const timer = setInterval(advertise, ADVERTISING_INTERVAL_MS);
        signal.addEventListener('abort', advertise);
        advertise();

        function advertise(): void {
          const error = findRadioError(failures.getState());
          if (signal.aborted || error) {
            clearInterval(timer);
            signal.removeEventListener('abort', advertise);
            return signal.aborted ? resolve() : reject(error);
          }
          for (const {advertisement} of findAdvertisers(serviceUuid)) {
            const {peripheralId, name, rssi} = advertisement;
            listener({peripheralId, name, rssi});
          }
        }
      }),

    async connect(peripheralId, profile) {
      const radioError = findRadioError(failures.getState());
      if (radioError) {
        throw radioError;
      }
      const advertiser = findAdvertisers(profile.serviceUuid).find(
        ({advertisement}) => advertisement.peripheralId === peripheralId,
      );
      if (!advertiser) {
        throw new ConnectionError('unreachable');
      }
      if (profile.pairingUuid && failures.getState().declinedPairing) {
        throw new ConnectionError('pairingFailed');
      }
      const {rssi} = advertiser.advertisement;
      const link = createMemoryLink(
        {maxChunkBytes: PAYLOAD_BYTES, bytesPerS: BYTES_PER_S, rssi},
        context,
      );
      const unsubscribe = failures.subscribe(({bluetoothOff}) => {
        if (bluetoothOff) {
          link.interrupt();
        }
      });
      link.closed.subscribe(unsubscribe);
      advertiser.device.accept(link.deviceEnd);
      return link.appEnd;
    },
  };
}
