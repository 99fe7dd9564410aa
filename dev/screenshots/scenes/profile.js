import { fillField, pressControl } from '../steps.js';

const profile = { route: 'ProfileTab' };

export default [
  { name: 'profile', ...profile },
  { name: 'profile-guest', ...profile, login: null },
  {
    name: 'profile-language-sheet',
    ...profile,
    steps: [pressControl('common.language.label')],
  },
  {
    name: 'profile-sign-out-sheet',
    ...profile,
    steps: [pressControl('profile.signOut.action')],
  },
  {
    name: 'profile-form-invalid',
    route: 'ProfileForm',
    steps: [
      fillField('profile.contact.phone', '123'),
      pressControl('profile.contact.save'),
    ],
  },
  {
    name: 'profile-notifications',
    route: 'NotificationSettings',
    permissions: 'denied',
  },
  { name: 'profile-about', route: 'About' },
  { name: 'profile-deletion', route: 'DeleteAccount' },
  {
    name: 'profile-deletion-code',
    route: 'DeleteAccount',
    steps: [pressControl('profile.deletion.requestCode')],
  },
  { name: 'web-delete-account', serverPath: '/delete-account', login: null },
  { name: 'web-privacy', serverPath: '/privacy', login: null },
];
