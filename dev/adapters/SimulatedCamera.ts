import {fromByteArray} from 'base64-js';

import {CameraDeniedError, type PhotoAdapter} from '../../adapters/photos';
import type {FileAdapter} from '../../adapters/storage';
import type {FailureStore} from '../simulators/failures';

/** Stands in for the camera and the photo picker. */
export class SimulatedCamera {
  /** Returns the JPEG file that the user takes or chooses. By default the user cancels. */
  takePhoto: () => Uint8Array | null = () => null;

  createAdapter(files: FileAdapter, failures: FailureStore): PhotoAdapter {
    return {
      pick: async source => {
        if (source === 'camera' && failures.getState().permissionDenied) {
          throw new CameraDeniedError('The camera permission is denied');
        }
        return this.takePhoto();
      },
      getUri: async path =>
        `data:image/jpeg;base64,${fromByteArray(await files.read(path, 0, Infinity))}`,
    };
  }
}
