import { useTranslation } from 'react-i18next';
import Notice from '../../components/view/Notice';

export default function EmergencyNotice({ style }) {
  const { t } = useTranslation();

  return (
    <Notice
      icon="ambulance"
      title={t('chat.emergency.title')}
      message={t('chat.emergency.message')}
      style={style}
    />
  );
}
