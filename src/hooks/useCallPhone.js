import { formatPhone } from '@calendula/domain/phone.js';
import { useTranslation } from 'react-i18next';
import { showToast } from '../utils/showToast';
import useServices from './useServices';

/** Returns `callPhone(phone)`, which opens the dialer, or shows the number on a device without one. */
export default function useCallPhone() {
  const { t } = useTranslation();
  const { systemSettings } = useServices();

  return async function callPhone(phone) {
    try {
      await systemSettings.openUrl(`tel:${phone}`);
    } catch {
      showToast(t('pharmacies.callFailed', { phone: formatPhone(phone) }), {
        tone: 'error',
      });
    }
  };
}
