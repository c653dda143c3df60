import notifee, {
  AndroidImportance,
  AndroidStyle,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { AppState, Platform } from 'react-native';
import type { Notifications, PushMessage } from '../../services/device/notifications';
import { createEmitter } from '../../services/device/subscription';
import { createTapQueue, type TapQueue } from '../../services/device/tapQueue';
import { colors } from '../../theme/colors';
import type { PushChannel } from './pushChannel';

async function displayNotification({ title, body, path }: PushMessage): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'orders',
    name: 'Orders and approvals',
    importance: AndroidImportance.HIGH,
  });
  await notifee.displayNotification({
    ...(Platform.OS === 'android' ? { title: escapeHtml(title), body: escapeHtml(body) } : { title, body }),
    data: { path },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: colors.brand,
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(body) },
    },
    ios: { sound: 'default' },
  });
}

/** Notifee renders text as HTML on Android, and a message can contain a member's name or note. */
function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

function collectTaps(taps: TapQueue): void {
  let lastNotificationId: string | undefined;

  // On a cold start, Android reports one tap both as an event and as the initial notification.
  function recordTap(notification: Notification | undefined): void {
    const path = notification?.data?.path;
    if (typeof path === 'string' && notification?.id !== lastNotificationId) {
      lastNotificationId = notification?.id;
      taps.pushTap(path);
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      recordTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // On iOS this call is deprecated, and Notifee replays the launching tap as a foreground event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then(initial => recordTap(initial?.notification));
  }
}

/** Call it at module scope: a background message starts JavaScript without rendering the app. */
export function createNotifeeNotifications(channel: PushChannel): Notifications {
  const foregroundMessages = createEmitter<PushMessage>();
  const taps = createTapQueue();

  collectTaps(taps);
  channel.setMessageHandler(async message => {
    if (AppState.currentState === 'active') {
      foregroundMessages.emit(message);
    } else {
      await displayNotification(message);
    }
  });

  return {
    subscribeToPushToken: channel.subscribeToPushToken,
    subscribeToMessages: foregroundMessages.subscribe,
    displayNotification,
    subscribeToTaps: taps.subscribe,
  };
}
