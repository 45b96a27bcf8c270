// Expo installs a UTF-8-only TextDecoder. On the phone, index.ts replaces it too.
globalThis.TextDecoder = require('node:util').TextDecoder;

require('react-native-gesture-handler/jestSetup');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The default of 1 s is too short for a screen that encrypts and syncs on a loaded machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });
