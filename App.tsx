import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppProviders } from './components/AppProviders';
import { CrashScreen } from './components/states/CrashScreen';
import { AppNavigator } from './navigation/AppNavigator';
import type { Device } from './services/device';
import { createAppStore } from './store';

export default function App({ device }: { device: Device }): ReactElement {
  const [{ store, persistor, dispose }] = useState(() =>
    createAppStore(device),
  );
  // Android can unmount the app and keep its JavaScript runtime.
  useEffect(() => dispose, [dispose]);
  return (
    <AppProviders device={device} store={store} persistor={persistor}>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <AppNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
