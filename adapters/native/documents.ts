import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  readDir,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {Linking} from 'react-native';
import Share from 'react-native-share';
import {validate as isUuid} from 'uuid';

import {logWarning} from '../../models/log';
import type {DocumentAdapter, PickedDocument} from '../documents';
import {
  getParentPath,
  toAbsolutePath,
  toFileUri,
  writeToPath,
} from './filePaths';
import {fileAdapter, moveReplacing, removeIfPresent} from './files';

const FILE_SCHEME = 'file://';
const COPY_FILE_NAME = 'document';
/** iOS copies a file that another app opens to here, and never removes it. */
const INBOX_DIRECTORY = `${DocumentDirectoryPath}/Inbox`;

/** The library copies only into a new directory with a UUID as its name, and leaves a partial copy there when it fails. */
async function removeCopyDirectories(): Promise<void> {
  for (const {name} of await readDir(CachesDirectoryPath)) {
    const directory = `${CachesDirectoryPath}/${name}`;
    if (isUuid(name) && (await exists(`${directory}/${COPY_FILE_NAME}`))) {
      await removeIfPresent(directory);
    }
  }
}

async function copyDocument(uri: string, targetPath: string): Promise<void> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: COPY_FILE_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    await removeCopyDirectories();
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

interface DocumentMetadata {
  uri: string;
  name?: string | null;
  size?: number | null;
}

function toDocument({uri, name, size}: DocumentMetadata): PickedDocument {
  return {
    name: name ?? '',
    sizeBytes: size ?? null,
    // On Android the library treats copying an empty file as an error.
    copyTo: path =>
      size === 0
        ? fileAdapter.write(path, new Uint8Array(0))
        : writeToPath(path, targetPath => copyDocument(uri, targetPath)),
  };
}

async function pickDocuments(
  allowMultiSelection: boolean,
): Promise<PickedDocument[]> {
  // No type filter: providers disagree on the media types of GPX, CSV and backup files.
  const documents = await catchCancellation(
    pick({mode: 'import', allowMultiSelection}),
  );
  return documents?.map(toDocument) ?? [];
}

/** The system keeps reporting the launch URL, also to a screen that mounts again. */
const reportedUrls = new Set<string>();

export const documentAdapter: DocumentAdapter = {
  pick: async () => (await pickDocuments(false)).at(0) ?? null,

  pickMany: () => pickDocuments(true),

  onOpen: listener => {
    let isSubscribed = true;
    const reportUrl = (url: string): void => {
      if (isSubscribed && /^(file|content):/.test(url)) {
        reportedUrls.add(url);
        listener(url);
      }
    };
    const subscription = Linking.addEventListener('url', ({url}) =>
      reportUrl(url),
    );
    Linking.getInitialURL().then(
      url => url && !reportedUrls.has(url) && reportUrl(url),
      (error: unknown) => logWarning('Reading the launch URL failed', error),
    );
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },

  // iOS passes one copy under the file's name. MainActivity.kt lists Android's files in the fragment.
  getOpenedDocuments: url => {
    const [uri, fragment] = url.split('#');
    const documents = fragment
      ? (JSON.parse(decodeURIComponent(fragment)) as DocumentMetadata[])
      : [{uri, name: decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1))}];
    return documents.map(toDocument);
  },

  removeAbandonedCopies: async () => {
    await removeCopyDirectories();
    // The file that launched the app is still to be read.
    if ((await exists(INBOX_DIRECTORY)) && !(await Linking.getInitialURL())) {
      await removeIfPresent(INBOX_DIRECTORY);
    }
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
