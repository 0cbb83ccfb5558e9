import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { DeviceContext } from '../hooks/useDevice';
import type { Device } from '../services/device';
import type { AppStoreHandle } from '../store';
import { layout } from '../styles/layout';
import { AppearanceProvider } from './AppearanceProvider';
import { ConfirmProvider } from './sheets/ConfirmProvider';
import { ToastHost } from './toast';

interface AppProvidersProps extends Pick<
  AppStoreHandle,
  'store' | 'persistor'
> {
  device: Device;
  children: ReactNode;
}

export function AppProviders({
  device,
  store,
  persistor,
  children,
}: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <Provider store={store}>
            <PersistGate persistor={persistor}>
              <AppearanceProvider>
                <ConfirmProvider>{children}</ConfirmProvider>
                <ToastHost />
              </AppearanceProvider>
            </PersistGate>
          </Provider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
