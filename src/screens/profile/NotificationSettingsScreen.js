import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import ListCard from '../../components/view/ListCard';
import NotificationPermissionNotice from '../../components/view/NotificationPermissionNotice';
import Screen from '../../components/view/Screen';
import ScreenHeader from '../../components/view/ScreenHeader';
import ScreenScrollView from '../../components/view/ScreenScrollView';
import SectionHeader from '../../components/view/SectionHeader';
import { selectUser } from '../../redux/slices/sessionSlice';
import {
  doseRemindersToggled,
  orderNotificationsToggled,
  selectAreDoseRemindersEnabled,
  selectAreOrderNotificationsEnabled,
} from '../../redux/slices/settingsSlice';
import MailSettings from './MailSettings';
import ToggleRow from './ToggleRow';

export default function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const areOrderNotificationsEnabled = useSelector(
    selectAreOrderNotificationsEnabled,
  );
  const areDoseRemindersEnabled = useSelector(selectAreDoseRemindersEnabled);

  return (
    <Screen header={<ScreenHeader title={t('profile.notifications.title')} />}>
      <ScreenScrollView>
        <NotificationPermissionNotice
          message={t('profile.notifications.disabledMessage')}
        />
        <SectionHeader title={t('profile.notifications.device')} />
        <ListCard>
          <ToggleRow
            title={t('profile.notifications.orders.title')}
            subtitle={t('profile.notifications.orders.subtitle')}
            isChecked={areOrderNotificationsEnabled}
            onChange={isEnabled =>
              dispatch(orderNotificationsToggled(isEnabled))
            }
          />
          <ToggleRow
            title={t('profile.notifications.doses.title')}
            subtitle={t('profile.notifications.doses.subtitle')}
            isChecked={areDoseRemindersEnabled}
            onChange={isEnabled => dispatch(doseRemindersToggled(isEnabled))}
          />
        </ListCard>
        {user && <MailSettings user={user} />}
      </ScreenScrollView>
    </Screen>
  );
}
