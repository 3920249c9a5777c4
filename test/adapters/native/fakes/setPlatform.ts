import {Platform} from 'react-native';

import {addCleanup} from '../../../support/cleanup';

export function setPlatform(name, version = 36) {
  const replacedName = jest.replaceProperty(Platform, 'OS', name);
  const versionGetter = jest
    .spyOn(Platform, 'Version', 'get')
    .mockReturnValue(version);
  addCleanup(() => {
    replacedName.restore();
    versionGetter.mockRestore();
  });
}
