import { mdiWifiOff } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Outlet } from 'react-router';
import { useGetUnansweredCountQuery } from '../api/chatApi';
import Icon from '../components/Icon';
import useUnloadWarning from '../hooks/useUnloadWarning';
import { selectHasDrafts } from '../redux/chatDraftsSlice';
import Navigation from './Navigation';
import SoundPrompt from './SoundPrompt';
import Toast from './Toast';
import useDocumentTitle from './useDocumentTitle';
import useLiveUpdates from './useLiveUpdates';
import useNewOrderAlert from './useNewOrderAlert';

export default function Workspace({ staffMember, isApiAvailable }) {
  const { t } = useTranslation();
  const { isDisconnected } = useLiveUpdates();
  const { newOrderCount } = useNewOrderAlert();
  const { data: unansweredCount = 0 } = useGetUnansweredCountQuery();

  useDocumentTitle(newOrderCount + unansweredCount);
  useUnloadWarning(useSelector(selectHasDrafts));

  return (
    <div className="workspace">
      <Navigation
        staffMember={staffMember}
        newOrderCount={newOrderCount}
        unansweredCount={unansweredCount}
      />
      <main className="pane">
        {(isDisconnected || !isApiAvailable) && (
          <p className="banner tone-dark" role="alert">
            <Icon path={mdiWifiOff} />
            {t('common.offline')}
          </p>
        )}
        <SoundPrompt />
        <Outlet context={staffMember} />
      </main>
      <Toast />
    </div>
  );
}
