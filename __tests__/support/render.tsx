import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AppProviders } from '../../components/AppProviders';
import type { SessionRead } from '../../services/api/generated';
import { createTestPhone } from './phone';

interface RenderOptions {
  /** Pass a phone whose routes or stand-ins are already prepared. */
  phone?: ReturnType<typeof createTestPhone>;
  session?: SessionRead;
}

/** Renders `element` inside the app's providers and an empty navigation container. */
export async function renderWithProviders(
  element: ReactElement,
  { phone = createTestPhone(), session }: RenderOptions = {},
) {
  const { store, persistor } = await phone.startStore(session);
  render(element, {
    wrapper: ({ children }) => (
      <AppProviders device={phone.device} store={store} persistor={persistor}>
        <NavigationContainer>{children}</NavigationContainer>
      </AppProviders>
    ),
  });
  return { ...phone, store };
}
