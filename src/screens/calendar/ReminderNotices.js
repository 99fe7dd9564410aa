import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Notice from '../../components/view/Notice';
import NotificationPermissionNotice from '../../components/view/NotificationPermissionNotice';
import useDeviceStatus from '../../hooks/useDeviceStatus';
import useServices from '../../hooks/useServices';
import {
  doseRemindersToggled,
  selectAreDoseRemindersEnabled,
} from '../../redux/slices/settingsSlice';

/** Says what keeps reminders from arriving on time, and how to fix it. */
export default function ReminderNotices() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { notifications } = useServices();
  const areRemindersEnabled = useSelector(selectAreDoseRemindersEnabled);
  const [exactAlarmStatus, refreshExactAlarmStatus] = useDeviceStatus(
    notifications.getExactAlarmStatus,
  );

  if (!areRemindersEnabled) {
    return (
      <Notice
        tone="pending"
        icon="bell-off-outline"
        title={t('calendar.notices.disabledTitle')}
        message={t('calendar.notices.disabledMessage')}
        action={{
          label: t('calendar.notices.enable'),
          onPress: () => dispatch(doseRemindersToggled(true)),
        }}
      />
    );
  }

  return (
    <>
      <NotificationPermissionNotice
        message={t('calendar.notices.permission')}
      />
      {exactAlarmStatus === 'denied' && (
        <Notice
          icon="alarm"
          title={t('calendar.notices.inexactTitle')}
          message={t('calendar.notices.inexactMessage')}
          action={{
            label: t('calendar.notices.allowExact'),
            onPress: () =>
              notifications
                .openExactAlarmSettings()
                .then(refreshExactAlarmStatus),
          }}
        />
      )}
    </>
  );
}
