import { useSelector } from 'react-redux';
import SignInPage from '../pages/signIn/SignInPage';
import { selectIsAccessDenied, selectIsSignedIn } from '../redux/sessionSlice';
import AccessDeniedPage from './AccessDeniedPage';
import StaffGuard from './StaffGuard';

export default function App() {
  const isSignedIn = useSelector(selectIsSignedIn);
  const isAccessDenied = useSelector(selectIsAccessDenied);

  if (!isSignedIn) {
    return <SignInPage />;
  }
  return isAccessDenied ? <AccessDeniedPage /> : <StaffGuard />;
}
