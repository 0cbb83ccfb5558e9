import { act, fireEvent, screen } from '@testing-library/react-native';
import { startCodeCheck } from '../../store/codeChecks';
import { launchApp, pressInOrder } from '../support/app';
import { createTestPhone } from '../support/phone';
import { createNetworkError } from '../support/server';

const CODE = 'AAAA2222BBBB';
const OTHER_CODE = 'CCCC3333DDDD';
const ROUTE = `GET /verify/${CODE}`;
const GENUINE = { body: { result: 'genuine', queryCount: 1 } };

async function openVerify(response) {
  const phone = createTestPhone();
  phone.server.setRoute(ROUTE, response);
  phone.server.setRoute(`GET /verify/${OTHER_CODE}`, GENUINE);
  await launchApp(phone);
  await pressInOrder('tab-verify');
  return phone;
}

async function submitCode(code: string) {
  fireEvent.changeText(screen.getByTestId('verify-code'), code);
  await pressInOrder('verify-submit');
}

function getSentKeys({ server }) {
  return server
    .getRequests(ROUTE)
    .map(request => request.headers['Idempotency-Key']);
}

test('a code without a response keeps its key while another code is checked', async () => {
  const phone = await openVerify(() => Promise.reject(createNetworkError()));
  await submitCode(CODE);
  await pressInOrder('back');
  await act(async () =>
    phone.standIns.network.updateState({ isConnected: true }),
  );
  await submitCode(OTHER_CODE);
  await pressInOrder('result-check-another');

  await submitCode(CODE);

  const [firstKey] = getSentKeys(phone);
  expect(getSentKeys(phone)).toEqual([firstKey, firstKey]);
});

test('a code whose response arrived after Back keeps its key', async () => {
  let sendResponse;
  const phone = await openVerify(
    () => new Promise(resolve => (sendResponse = resolve)),
  );
  await submitCode(CODE);
  await pressInOrder('back');
  await act(async () => sendResponse(GENUINE));

  await submitCode(CODE);

  const [firstKey] = getSentKeys(phone);
  expect(getSentKeys(phone)).toEqual([firstKey, firstKey]);
});

test('a code whose result was shown gets a new key', async () => {
  const phone = await openVerify(GENUINE);
  await submitCode(CODE);
  await pressInOrder('result-check-another');

  await submitCode(CODE);

  expect(new Set(getSentKeys(phone)).size).toBe(2);
});

test('returning to the Verify tab sends no query', async () => {
  const phone = await openVerify(GENUINE);
  await submitCode(CODE);

  await pressInOrder('result-check-another', 'tab-me', 'tab-verify');

  expect(getSentKeys(phone)).toHaveLength(1);
});

test('a code without a result keeps its key across a restart', async () => {
  const phone = createTestPhone();
  const { store, persistor } = await phone.startStore();
  const firstCheck = store.dispatch(startCodeCheck(CODE));
  await persistor.flush();

  const { store: restartedStore } = await phone.startStore();

  expect(restartedStore.dispatch(startCodeCheck(CODE))).toEqual(firstCheck);
});
