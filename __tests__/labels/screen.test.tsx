import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import {
  createGestureController,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { stackOptions } from '../../navigation/stackOptions';
import { LabelsScreen } from '../../screens/labels/LabelsScreen';
import { selectLabelDraft } from '../../store/labels';
import { sessionStarted } from '../../store/session';
import { createSession, createTestPhone, setAppState } from '../support/phone';
import { renderWithProviders } from '../support/render';

const Stack = createNativeStackNavigator();

async function renderLabels({ params, phone } = {}) {
  const onRender = jest.fn();
  const { store } = await renderWithProviders(
    <Profiler id="labels" onRender={onRender}>
      <Stack.Navigator {...stackOptions}>
        <Stack.Screen
          name="Labels"
          component={LabelsScreen}
          initialParams={params}
        />
      </Stack.Navigator>
    </Profiler>,
    { session: createSession(), phone },
  );
  // Lets the font load.
  await act(async () => {});
  return {
    store,
    onRender,
    getSavedDraft: () => selectLabelDraft(store.getState()),
  };
}

const typeMedium = text =>
  act(async () => fireEvent.changeText(screen.getByLabelText('Medium'), text));

// React's `act` and the cleanup wait on these, so they stay real.
const freezeTimers = () =>
  jest.useFakeTimers({
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  });

afterEach(() => {
  jest.useRealTimers();
});

describe('the draft', () => {
  test('saves 500 ms after a change', async () => {
    const { getSavedDraft } = await renderLabels();
    freezeTimers();
    await typeMedium('水苔');
    await act(() => jest.advanceTimersByTimeAsync(499));
    expect(getSavedDraft()).toBeNull();
    await act(() => jest.advanceTimersByTimeAsync(1));
    expect(getSavedDraft().fields.medium).toBe('水苔');
  });

  test.each([
    ['the screen', () => screen.unmount()],
    ['the app', () => setAppState('background')],
  ])('saves at once on leaving %s', async (_, leave) => {
    const { getSavedDraft } = await renderLabels();
    freezeTimers();
    await typeMedium('树皮');
    await act(async () => leave());
    expect(getSavedDraft().fields.medium).toBe('树皮');
  });

  test('takes and saves the fields of a production order', async () => {
    const prefill = { productionNo: 'PO-2501-0007', stage: '中苗' };
    const { getSavedDraft } = await renderLabels({ params: { prefill } });
    expect(screen.getByLabelText('Production number')).toHaveDisplayValue(
      'PO-2501-0007',
    );
    await act(async () => screen.unmount());
    expect(getSavedDraft().fields).toMatchObject(prefill);
  });

  test("does not take one account's production order for the next account", async () => {
    const prefill = { productionNo: 'PO-2501-0007' };
    const { store } = await renderLabels({ params: { prefill } });
    await act(async () =>
      store.dispatch(sessionStarted(createSession({ id: '2' }))),
    );
    expect(screen.getByLabelText('Production number')).toHaveDisplayValue('');
  });
});

describe('an element', () => {
  const getQr = () => screen.getByTestId('label-element-qr');

  test('moves by 1 mm with a screen reader action', async () => {
    await renderLabels();
    fireEvent(getQr(), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveLeft' },
    });
    expect(getQr()).toHaveAccessibleName(/^QR code, 30 mm from the left/);
  });

  test('offers no screen reader action while locked', async () => {
    await renderLabels();
    fireEvent.press(screen.getByRole('button', { name: 'Lock' }));
    expect(getQr()).toHaveProp('accessibilityActions', []);
  });

  test('renders nothing during a drag, only after the drop', async () => {
    const { onRender } = await renderLabels();
    const gesture = createGestureController(
      getByGestureTestId('label-element-qr'),
    );
    onRender.mockClear();
    await act(async () => {
      gesture.begin({ absoluteX: 300, absoluteY: 200 });
      gesture.activate({ absoluteX: 290, absoluteY: 200 });
      gesture.update({ absoluteX: 0, absoluteY: 0 });
    });
    expect(onRender).not.toHaveBeenCalled();

    await act(async () => gesture.end());
    expect(
      await screen.findByLabelText(/^QR code, .* 2 mm from the top/),
    ).toBeVisible();
  });
});

test('a font that cannot be read offers Retry', async () => {
  const phone = createTestPhone();
  jest
    .spyOn(phone.device, 'loadLabelFont')
    .mockRejectedValueOnce(new Error('ENOENT'));
  await renderLabels({ phone });
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByTestId('label-canvas')).toBeVisible();
});
