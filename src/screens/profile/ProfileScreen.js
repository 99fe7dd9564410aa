import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ListCard from '../../components/view/ListCard';
import ListRow from '../../components/view/ListRow';
import Screen from '../../components/view/Screen';
import ScreenHeader from '../../components/view/ScreenHeader';
import ScreenScrollView from '../../components/view/ScreenScrollView';
import { selectUser } from '../../redux/slices/sessionSlice';
import AccountCard from './AccountCard';
import FavoritePharmacyRow from './FavoritePharmacyRow';
import LanguageRow from './LanguageRow';
import SignOutRow from './SignOutRow';

export default function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useSelector(selectUser);
  const createLink = (routeName, title) => ({
    title,
    onPress: () => navigation.navigate(routeName),
  });

  return (
    <Screen
      header={
        <ScreenHeader title={t('common.tabs.profile')} hasBackButton={false} />
      }
    >
      <ScreenScrollView>
        <AccountCard user={user} />
        <ListCard>
          <ListRow
            icon="receipt-text-outline"
            {...createLink('Orders', t('orders.title'))}
          />
          <FavoritePharmacyRow />
          {user && (
            <ListRow
              icon="map-marker-outline"
              {...createLink('Addresses', t('profile.addresses'))}
            />
          )}
          <ListRow
            icon="calendar-check-outline"
            {...createLink('Calendar', t('profile.calendar'))}
          />
          <ListRow
            icon="chat-processing-outline"
            {...createLink('Chat', t('profile.chat'))}
          />
        </ListCard>
        <ListCard>
          <ListRow
            icon="bell-outline"
            {...createLink(
              'NotificationSettings',
              t('profile.notifications.title'),
            )}
          />
          <LanguageRow />
          <ListRow
            icon="information-outline"
            {...createLink('About', t('profile.about.title'))}
          />
        </ListCard>
        {user && (
          <ListCard>
            <SignOutRow />
            <ListRow
              icon="delete-outline"
              tone="error"
              titleColor="error"
              {...createLink('DeleteAccount', t('profile.deletion.title'))}
            />
          </ListCard>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
