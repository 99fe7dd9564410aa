import { useSyncExternalStore } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import BrowserButton from './BrowserButton';

/** Shows the newest notification of the fake service, as the system's banner would. */
export default function NotificationBanner({ notifications }) {
  const notification = useSyncExternalStore(
    notifications.subscribeToDisplayed,
    notifications.getDisplayedNotifications,
  ).at(-1);

  if (!notification) {
    return null;
  }

  const { id, title, body, actions } = notification;

  return (
    <View role="status" testID="notification-banner" style={styles.banner}>
      <View style={styles.row}>
        <Pressable
          role="button"
          onPress={() => notifications.pressNotification(id)}
          style={styles.content}
        >
          <Text style={styles.title}>{title}</Text>
          <Text style={styles.body}>{body}</Text>
        </Pressable>
        <Pressable
          role="button"
          aria-label="Dismiss notification"
          onPress={() => notifications.dismissNotification(id)}
          style={styles.dismissButton}
        >
          <Text style={styles.title}>×</Text>
        </Pressable>
      </View>
      <View style={styles.actions}>
        {actions.map(action => (
          <BrowserButton
            key={action.id}
            label={action.title}
            onPress={() => notifications.pressAction(id, action.id)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 8,
    right: 8,
    left: 8,
    zIndex: 1000,
    borderRadius: 16,
    backgroundColor: '#FFFFFF',
    boxShadow: '0 4px 24px #00000040',
  },
  row: { flexDirection: 'row' },
  content: { flex: 1, gap: 2, paddingVertical: 12, paddingLeft: 16 },
  title: { color: '#2B2B2B', fontFamily: 'Lato-Bold', fontSize: 16 },
  body: { color: '#666666', fontFamily: 'Lato-Regular', fontSize: 14 },
  dismissButton: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 8 },
});
