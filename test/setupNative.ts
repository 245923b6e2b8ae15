import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

configure({ asyncUtilTimeout: 15_000 });

// BottomTabView updates its own state on a timer after each tab change, which no test can wrap in `act`.
const logError = console.error;
console.error = (message, componentName, ...details) => {
  if (componentName !== 'BottomTabView') {
    logError(message, componentName, ...details);
  }
};
