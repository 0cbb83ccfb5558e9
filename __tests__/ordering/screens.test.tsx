import {
  CommonActions,
  NavigationContainerRefContext,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useContext } from 'react';
import { stackOptions } from '../../navigation/stackOptions';
import { addressesScreens } from '../../screens/addresses/stack';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { CartScreen } from '../../screens/ordering/cart/CartScreen';
import { RequestScreen } from '../../screens/ordering/requests/RequestScreen';
import { linesAdded, selectCart, submissionStarted } from '../../store/cart';
import { sessionExpired, sessionStarted } from '../../store/session';
import { createLine, createOffer } from '../support/offers';
import { createSession, createTestPhone } from '../support/phone';
import { renderWithProviders } from '../support/render';

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

const createAddress = (id, contact) => ({
  id,
  contact,
  phone: '13800000001',
  region: '广东省 广州市 花都区',
  detail: '兰花路 8 号',
  isDefault: false,
});

async function renderStack(session) {
  const phone = createTestPhone();
  let navigation;
  function HomeScreen() {
    navigation = useContext(NavigationContainerRefContext);
    return null;
  }
  const { store } = await renderWithProviders(
    <Stack.Navigator {...stackOptions}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Privacy" component={EmptyScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Cart" component={CartScreen} />
      <Stack.Screen name="Request" component={RequestScreen} />
      {Object.entries(addressesScreens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>,
    { phone, session },
  );
  return {
    store,
    server: phone.server,
    navigate: (name, params) =>
      act(async () =>
        navigation.dispatch(CommonActions.navigate(name, params)),
      ),
    goBack: () => act(async () => navigation.goBack()),
    getRouteName: () => navigation.getCurrentRoute().name,
  };
}

/** Holds the response of `route` until the returned function is called. */
function deferResponse(server, route, body) {
  let resolveResponse;
  const response = new Promise(resolve => (resolveResponse = resolve));
  server.setRoute(route, () => response);
  return () => act(async () => resolveResponse({ body }));
}

test("an open address form does not show one account's address to the next", async () => {
  const { store, server, navigate } = await renderStack(createSession());
  server.setRoute('GET /addresses', {
    body: { items: [createAddress('7', 'West greenhouse')] },
  });
  await navigate('Addresses');
  fireEvent.press(await screen.findByTestId('address-7'));
  await screen.findByDisplayValue('West greenhouse');

  await act(async () => store.dispatch(sessionExpired()));
  server.setRoute('GET /addresses', { body: { items: [] } });
  await act(async () =>
    store.dispatch(sessionStarted(createSession({ id: '2' }))),
  );

  expect(screen.queryByDisplayValue('West greenhouse')).toBeNull();
});

test('an unconfirmed submission shows its own address, not a newer default', async () => {
  const { store, server, navigate } = await renderStack(createSession());
  server.setRoute('GET /addresses', {
    body: {
      items: [createAddress('8', 'New default'), createAddress('7', 'Sent to')],
    },
  });
  await act(async () => {
    store.dispatch(linesAdded({ userId: '1', lines: [createLine()] }));
    store.dispatch(
      submissionStarted({
        userId: '1',
        idempotencyKey: 'key',
        body: { addressId: '7', arrivalMonth: '2025-03', lines: [] },
      }),
    );
  });

  await navigate('Cart');

  expect(await screen.findByTestId('cart-address')).toHaveTextContent(
    /Sent to/,
  );
});

describe('a slow sign-in', () => {
  async function startSignIn() {
    const app = await renderStack();
    const respond = deferResponse(
      app.server,
      'POST /auth/login',
      createSession(),
    );
    await app.navigate('SignIn');
    fireEvent.changeText(screen.getByTestId('sign-in-account'), 'grower1');
    fireEvent.changeText(screen.getByTestId('sign-in-password'), 'password');
    await act(async () => {
      fireEvent.press(screen.getByTestId('sign-in-submit'));
    });
    return { ...app, respond };
  }

  test('does not close a screen that was opened meanwhile', async () => {
    const { navigate, goBack, respond, getRouteName } = await startSignIn();
    await goBack();
    await navigate('Privacy');

    await respond();

    expect(getRouteName()).toBe('Privacy');
  });

  test('closes its form once the user returns to it', async () => {
    const { navigate, goBack, respond, getRouteName } = await startSignIn();
    await navigate('Privacy');
    await respond();
    expect(getRouteName()).toBe('Privacy');

    await goBack();

    expect(getRouteName()).toBe('Home');
  });
});

test('a slow "Order again" changes nothing after the request was closed', async () => {
  const { store, server, navigate, goBack, getRouteName } =
    await renderStack(createSession());
  const at = '2025-01-10T02:00:00Z';
  server.setRoute('GET /requests/7', {
    body: {
      id: '7',
      number: 'R7',
      status: 'submitted',
      arrivalMonth: '2025-03',
      createdAt: at,
      totalFen: 3750,
      lines: [{ ...createLine(), subtotalFen: 3750 }],
      history: [{ status: 'submitted', at }],
      address: createAddress('7', 'West greenhouse'),
    },
  });
  const respond = deferResponse(server, 'GET /shop', {
    items: [createOffer()],
  });
  await navigate('Request', { requestId: '7' });
  fireEvent.press(await screen.findByTestId('order-again'));
  await goBack();

  await respond();

  expect(getRouteName()).toBe('Home');
  expect(selectCart(store.getState()).lines).toEqual([]);
});
