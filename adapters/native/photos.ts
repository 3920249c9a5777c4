import {File} from 'expo-file-system';
import {deleteAsync} from 'expo-file-system/legacy';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import {CameraDeniedError, type PhotoAdapter} from '../photos';
import {toAbsolutePath, toFileUri} from './filePaths';

const JPEG_QUALITY = 0.8;
/** Before Android 10, opening the camera also asks for the storage permission. */
const STORAGE_DENIED_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

async function takePhoto(): Promise<ImagePickerResult> {
  if (!(await requestCameraPermissionsAsync()).granted) {
    throw new CameraDeniedError('The camera permission is denied');
  }
  return launchCameraAsync().catch(cause => {
    throw cause.code === STORAGE_DENIED_CODE
      ? new CameraDeniedError('The storage permission is denied', {cause})
      : cause;
  });
}

/** Returns the URI of a new file in the cache. */
async function scaleImage(uri: string, maxSidePx: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The picker can report a size of 0, or the size before the Exif rotation.
    const original = await context.renderAsync();
    const {width, height} = original;
    original.release();
    if (Math.max(width, height) > maxSidePx) {
      context.resize(width > height ? {width: maxSidePx} : {height: maxSidePx});
    }
    const scaled = await context.renderAsync();
    const file = await scaled
      .saveAsync({format: SaveFormat.JPEG, compress: JPEG_QUALITY})
      .finally(() => scaled.release());
    return file.uri;
  } finally {
    context.release();
  }
}

function removeFile(uri: string): Promise<void> {
  return deleteAsync(uri, {idempotent: true});
}

export const photoAdapter: PhotoAdapter = {
  pick: async (source, maxSidePx) => {
    // The system's photo picker needs no permission.
    const {assets} = await (source === 'camera'
      ? takePhoto()
      : launchImageLibraryAsync());
    if (!assets) {
      return null;
    }
    // The picker's file is a copy in the cache, which still has its GPS tags.
    const [{uri}] = assets;
    const scaledUri = await scaleImage(uri, maxSidePx).finally(() =>
      removeFile(uri),
    );
    return new File(scaledUri).bytes().finally(() => removeFile(scaledUri));
  },

  getUri: async path => toFileUri(toAbsolutePath(path)),
};
