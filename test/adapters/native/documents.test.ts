/** @jest-environment node */
import './fakes/mockFileLibraries';

import fs from 'node:fs';
import path from 'node:path';

import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {Linking} from 'react-native';
import Share from 'react-native-share';

import {documentAdapter} from '../../../adapters/native/documents';
import {fileAdapter} from '../../../adapters/native/files';
import {DiskFullError} from '../../../adapters/storage';

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
}));

const COPY_DIRECTORY = `${CachesDirectoryPath}/0F8FAD5B-D9CB-469F-A165-70867728950E`;
const INBOX_PATH = `${DocumentDirectoryPath}/Inbox/Lake.gpx`;

function writeFile(filePath, contents = 'abc') {
  fs.mkdirSync(path.dirname(filePath), {recursive: true});
  fs.writeFileSync(filePath, contents);
}

beforeEach(() => {
  fs.mkdirSync(CachesDirectoryPath, {recursive: true});
});

function pickDocument(contents) {
  pick.mockResolvedValue([
    {uri: 'content://documents/7', name: 'Lake.gpx', size: contents.length},
  ]);
  keepLocalCopy.mockImplementation(async ({files: [{fileName}]}) => {
    if (contents === '') {
      return [{status: 'error', copyError: 'No data was copied'}];
    }
    writeFile(`${COPY_DIRECTORY}/${fileName}`, contents);
    return [
      {
        status: 'success',
        localUri: encodeURI(`file://${COPY_DIRECTORY}/${fileName}`),
      },
    ];
  });
  return documentAdapter.pick();
}

test('a picked document has its name and size', async () => {
  expect(await pickDocument('abc')).toMatchObject({
    name: 'Lake.gpx',
    sizeBytes: 3,
  });
});

test('copyTo creates the directory and the file', async () => {
  await (await pickDocument('abc')).copyTo('staging/document');
  expect(await fileAdapter.read('staging/document', 0, 10)).toEqual(
    Uint8Array.of(97, 98, 99),
  );
});

test("copyTo removes the library's temporary directory", async () => {
  await (await pickDocument('abc')).copyTo('staging/document');
  expect(fs.readdirSync(CachesDirectoryPath)).toEqual([]);
});

test('an empty document is copied', async () => {
  await (await pickDocument('')).copyTo('staging/document');
  expect(await fileAdapter.getSize('staging/document')).toBe(0);
});

test('a copy that resolves with ENOSPC rejects as a full disk', async () => {
  const document = await pickDocument('abc');
  keepLocalCopy.mockResolvedValue([
    {status: 'error', copyError: 'write failed: ENOSPC'},
  ]);
  await expect(document.copyTo('staging/document')).rejects.toThrow(
    DiskFullError,
  );
});

test('a copy that fills the disk is removed', async () => {
  const document = await pickDocument('abc');
  keepLocalCopy.mockImplementation(async ({files: [{fileName}]}) => {
    writeFile(`${COPY_DIRECTORY}/${fileName}`);
    return [{status: 'error', copyError: 'write failed: ENOSPC'}];
  });
  await expect(document.copyTo('staging/document')).rejects.toThrow();
  expect(fs.readdirSync(CachesDirectoryPath)).toEqual([]);
});

describe('removeAbandonedCopies', () => {
  test.each([
    [
      'removes a copy that a kill interrupted',
      `${COPY_DIRECTORY}/document`,
      null,
      false,
    ],
    ["keeps another library's file", `${COPY_DIRECTORY}/a.jpg`, null, true],
    ['removes an opened file that was never read', INBOX_PATH, null, false],
    [
      'keeps the file that launched the app',
      INBOX_PATH,
      `file://${INBOX_PATH}`,
      true,
    ],
  ])('%s', async (_, filePath, launchUrl, isKept) => {
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(launchUrl);
    writeFile(filePath);
    await documentAdapter.removeAbandonedCopies();
    expect(fs.existsSync(filePath)).toBe(isKept);
  });
});

test('cancelling the picker gives null', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
  expect(await documentAdapter.pick()).toBeNull();
});

test('another picker error rejects', async () => {
  pick.mockRejectedValue({code: 'NULL_PRESENTER'});
  await expect(documentAdapter.pick()).rejects.toEqual({
    code: 'NULL_PRESENTER',
  });
});

test('a shared file is offered by its encoded URL and type', async () => {
  Share.open.mockResolvedValue({success: true});
  expect(await documentAdapter.share('exports/Étang.csv', 'text/csv')).toBe(
    true,
  );
  expect(Share.open).toHaveBeenLastCalledWith({
    url: `file://${CachesDirectoryPath}/exports/%C3%89tang.csv`,
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('dismissing the share sheet gives false', async () => {
  Share.open.mockResolvedValue({success: false, dismissedAction: true});
  expect(await documentAdapter.share('exports/a.csv', 'text/csv')).toBe(false);
});

test('a file is saved under its own name', async () => {
  saveDocuments.mockResolvedValue([
    {uri: 'content://documents/8', error: null},
  ]);
  expect(await documentAdapter.save('staging/Étang.csv', 'text/csv')).toBe(
    true,
  );
  expect(saveDocuments).toHaveBeenLastCalledWith({
    sourceUris: [`file://${DocumentDirectoryPath}/data/staging/%C3%89tang.csv`],
    fileName: 'Étang.csv',
    mimeType: 'text/csv',
    copy: true,
  });
});

test('cancelling the save dialog gives false', async () => {
  saveDocuments.mockRejectedValue({code: 'OPERATION_CANCELED'});
  expect(await documentAdapter.save('staging/a.csv', 'text/csv')).toBe(false);
});

test('a save that resolves with an error rejects', async () => {
  saveDocuments.mockResolvedValue([{error: 'No output stream found'}]);
  await expect(
    documentAdapter.save('staging/a.csv', 'text/csv'),
  ).rejects.toThrow('No output stream found');
});

describe('a file that another app opens', () => {
  async function listLaunchUrls(url) {
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
    const urls = [];
    documentAdapter.onOpen(openedUrl => urls.push(openedUrl));
    await Promise.resolve();
    return urls;
  }

  test('is reported at a cold start', async () => {
    expect(await listLaunchUrls('content://mail/1')).toEqual([
      'content://mail/1',
    ]);
  });

  test('is not reported again to a later subscriber', async () => {
    await listLaunchUrls('content://mail/2');
    expect(await listLaunchUrls('content://mail/2')).toEqual([]);
  });

  test('is reported while the app runs', async () => {
    const addEventListener = jest.spyOn(Linking, 'addEventListener');
    const urls = await listLaunchUrls(null);
    addEventListener.mock.lastCall[1]({url: 'file:///Inbox/a.gpx'});
    expect(urls).toEqual(['file:///Inbox/a.gpx']);
  });

  test('has its name on iOS', () => {
    const url = 'file:///Documents/Inbox/%C3%89tang%20%231.gpx';
    expect(documentAdapter.getOpenedDocuments(url)).toMatchObject([
      {name: 'Étang #1.gpx'},
    ]);
  });

  test('comes with the files that Android shares together with it', () => {
    const fragment = JSON.stringify([
      {uri: 'content://mail/3', name: 'Étang #1.gpx'},
      {uri: 'content://mail/4', name: 'Chart.sl2', size: 9},
    ]);
    const url = `content://mail/3#${encodeURIComponent(fragment)}`;
    expect(documentAdapter.getOpenedDocuments(url)).toMatchObject([
      {name: 'Étang #1.gpx', sizeBytes: null},
      {name: 'Chart.sl2', sizeBytes: 9},
    ]);
  });
});
