// react-native-fs on a temporary directory, with the quirks of its native code.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import {Platform} from 'react-native';

const root = fs.mkdtempSync(path.join(os.tmpdir(), 'leadline-fs-'));
afterEach(() => fs.rmSync(root, {recursive: true, force: true}));

export const DocumentDirectoryPath = `${root}/Documents`;
export const CachesDirectoryPath = `${root}/Caches`;

export const getFSInfo = jest.fn(async () => ({freeSpace: 8e9}));
export const exists = async filePath => fs.existsSync(filePath);
export const stat = async filePath => fs.statSync(filePath);
export const mkdir = async directory =>
  fs.mkdirSync(directory, {recursive: true});
export const readDir = async directory =>
  fs.readdirSync(directory, {withFileTypes: true});

export const appendFile = jest.fn(
  async (filePath, contents, encoding = 'utf8') =>
    fs.appendFileSync(filePath, contents, encoding),
);

export async function moveFile(fromPath, toPath) {
  fs.accessSync(fromPath);
  if (Platform.OS === 'ios' && fs.existsSync(toPath)) {
    throw new Error('An item with the same name already exists');
  }
  fs.renameSync(fromPath, toPath);
}
