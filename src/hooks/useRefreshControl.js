import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../styles/colors';

/** Returns a list's `refreshControl`, which spins until the promise from `onRefresh` settles. */
export default function useRefreshControl(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        colors={[colors.accentText]}
        tintColor={colors.accentText}
        onRefresh={handleRefresh}
      />
    )
  );
}
