import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import ConfirmSheet from '../../components/modals/ConfirmSheet';
import ListRow from '../../components/view/ListRow';
import { selectIsOffline } from '../../redux/slices/networkSlice';
import { signOut } from '../../redux/thunks/sessionThunks';

export default function SignOutRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const [isConfirming, setIsConfirming] = useState(false);
  const isConfirmedRef = useRef(false);

  // Sign-out unmounts the screen, so it waits until the sheet has closed.
  function handleConfirm() {
    isConfirmedRef.current = true;
    setIsConfirming(false);
  }

  return (
    <>
      <ListRow
        icon="logout"
        tone="neutral"
        title={t('profile.signOut.action')}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('profile.signOut.title')}
        message={t(
          isOffline
            ? 'profile.signOut.offlineMessage'
            : 'profile.signOut.message',
        )}
        confirmLabel={t('profile.signOut.confirm')}
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
        onHidden={() => isConfirmedRef.current && dispatch(signOut())}
      />
    </>
  );
}
