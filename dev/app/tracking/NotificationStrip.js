import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import NotificationEntry from './NotificationEntry.js';
import { shellColors } from './shellColors.js';
import { notificationStore, simulatedLocalNotifications } from './simulatedNotifications.js';

const MAX_ENTRY_WIDTH = 420;
const NEXT_ENTRY_PREVIEW_WIDTH = 36;

/** Stands in for the notification shade: one row for the foreground service, and one that scrolls for the rest. */
function NotificationStrip() {
  const { serviceNotification, notifications } = useStore(notificationStore);
  const windowWidth = useWindowDimensions().width;
  const width =
    notifications.length > 1
      ? Math.min(MAX_ENTRY_WIDTH, windowWidth - NEXT_ENTRY_PREVIEW_WIDTH)
      : windowWidth;
  return (
    <View role="log" aria-label="Notifications" style={styles.strip}>
      {serviceNotification && (
        <NotificationEntry notification={serviceNotification} icon="map-marker-radius" />
      )}
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.list}>
        {notifications.map((notification) => (
          <NotificationEntry
            key={notification.id}
            notification={notification}
            icon="bell"
            style={[styles.entry, { width }]}
            onDismiss={() => simulatedLocalNotifications.cancel(notification.id)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { backgroundColor: shellColors.background },
  list: { gap: 1 },
  entry: { backgroundColor: shellColors.surface },
});

export default NotificationStrip;
