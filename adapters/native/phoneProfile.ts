import {isTablet} from 'react-native-device-info';
import {getCountry, getLocales} from 'react-native-localize';

import type {PhoneProfile} from '../system';

export const phoneProfile: PhoneProfile = {
  isTablet: isTablet(),
  // Read on each use: a language change on Android mounts the app again without restarting JavaScript.
  get languageTags() {
    return getLocales().map(locale => locale.languageTag);
  },
  get regionCode() {
    return getCountry();
  },
};
