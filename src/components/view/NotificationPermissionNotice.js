import { useTranslation } from 'react-i18next';
import useDeviceStatus from '../../hooks/useDeviceStatus';
import useServices from '../../hooks/useServices';
import Notice from './Notice';

/** Shown until notifications are allowed. `message` says what the customer would miss. */
export default function NotificationPermissionNotice({ message }) {
  const { t } = useTranslation();
  const { notifications, systemSettings } = useServices();
  const [status, refreshStatus] = useDeviceStatus(
    notifications.getPermissionStatus,
  );

  const action = {
    undetermined: {
      label: t('profile.notifications.allow'),
      onPress: () => notifications.requestPermission().then(refreshStatus),
    },
    denied: {
      label: t('profile.notifications.openSettings'),
      onPress: () => systemSettings.openAppSettings(),
    },
  }[status];

  return action ? (
    <Notice
      tone="pending"
      icon="bell-off-outline"
      title={t('profile.notifications.disabled')}
      message={message}
      action={action}
    />
  ) : null;
}
