import type * as Notifee from '@notifee/react-native';
import {colors} from '../../theme';
import type {Spec as RaceKeeper} from '../specs/NativeRaceKeeper';
import type {Device, Notice, Notices} from '../trackerPorts';

type NoticeParts = {
  os: Device['os'];
  library: typeof Notifee;
  keeper: RaceKeeper;
};

// RaceNotices.kt creates these channels, and posts the ongoing notification under this id.
const ONGOING_CHANNEL = 'tracking';
const NOTICE_CHANNEL = 'race-notices';
const ONGOING_ID = 'tracking';

const androidLook: Notifee.NotificationAndroid = {
  smallIcon: 'ic_notification',
  color: colors.navy,
  pressAction: {id: 'default'},
};

/** On Android notifee reads text as HTML, which would swallow part of a committee's message. */
const asHtml = (text: string): string =>
  text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>');

export const soundingNotification = (
  {os, library}: Omit<NoticeParts, 'keeper'>,
  {id, title, body}: Notice,
): Notifee.Notification =>
  os === 'ios'
    ? {
        id,
        title,
        body,
        ios: {sound: 'default', interruptionLevel: 'timeSensitive'},
      }
    : {
        id,
        title: asHtml(title),
        body: asHtml(body),
        android: {
          ...androidLook,
          channelId: NOTICE_CHANNEL,
          style: {type: library.AndroidStyle.BIGTEXT, text: asHtml(body)},
          // Android 7 has no channel to take these from.
          importance: library.AndroidImportance.HIGH,
          sound: 'default',
        },
      };

export const createNotices = (parts: NoticeParts): Notices => {
  const {os, library, keeper} = parts;
  const notifee = library.default;
  return {
    async showOngoing({title, body}) {
      // iOS has its own indicator. On Android, one posted without the service would never go.
      if (os === 'ios' || !(await keeper.getStatus()).running) {
        return;
      }
      await notifee.displayNotification({
        id: ONGOING_ID,
        title: asHtml(title),
        body: asHtml(body),
        android: {
          ...androidLook,
          channelId: ONGOING_CHANNEL,
          ongoing: true,
          autoCancel: false,
          onlyAlertOnce: true,
        },
      });
    },
    async show(notice) {
      await notifee.displayNotification(soundingNotification(parts, notice));
    },
    async schedule(notice, atMs) {
      await notifee.createTriggerNotification(
        soundingNotification(parts, notice),
        {
          type: library.TriggerType.TIMESTAMP,
          timestamp: atMs,
          // The one kind of alarm that fires in Doze and needs no permission.
          alarmManager: {type: library.AlarmType.SET_AND_ALLOW_WHILE_IDLE},
        },
      );
    },
    cancel: id => notifee.cancelNotification(id),
  };
};
