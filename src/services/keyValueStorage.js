// The default instance is the one that RCTAsyncStorageExcludeFromBackup keeps out of iOS backups.
import AsyncStorage from '@react-native-async-storage/async-storage';

export const keyValueStorage = {
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: key => AsyncStorage.removeItem(key),
};
