import { mdiLockOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import { signedIn, signOut } from '../redux/sessionSlice';
import StandalonePage from './StandalonePage';

export default function AccessDeniedPage() {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return (
    <StandalonePage>
      <EmptyState
        icon={mdiLockOutline}
        title={t('access.title')}
        message={t('access.message')}
      >
        <Button onClick={() => dispatch(signedIn())}>
          {t('access.checkAgain')}
        </Button>
        <Button variant="plain" onClick={() => dispatch(signOut())}>
          {t('account.signOut')}
        </Button>
      </EmptyState>
    </StandalonePage>
  );
}
