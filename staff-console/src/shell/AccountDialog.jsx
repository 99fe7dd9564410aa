import { mdiLogout } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../components/Button';
import Dialog from '../components/dialogs/Dialog';
import { signOut } from '../redux/sessionSlice';
import LanguageSwitch from './LanguageSwitch';

export default function AccountDialog({ staffMember, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return (
    <Dialog title={staffMember.name} onClose={onClose}>
      <div className="dialog__body">
        <p>{t(`account.roles.${staffMember.role}`)}</p>
        <LanguageSwitch />
      </div>
      <footer className="dialog__footer">
        <Button icon={mdiLogout} onClick={() => dispatch(signOut())}>
          {t('account.signOut')}
        </Button>
      </footer>
    </Dialog>
  );
}
