import AboutScreen from './AboutScreen';
import DeleteAccountScreen from './DeleteAccountScreen';
import NotificationSettingsScreen from './NotificationSettingsScreen';
import ProfileFormScreen from './ProfileFormScreen';

export default [
  { name: 'ProfileForm', component: ProfileFormScreen },
  { name: 'NotificationSettings', component: NotificationSettingsScreen },
  { name: 'About', component: AboutScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
];
