import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isRetryableError } from '../api/apiErrors';
import { showToast } from '../utils/showToast';

/**
 * Runs a write and shows its error in a toast, with Retry unless the server rejected it.
 *
 * `sendWrite` resolves with `{data}` or `{error}`, as a mutation trigger does. `onError` returns
 * true if it has shown the error itself. A call made while another is pending is ignored.
 */
export default function useWrite(sendWrite, { onSuccess, onError } = {}) {
  const { t } = useTranslation();
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isPendingRef = useRef(false);

  function showError(error, args) {
    const retryAction = {
      label: t('common.retry'),
      onPress: () => runWrite(...args),
    };

    showToast({
      type: 'error',
      message: error.message,
      action: isRetryableError(error) ? retryAction : undefined,
    });
  }

  async function runWrite(...args) {
    if (isPendingRef.current) {
      return;
    }

    isPendingRef.current = true;
    setIsPending(true);
    const { data, error } = await sendWrite(...args);
    isPendingRef.current = false;
    setIsPending(false);

    if (!error) {
      onSuccess?.(data, ...args);
    } else if (
      error.code !== 'SESSION_CHANGED' &&
      error.name !== 'AbortError' &&
      !onError?.(error)
    ) {
      showError(error, args);
    }
  }

  return [runWrite, { isPending }];
}
