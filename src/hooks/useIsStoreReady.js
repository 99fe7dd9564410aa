import { useEffect, useState } from 'react';

/** Returns true once `store` has restored its persisted state. */
export default function useIsStoreReady(store) {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    store.ready.then(() => setIsReady(true));
  }, [store]);

  return isReady;
}
