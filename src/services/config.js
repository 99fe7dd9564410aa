import Config from 'react-native-config';
import { version } from '../../package.json';

// Gradle and Xcode fail a release build whose .env has no HTTPS API_URL.
const DEFAULT_API_URL = 'http://localhost:3000';

export const config = {
  apiUrl: (Config.API_URL || DEFAULT_API_URL).replace(/\/$/, ''),
  appVersion: version,
};
