import fs from 'node:fs';
import path from 'node:path';

import {dependencies} from '../../package.json';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

const entries = Object.keys(dependencies).map(name => {
  const directory = path.join(ROOT_DIRECTORY, 'node_modules', name);
  const {version, license} = JSON.parse(
    fs.readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  const fileName = fs
    .readdirSync(directory)
    .find(entry => /^licen[cs]e/i.test(entry));
  const text = fileName
    ? fs.readFileSync(path.join(directory, fileName), 'utf8').trim()
    : license;
  return {name, version, license, text};
});

fs.writeFileSync(
  path.join(ROOT_DIRECTORY, 'assets/licenses.json'),
  `${JSON.stringify(entries, null, 2)}\n`,
);
