import { isRetryableError } from '@calendula/domain/client/apiErrors.js';
import { useRef, useState } from 'react';
import { showErrorToast } from '../utils/showErrorToast';

/**
 * Runs a write and shows its error in a toast, with Retry unless the server rejected it.
 *
 * `sendWrite` resolves with `{data}` or `{error}`, as a mutation trigger does. `onError` returns
 * true if it has shown the error itself. A call made while another is pending is ignored.
 */
export default function useWrite(sendWrite, { onSuccess, onError } = {}) {
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isPendingRef = useRef(false);

  function showError(error, args) {
    // Sign-out aborts or discards the previous account's writes.
    const isDiscarded =
      error.name === 'AbortError' || error.code === 'SESSION_CHANGED';
    if (isDiscarded || onError?.(error)) {
      return;
    }

    showErrorToast(
      error,
      isRetryableError(error) ? () => runWrite(...args) : undefined,
    );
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

    if (error) {
      showError(error, args);
    } else {
      onSuccess?.(data, ...args);
    }
  }

  return [runWrite, { isPending }];
}
