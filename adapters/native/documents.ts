import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import Share from 'react-native-share';

import type {DocumentAdapter} from '../documents';
import {
  getParentPath,
  toAbsolutePath,
  toFileUri,
  writeToPath,
} from './filePaths';
import {fileAdapter, moveReplacing, removeIfPresent} from './files';

const FILE_SCHEME = 'file://';

async function copyDocument(uri: string, targetPath: string): Promise<void> {
  // The library copies only into a new directory of its own.
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'document'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying ${uri} failed: ${copy.copyError}`);
  }
  const copyPath = decodeURIComponent(copy.localUri.slice(FILE_SCHEME.length));
  try {
    await moveReplacing(copyPath, targetPath);
  } finally {
    await removeIfPresent(getParentPath(copyPath));
  }
}

/** Null when the user cancels the dialog, which the library reports as an error. */
async function catchCancellation<Result>(
  dialog: Promise<Result>,
): Promise<Result | null> {
  try {
    return await dialog;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export const documentAdapter: DocumentAdapter = {
  pick: async () => {
    // No type filter: providers disagree on the media types of GPX, CSV and backup files.
    const documents = await catchCancellation(pick({mode: 'import'}));
    if (!documents) {
      return null;
    }
    const [{uri, name, size}] = documents;
    return {
      name: name ?? '',
      sizeBytes: size,
      // On Android the library treats copying an empty file as an error.
      copyTo: path =>
        size === 0
          ? fileAdapter.write(path, new Uint8Array(0))
          : writeToPath(path, targetPath => copyDocument(uri, targetPath)),
    };
  },

  save: async (path, mimeType) => {
    const results = await catchCancellation(
      saveDocuments({
        sourceUris: [toFileUri(toAbsolutePath(path))],
        fileName: path.slice(path.lastIndexOf('/') + 1),
        mimeType,
        copy: true,
      }),
    );
    // Android resolves with `error` when it cannot open the target.
    if (results?.[0].error) {
      throw new Error(`Saving ${path} failed: ${results[0].error}`);
    }
    return results !== null;
  },

  share: async (path, mimeType) => {
    const {success} = await Share.open({
      url: toFileUri(toAbsolutePath(path)),
      type: mimeType,
      failOnCancel: false,
    });
    return success;
  },
};
