jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Testing Library's own cleanup first yields to timers, which would update the tree outside `act`.
afterEach(() => require('@testing-library/react-native').cleanupAsync());

require('@testing-library/react-native').configure({
  asyncUtilTimeout: 15_000,
});
