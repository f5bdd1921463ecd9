import 'react-native-gesture-handler/jestSetup';

// A phone has no Buffer, and libraries that see one take other paths.
Reflect.deleteProperty(globalThis, 'Buffer');

// React takes a stack trace for every element, and at Jest's 100 frames that is most of a render.
Error.stackTraceLimit = 10;

// The router's test library asks for Reanimated's mock, which lacks parts that we use.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// The vendors' own doubles for their native views.
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
