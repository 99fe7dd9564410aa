import i18n from '../i18n';
import { showToast } from './showToast';

/** Shows the message of an API error, with a Retry button if `onRetry` is given. */
export function showErrorToast(error, onRetry) {
  showToast(error.message, {
    tone: 'error',
    action: onRetry && { label: i18n.t('common.retry'), onPress: onRetry },
  });
}
