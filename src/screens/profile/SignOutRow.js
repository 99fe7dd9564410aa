import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import ConfirmSheet from '../../components/modals/ConfirmSheet';
import ListRow from '../../components/view/ListRow';
import useSheet from '../../hooks/useSheet';
import { selectIsOffline } from '../../redux/slices/networkSlice';
import { signOut } from '../../redux/thunks/sessionThunks';

export default function SignOutRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const { sheetProps, openSheet, closeAndRun } = useSheet();

  return (
    <>
      <ListRow
        icon="logout"
        tone="neutral"
        title={t('profile.signOut.action')}
        hasChevron={false}
        onPress={openSheet}
      />
      <ConfirmSheet
        {...sheetProps}
        title={t('profile.signOut.title')}
        message={t(
          isOffline
            ? 'profile.signOut.offlineMessage'
            : 'profile.signOut.message',
        )}
        confirmLabel={t('profile.signOut.confirm')}
        onConfirm={() => closeAndRun(() => dispatch(signOut()))}
      />
    </>
  );
}
