import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotificationPresenter } from '../../adapters/notifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AndroidImportance: { HIGH: 4 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  default: {
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const NOTIFICATION = {
  id: '7',
  title: 'Request accepted',
  body: 'PR-1',
  channelName: 'Updates',
  data: { recordId: '12' },
};

function emitEvent(register, type) {
  const [handleEvent] = jest.mocked(register).mock.lastCall;
  return handleEvent({ type, detail: { notification: NOTIFICATION } });
}

async function subscribeToPresses(presenter) {
  const listener = jest.fn();
  presenter.onNotificationPress(listener);
  await notifee.getInitialNotification();
  return listener;
}

beforeEach(() => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
});

afterEach(() => jest.restoreAllMocks());

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'a tap from %s is reported',
  async method => {
    const listener = await subscribeToPresses(createNotificationPresenter());

    await emitEvent(notifee[method], EventType.PRESS);

    expect(listener.mock.calls).toEqual([[NOTIFICATION.data]]);
  },
);

test('a dismissal is not reported', async () => {
  const listener = await subscribeToPresses(createNotificationPresenter());

  await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('a tap before the app subscribes reaches the first subscriber only', async () => {
  const presenter = createNotificationPresenter();
  await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

  expect(await subscribeToPresses(presenter)).toHaveBeenCalledTimes(1);
  expect(await subscribeToPresses(presenter)).not.toHaveBeenCalled();
});

test('an earlier tap is not reported before the subscribing call returns', async () => {
  const presenter = createNotificationPresenter();
  await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);
  const listener = jest.fn();

  presenter.onNotificationPress(listener);

  expect(listener).not.toHaveBeenCalled();
});

test('the notification that launched the app is reported', async () => {
  jest
    .mocked(notifee.getInitialNotification)
    .mockResolvedValue({ notification: NOTIFICATION });

  const listener = await subscribeToPresses(createNotificationPresenter());

  expect(listener.mock.calls).toEqual([[NOTIFICATION.data]]);
});

test('a launching tap that also arrives as an event is reported once', async () => {
  jest
    .mocked(notifee.getInitialNotification)
    .mockResolvedValue({ notification: NOTIFICATION });
  const presenter = createNotificationPresenter();
  await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

  expect(await subscribeToPresses(presenter)).toHaveBeenCalledTimes(1);
});

test('a notification shown again can be tapped again', async () => {
  const presenter = createNotificationPresenter();
  const listener = await subscribeToPresses(presenter);
  await emitEvent(notifee.onForegroundEvent, EventType.PRESS);

  await presenter.showNotification(NOTIFICATION);
  await emitEvent(notifee.onForegroundEvent, EventType.PRESS);

  expect(listener).toHaveBeenCalledTimes(2);
});

test.each([
  ['android', '&lt;b>A &amp; B'],
  ['ios', '<b>A & B'],
])('markup in the body stays text on %s', async (os, expected) => {
  jest.replaceProperty(Platform, 'OS', os);

  await createNotificationPresenter().showNotification({
    ...NOTIFICATION,
    body: '<b>A & B',
  });

  expect(jest.mocked(notifee.displayNotification).mock.lastCall[0].body).toBe(
    expected,
  );
});
