import { useTranslation } from 'react-i18next';
import { useUpdateMeMutation } from '../../api/usersApi';
import ListCard from '../../components/view/ListCard';
import SectionHeader from '../../components/view/SectionHeader';
import useWrite from '../../hooks/useWrite';
import ToggleRow from './ToggleRow';

const MAIL_SETTINGS = ['orderMailEnabled', 'bonusMailEnabled'];

export default function MailSettings({ user }) {
  const { t } = useTranslation();
  const [updateMe, { originalArgs: pendingChanges }] = useUpdateMeMutation();
  const [saveSettings, { isPending }] = useWrite(updateMe);
  const settings = isPending ? { ...user, ...pendingChanges } : user;

  return (
    <>
      <SectionHeader title={t('profile.notifications.mail')} />
      <ListCard>
        {MAIL_SETTINGS.map(setting => (
          <ToggleRow
            key={setting}
            title={t(`profile.notifications.${setting}.title`)}
            subtitle={t(`profile.notifications.${setting}.subtitle`)}
            isChecked={settings[setting]}
            onChange={isEnabled => saveSettings({ [setting]: isEnabled })}
          />
        ))}
      </ListCard>
    </>
  );
}
