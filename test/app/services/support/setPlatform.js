/* eslint-env jest */
import { Platform } from 'react-native';

export function setPlatform(platform) {
  Platform.OS = platform;
}

beforeEach(() => setPlatform('ios'));
