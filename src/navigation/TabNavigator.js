import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import CatalogScreen from '../screens/catalog/CatalogScreen';
import HomeScreen from '../screens/home/HomeScreen';
import LoyaltyScreen from '../screens/loyalty/LoyaltyScreen';
import PharmaciesScreen from '../screens/pharmacies/PharmaciesScreen';
import ProfileScreen from '../screens/profile/ProfileScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export default function TabNavigator() {
  const { t } = useTranslation();

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="HomeTab"
        component={HomeScreen}
        options={{ title: t('common.tabs.home'), icon: 'home-variant' }}
      />
      <Tab.Screen
        name="CatalogTab"
        component={CatalogScreen}
        options={{ title: t('common.tabs.catalog'), icon: 'view-grid' }}
      />
      <Tab.Screen
        name="PharmaciesTab"
        component={PharmaciesScreen}
        options={{ title: t('common.tabs.pharmacies'), icon: 'map-marker' }}
      />
      <Tab.Screen
        name="LoyaltyTab"
        component={LoyaltyScreen}
        options={{ title: t('common.tabs.loyalty'), icon: 'credit-card' }}
      />
      <Tab.Screen
        name="ProfileTab"
        component={ProfileScreen}
        options={{ title: t('common.tabs.profile'), icon: 'account' }}
      />
    </Tab.Navigator>
  );
}
