import {
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { colors } from '../styles/colors';

/** On Android notifee renders text as HTML, and a course's title is the user's text. */
function escapeText(text) {
  return Platform.OS === 'android'
    ? text
        .replaceAll('&', '&amp;')
        .replaceAll('<', '&lt;')
        .replaceAll('\n', '<br>')
    : text;
}

function unescapeText(text) {
  return Platform.OS === 'android'
    ? text
        .replaceAll('<br>', '\n')
        .replaceAll('&lt;', '<')
        .replaceAll('&amp;', '&')
    : text;
}

export function createNotifeeNotification({
  id,
  channelId,
  title,
  body,
  data = {},
  actions = [],
}) {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data,
    android: {
      channelId,
      // Android 7 has no channels and takes the importance from here.
      importance: AndroidImportance.HIGH,
      smallIcon: 'ic_notification',
      color: colors.accentText,
      visibility: AndroidVisibility.PRIVATE,
      showTimestamp: true,
      pressAction: { id: 'default', launchActivity: 'default' },
      // Without a launchActivity an action runs in the background.
      actions: actions.map(action => ({
        title: action.title,
        pressAction: { id: action.id },
      })),
      ...(body && {
        style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
      }),
    },
    ios: {
      sound: 'default',
      ...(actions.length > 0 && { categoryId: channelId }),
    },
  };
}

export function parseNotifeeNotification({ id, title, body, data = {} }) {
  return { id, title: unescapeText(title), body: unescapeText(body), data };
}
