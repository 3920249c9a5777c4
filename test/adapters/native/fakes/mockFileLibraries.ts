// Import this before the adapter under test.
jest.mock('@dr.pogodin/react-native-fs', () => require('./reactNativeFs'));
jest.mock('expo-file-system', () => require('./expoFileSystem'));
jest.mock('expo-file-system/legacy', () => require('./expoFileSystem'));
jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: {
    hash: async (filePath, algorithm) =>
      require('node:crypto')
        .createHash(algorithm)
        .update(require('node:fs').readFileSync(filePath))
        .digest('hex'),
  },
}));
