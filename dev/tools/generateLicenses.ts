import fs from 'node:fs';

import {bundleEntry, RELEASE_ENTRY} from './native/bundleEntry';
import {createLicenseEntries, LICENSES_PATH} from './native/licenses';
import {PLATFORMS} from './native/runCommand';
import {withTemporaryDirectory} from './native/withTemporaryDirectory';

async function generateLicenses(outputDirectory: string): Promise<void> {
  const modulePaths: string[] = [];
  for (const platform of PLATFORMS) {
    const bundle = await bundleEntry(RELEASE_ENTRY, platform, outputDirectory);
    modulePaths.push(...bundle.modulePaths);
  }
  const entries = createLicenseEntries(modulePaths);
  fs.writeFileSync(LICENSES_PATH, `${JSON.stringify(entries, null, 2)}\n`);
  console.log(`Wrote ${entries.length} entries to ${LICENSES_PATH}`);
}

withTemporaryDirectory(generateLicenses);
