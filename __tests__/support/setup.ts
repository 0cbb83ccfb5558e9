import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20250110 });

afterEach(() => {
  jest.useRealTimers();
});

// The store notifies subscribers on the next frame, which must run before Jest tears the environment down.
afterAll(() => new Promise(requestAnimationFrame));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
