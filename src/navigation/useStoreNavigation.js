import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  pendingRouteOpened,
  selectPendingRoute,
} from '../redux/slices/navigationSlice';
import {
  selectIsSessionExpired,
  sessionExpiryAcknowledged,
} from '../redux/slices/sessionSlice';

/** Opens the routes that the store requests: a notification's target, and SignIn after a 401. */
export default function useStoreNavigation(navigationRef, isEnabled) {
  const dispatch = useDispatch();
  const pendingRoute = useSelector(selectPendingRoute);
  const isSessionExpired = useSelector(selectIsSessionExpired);

  useEffect(() => {
    if (isEnabled && pendingRoute) {
      navigationRef.navigate(pendingRoute.name, pendingRoute.params, {
        pop: true,
      });
      dispatch(pendingRouteOpened());
    }
  }, [dispatch, isEnabled, navigationRef, pendingRoute]);

  useEffect(() => {
    if (isEnabled && isSessionExpired) {
      navigationRef.navigate('SignIn');
      dispatch(sessionExpiryAcknowledged());
    }
  }, [dispatch, isEnabled, isSessionExpired, navigationRef]);
}
