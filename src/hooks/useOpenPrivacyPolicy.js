import { useTranslation } from 'react-i18next';
import { showToast } from '../utils/showToast';
import useServices from './useServices';

export default function useOpenPrivacyPolicy() {
  const { t, i18n } = useTranslation();
  const { config, systemSettings } = useServices();

  return () =>
    systemSettings
      .openUrl(`${config.apiUrl}/privacy?language=${i18n.language}`)
      .catch(() => showToast(t('profile.about.openFailed'), { tone: 'error' }));
}
