import { mdiLockOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Outlet } from 'react-router';
import { selectIsAdmin } from '../api/authApi';
import EmptyState from '../components/EmptyState';

export default function AdminGuard() {
  const { t } = useTranslation();
  const isAdmin = useSelector(selectIsAdmin);

  return isAdmin ? (
    <Outlet />
  ) : (
    <EmptyState
      icon={mdiLockOutline}
      title={t('access.title')}
      message={t('access.adminOnly')}
    />
  );
}
