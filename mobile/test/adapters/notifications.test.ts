import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativeAlertScheduler } from '@/adapters/notifications/native-alert-scheduler';
import { nativeNotificationEvents } from '@/adapters/notifications/native-notification-events';
import { showToast } from '@/components/toast';
import { HOUR_MS } from '@/domain/time';

jest.mock('@/components/toast', () => ({ showToast: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [{ identifier: 'pending' }],
  getLastNotificationResponse: jest.fn(),
  getPresentedNotificationsAsync: async () => [{ request: { identifier: 'displayed' } }],
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const DATA = { kind: 'pre_charge', sessionId: 'session-1' };

async function scheduleAndGetRequest(at: number, data = DATA) {
  await createNativeAlertScheduler().schedule('alert-1', at, 'Title', 'Body', data);
  return library.scheduleNotificationAsync.mock.lastCall[0];
}

function buildResponse(actionIdentifier: string, data = DATA) {
  const notification = {
    date: 1,
    request: { identifier: 'alert-1', content: { title: 'Title', body: 'Body', data } },
  };
  return { actionIdentifier, notification };
}

describe('the scheduler', () => {
  it('schedules a fee alert as a time-sensitive alarm clock', async () => {
    const at = Date.now() + HOUR_MS;

    expect(await scheduleAndGetRequest(at)).toEqual({
      identifier: 'alert-1',
      content: {
        title: 'Title',
        body: 'Body',
        data: DATA,
        sound: true,
        categoryIdentifier: 'pre_charge',
        interruptionLevel: 'timeSensitive',
      },
      trigger: { type: 'date', date: at, channelId: 'fee-alerts', delivery: 'alarmClock' },
    });
  });

  it('schedules a prompt on its own channel without the alarm clock', async () => {
    const { trigger } = await scheduleAndGetRequest(Date.now() + HOUR_MS, {
      ...DATA,
      kind: 'park_prompt',
    });

    expect(trigger).toMatchObject({ channelId: 'parking-detection', delivery: 'bestEffort' });
  });

  it('passes no date for an alert that is due', async () => {
    const { trigger } = await scheduleAndGetRequest(Date.now());

    expect(trigger).toEqual({ channelId: 'fee-alerts' });
  });

  it('cancels the pending alarm that a due alert replaces', async () => {
    await scheduleAndGetRequest(Date.now());

    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('alert-1');
  });

  it('creates channels on Android only', async () => {
    await scheduleAndGetRequest(Date.now());

    const channelIds = library.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    expect(channelIds).toEqual(
      Platform.OS === 'android' ? ['fee-alerts', 'parking-detection'] : [],
    );
  });

  it('registers Pay and End as the buttons of a fee alert', async () => {
    await scheduleAndGetRequest(Date.now());

    expect(library.setNotificationCategoryAsync).toHaveBeenCalledWith('pre_charge', [
      { identifier: 'pay', buttonTitle: 'Pay', options: { opensAppToForeground: true } },
      { identifier: 'end', buttonTitle: 'End', options: { opensAppToForeground: true } },
    ]);
  });

  it('cancels both the pending and the displayed notification', async () => {
    await createNativeAlertScheduler().cancel('alert-1');

    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('alert-1');
    expect(library.dismissNotificationAsync).toHaveBeenCalledWith('alert-1');
  });

  it('lists pending and displayed IDs', async () => {
    expect(await createNativeAlertScheduler().listIds()).toEqual(['pending', 'displayed']);
  });
});

describe('the events', () => {
  function connectHandler() {
    const handler = jest.fn();
    nativeNotificationEvents.setResponseHandler(handler);
    return {
      handler,
      emitResponse: library.addNotificationResponseReceivedListener.mock.lastCall[0],
    };
  }

  it('report a tap as the open action', async () => {
    const { handler, emitResponse } = connectHandler();

    await emitResponse(buildResponse(Notifications.DEFAULT_ACTION_IDENTIFIER));

    expect(handler).toHaveBeenCalledWith({ ...DATA, action: 'open' });
  });

  it('report a launch response once when the listener repeats it', async () => {
    library.getLastNotificationResponse.mockReturnValueOnce(buildResponse('end'));
    const { handler, emitResponse } = connectHandler();

    await emitResponse(buildResponse('end'));

    expect(handler.mock.calls).toEqual([[{ ...DATA, action: 'end' }]]);
  });

  it('clear a handled response, so that the next launch does not repeat it', async () => {
    await connectHandler().emitResponse(buildResponse('pay'));

    expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  function deliverWithoutSound(data = DATA) {
    nativeNotificationEvents.setForegroundHandler(async () => ({ shouldPlaySound: false }));
    const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall;
    return handleNotification(buildResponse('', data).notification);
  }

  it('show a foreground notification with the handler’s choice of sound', async () => {
    expect(await deliverWithoutSound()).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: false,
    });
  });

  it('show no banner for a prompt in the foreground', async () => {
    const behavior = await deliverWithoutSound({ ...DATA, kind: 'park_prompt' });

    expect(behavior.shouldShowBanner).toBe(false);
  });

  it('repeat a soundless notification as a toast on Android only', async () => {
    await deliverWithoutSound();

    expect(showToast.mock.calls).toEqual(
      Platform.OS === 'android' ? [['Title\nBody', 'info']] : [],
    );
  });
});
