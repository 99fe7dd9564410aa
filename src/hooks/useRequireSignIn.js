import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useStore } from 'react-redux';
import { selectIsSignedIn } from '../redux/slices/sessionSlice';

/**
 * Returns `requireSignIn(action)`. For a guest it opens SignIn, and runs `action` when the calling
 * screen regains focus with a session.
 */
export default function useRequireSignIn() {
  const navigation = useNavigation();
  const store = useStore();
  const pendingActionRef = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const action = pendingActionRef.current;
      pendingActionRef.current = null;

      if (action && selectIsSignedIn(store.getState())) {
        action();
      }
    }, [store]),
  );

  return useCallback(
    action => {
      if (selectIsSignedIn(store.getState())) {
        action();
        return;
      }

      pendingActionRef.current = action;
      navigation.navigate('SignIn');
    },
    [navigation, store],
  );
}
