/** These have their own commands. */
const SEPARATE_DIRECTORIES = ['ardupilot', 'e2e', 'recordings'];

/** Only these load React Native and Skia. Transfer needs Expo's TextDecoder, as on the phone. */
const REACT_NATIVE_DIRECTORIES = [
  'acceptance',
  'adapters',
  'components',
  'services/map',
  'services/transfer',
  'stylesheets',
];

/** Only these may call `jest.mock`, because each of their files keeps its own module registry. */
const ISOLATED_DIRECTORIES = ['adapters'];

module.exports = {
  ISOLATED_DIRECTORIES,
  REACT_NATIVE_DIRECTORIES,
  SEPARATE_DIRECTORIES,
};
