import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20250110 });

afterEach(() => {
  jest.useRealTimers();
});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
